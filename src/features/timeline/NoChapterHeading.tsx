import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { DayRange } from '../../domain/dates/epochDay';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';

export function NoChapterHeading({ range }: { range: DayRange }): ReactNode {
  const { openModal } = useNavigation();
  const { formatDateRange } = useFormatter();
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text preset="caption" color="textMuted">
          {formatDateRange(range)}
        </Text>
        <Text role="heading" preset="heading">
          No chapter
        </Text>
      </View>
      <TextButton
        label="Make a chapter"
        onPress={() => openModal({ name: 'chapterEditor', initialRange: range })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  titles: { flexShrink: 1 },
});
