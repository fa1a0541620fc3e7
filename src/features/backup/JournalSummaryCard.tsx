import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { formatRecordRange } from '../../components/importPreview/describeRecords';
import { ImportChart } from '../../components/importPreview/ImportChart';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { createFormatter } from '../../domain/format/createFormatter';
import { listWeighInPhotos } from '../../domain/photos/photoLists';
import type { Journal } from '../../domain/records/journal';
import { FormatterContext, useFormatter, useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

interface RecordCount {
  label: string;
  count: number;
}

function CountCell({ label, count }: RecordCount): ReactNode {
  const { formatInteger } = useFormatter();
  const hasThreeColumns = useTheme().fontScale <= MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <View style={hasThreeColumns ? styles.narrowCell : styles.wideCell}>
      <Stat label={label} value={formatInteger(count)} />
    </View>
  );
}

function listRecordCounts(journal: Journal): RecordCount[] {
  const { chapters, injections, profiles, sideEffectLogs, taperCheckIns, weighIns } = journal;
  const medicationCounts = [
    { label: 'Shots', count: injections.length },
    { label: 'Side effects', count: sideEffectLogs.length },
    { label: 'Check-ins', count: taperCheckIns.length },
  ];
  const optionalCounts = [
    { label: 'Photo links', count: listWeighInPhotos(weighIns).length },
    ...(profiles[0]?.glp1Mode ? medicationCounts : []),
  ];
  return [
    { label: 'Weigh-ins', count: weighIns.length },
    { label: 'Chapters', count: chapters.length },
    ...optionalCounts.filter(({ count }) => count > 0),
  ];
}

/** What `journal` holds. Memoized, because screens with a text input show it. */
export const JournalSummaryCard = memo(function JournalSummary({
  journal,
}: {
  journal: Journal;
}): ReactNode {
  const { profiles, weighIns } = journal;
  const region = useRegion();
  // A backup is shown in its own unit, which a new phone does not know yet.
  const formatter = createFormatter(region, profiles[0]?.unit ?? region.defaultUnit, useToday());
  const rangeText = formatRecordRange({ weighIns, injections: [] }, formatter);

  return (
    <Card>
      {rangeText !== undefined && <Text preset="bodyStrong">{rangeText}</Text>}
      <FormatterContext value={formatter}>
        <ImportChart weighIns={weighIns} />
      </FormatterContext>
      <View style={styles.grid}>
        {listRecordCounts(journal).map(({ label, count }) => (
          <CountCell key={label} label={label} count={count} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  narrowCell: { width: '33.3%' },
  wideCell: { width: '50%' },
});
