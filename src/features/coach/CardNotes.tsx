import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { buildNoteExcerpts } from '../../domain/coach/buildNoteExcerpts';
import type { CoachRecords } from '../../domain/coach/coachRecords';
import { SECTION_LABELS } from '../../domain/coach/coachSections';
import type { SummaryFormatter } from '../../domain/coach/summaryTable';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { CardSection } from './CardSection';

interface CardNotesProps {
  records: CoachRecords;
  formatter: SummaryFormatter;
}

export function CardNotes({ records, formatter }: CardNotesProps): ReactNode {
  const styles = useStyles();
  const { excerpts, omittedCount } = buildNoteExcerpts(records);
  const caption =
    omittedCount > 0
      ? `${formatter.formatCount(omittedCount, 'earlier note')} in the CSV`
      : undefined;

  return (
    <CardSection title={SECTION_LABELS.notes} color="text" caption={caption}>
      {excerpts.map(({ day, text }, index) => (
        <View key={index} accessible style={styles.note}>
          <Text preset="caption" color="textMuted">
            {formatter.formatSummaryDate(day)}
          </Text>
          <Text preset="reflection">{text}</Text>
        </View>
      ))}
    </CardSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
