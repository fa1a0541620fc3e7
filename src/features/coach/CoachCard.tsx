import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_WIDTH } from '../../components/sharing/useCardCapture';
import { Text } from '../../components/Text';
import type { CoachRecords } from '../../domain/coach/coachRecords';
import {
  findSectionsWithData,
  selectSections,
  type SectionFlags,
} from '../../domain/coach/coachSections';
import {
  buildCheckInTable,
  buildDoseTable,
  buildSideEffectTable,
} from '../../domain/coach/medicationSummary';
import { createSummaryFormatter } from '../../domain/coach/summaryTable';
import {
  buildRecentWeightTable,
  buildTrendTable,
  listKeyFigures,
} from '../../domain/coach/weightSummary';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { CardChart } from './CardChart';
import { CardHeader } from './CardHeader';
import { CardNotes } from './CardNotes';
import { CardTable } from './CardTable';

const CARD_PADDING = 28;

interface CoachCardProps {
  records: CoachRecords;
  sections: SectionFlags;
}

export const CoachCard = memo(({ records, sections }: CoachCardProps): ReactNode => {
  const styles = useStyles();
  const formatter = createSummaryFormatter(useFormatter(), records.range);
  const selectedRecords = selectSections(records, sections);
  const hasData = findSectionsWithData(selectedRecords);
  // The medication tables take the room of the recent weights, which the chart also shows.
  const hasMedication = hasData.doses || hasData.sideEffects || hasData.taperCheckIns;

  return (
    <>
      <View style={styles.header}>
        <CardHeader range={records.range} figures={listKeyFigures(selectedRecords, formatter)} />
      </View>
      <View style={styles.body}>
        {sections.chart && hasData.chart && (
          <CardChart records={selectedRecords} width={CARD_WIDTH - 2 * CARD_PADDING} />
        )}
        <CardTable table={buildTrendTable(selectedRecords, formatter)} color="primary" />
        {!hasMedication && (
          <CardTable table={buildRecentWeightTable(selectedRecords, formatter)} color="primary" />
        )}
        <CardTable table={buildDoseTable(selectedRecords, formatter)} color="dose" />
        <CardTable table={buildSideEffectTable(selectedRecords, formatter)} color="dose" />
        <CardTable table={buildCheckInTable(selectedRecords, formatter)} color="dose" />
        {sections.notes && hasData.notes && (
          <CardNotes records={selectedRecords} formatter={formatter} />
        )}
      </View>
      <View style={styles.footer}>
        <Text preset="caption" color="textMuted">
          Self-reported. Not medical advice.
        </Text>
        <Text preset="caption" color="textMuted">
          Weight Journal
        </Text>
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { padding: CARD_PADDING, backgroundColor: colors.primary },
  body: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xl,
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
