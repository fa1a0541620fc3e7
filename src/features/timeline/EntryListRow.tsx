import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EntryRow } from '../../domain/timeline/timelineSections';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { InjectionRow } from './InjectionRow';
import { WeighInRow } from './WeighInRow';

interface EntryListRowProps {
  row: EntryRow;
  /** A weigh-in opens its chapter, if it has one, instead of its editor. */
  opensChapter?: boolean;
}

/** One virtualized slice of a section's card. */
export function EntryListRow({ row, opensChapter = false }: EntryListRowProps): ReactNode {
  const styles = useStyles();
  const { entry, isFirst, isLast, needsMonth } = row;
  return (
    <View
      testID="timeline-row"
      style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}
    >
      <View style={[styles.row, !isFirst && styles.divider]}>
        {entry.kind === 'weighIn' ? (
          <WeighInRow entry={entry} needsMonth={needsMonth} opensChapter={opensChapter} />
        ) : (
          <InjectionRow entry={entry} needsMonth={needsMonth} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSlice: {
    marginBottom: SPACING.xl,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
