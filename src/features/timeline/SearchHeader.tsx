import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox } from '../../components/form/InputBox';
import { TextButton } from '../../components/TextButton';
import { useIsScreenVisible } from '../../navigation/useNavigation';
import { useBackButton } from '../../services/useBackButton';
import { SPACING } from '../../theme/tokens';

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

export function SearchHeader({ query, onChangeQuery, onClose }: SearchHeaderProps): ReactNode {
  useBackButton(onClose, useIsScreenVisible());
  return (
    <View style={styles.header}>
      <InputBox
        autoFocus
        aria-label="Search the journal"
        autoCapitalize="none"
        autoCorrect={false}
        icon={Search}
        placeholder="Notes, tags, chapters"
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
      />
      <TextButton label="Cancel" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
