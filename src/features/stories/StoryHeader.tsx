import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCurrentModal } from '../../navigation/useNavigation';
import { useInitialFocus } from '../../services/useInitialFocus';
import { SPACING } from '../../theme/tokens';
import { PageIndicator, type PagePosition } from './PageIndicator';

export interface StoryHeaderProps extends PagePosition {
  title: string;
  /** Makes the title a button. `hint` completes its accessible name. */
  titleAction?: { hint: string; onPress: () => void };
}

export function StoryHeader({ title, titleAction, ...position }: StoryHeaderProps): ReactNode {
  const { requestClose } = useCurrentModal();
  const closeButtonRef = useInitialFocus();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const titleText = (
    <Text preset="label" color="onScrim" maxScale={1.3} style={styles.title}>
      {title}
    </Text>
  );

  return (
    <View style={[styles.header, { paddingTop }]}>
      <PageIndicator {...position} />
      <View style={styles.row}>
        {titleAction ? (
          <Touchable
            aria-label={`${title}, ${titleAction.hint}`}
            onPress={() => titleAction.onPress()}
            style={styles.titleButton}
          >
            {titleText}
            <Icon icon={ChevronDown} color="onScrim" size={16} />
          </Touchable>
        ) : (
          titleText
        )}
        <IconButton
          ref={closeButtonRef}
          icon={X}
          label="Close"
          color="onScrim"
          hasBackground={false}
          onPress={requestClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
  },
  titleButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
