import { useMemo, type ReactNode } from 'react';
import type { UniqueRecords } from '../../domain/duplicates/removeDuplicates';
import { useFormatter } from '../../services/useFormatter';
import { Card } from '../Card';
import { ScreenHeading } from '../ScreenHeading';
import { Stat, StatRow } from '../Stat';
import { formatRecordCounts, formatRecordRange } from './describeRecords';
import { ImportChart } from './ImportChart';

interface ImportSummaryProps {
  /** The name of the file or of the health store. */
  sourceName: string;
  /** The result of removeDuplicates. */
  records: UniqueRecords;
  /** Omitted for a source that has no row errors. */
  errorCount?: number;
}

function preventBreaksInDates(rangeText: string): string {
  return rangeText.replace(/ (?!to )/g, '\u00a0');
}

/** The top of an import preview: headline, date range, chart and counts. A child of Screen. */
export function ImportSummary({ sourceName, records, errorCount }: ImportSummaryProps): ReactNode {
  const formatter = useFormatter();
  const rangeText = useMemo(() => formatRecordRange(records, formatter), [formatter, records]);
  const newCount = records.weighIns.length + records.injections.length;
  const emptyTitle =
    errorCount && records.duplicateCount === 0 ? 'Nothing to import' : 'Nothing new';

  return (
    <>
      <ScreenHeading
        overline={rangeText ? `${sourceName} · ${preventBreaksInDates(rangeText)}` : sourceName}
        title={newCount > 0 ? `${formatRecordCounts(records, formatter)} ready` : emptyTitle}
      />
      <Card>
        <ImportChart weighIns={records.weighIns} />
        <StatRow>
          <Stat label="New" value={formatter.formatInteger(newCount)} color="primary" />
          <Stat label="Duplicates" value={formatter.formatInteger(records.duplicateCount)} />
          {errorCount !== undefined && (
            <Stat
              label="Errors"
              value={formatter.formatInteger(errorCount)}
              color={errorCount > 0 ? 'danger' : 'text'}
            />
          )}
        </StatRow>
      </Card>
    </>
  );
}
