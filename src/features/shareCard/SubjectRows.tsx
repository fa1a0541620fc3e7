import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useSidePicker } from '../../components/weighInPicker/useSidePicker';
import {
  COMPARISON_SIDES,
  computeComparison,
  SIDE_LABELS,
  type Comparison,
  type SelectionPair,
} from '../../domain/compare/computeComparison';
import type { Formatter } from '../../domain/format/createFormatter';
import { formatMilestone } from '../../domain/milestones/milestone';
import { useFormatter } from '../../services/useFormatter';
import type { ShareCard } from './useShareCard';
import { SUBJECT_KINDS, useSubjectPicker } from './useSubjectPicker';

interface ComparisonRowsProps {
  comparison: Comparison;
  onChange: (selections: SelectionPair) => void;
}

function ComparisonRows({ comparison, onChange }: ComparisonRowsProps): ReactNode {
  const { formatDateWithYear } = useFormatter();
  const pickSide = useSidePicker(comparison, onChange);
  return COMPARISON_SIDES.map((side) => (
    <ListRow
      key={side}
      title={SIDE_LABELS[side]}
      value={formatDateWithYear(comparison[side].day)}
      onPress={() => pickSide(side)}
    />
  ));
}

function formatSubject(
  { subject, source, summary }: ShareCard,
  formatter: Formatter,
): string | undefined {
  switch (subject.kind) {
    case 'milestone': {
      const milestone = source.milestones.find(({ id }) => id === subject.milestoneId);
      return milestone && formatMilestone(milestone, formatter);
    }
    case 'comparison':
      return formatter.formatCount(summary.range.endDay - summary.range.startDay, 'day');
    default:
      return summary.dateLabel;
  }
}

export function SubjectRows({ card }: { card: ShareCard }): ReactNode {
  const { subject, source, setSubject } = card;
  const formatter = useFormatter();
  const pickSubject = useSubjectPicker(subject, source);
  const comparison =
    subject.kind === 'comparison' &&
    computeComparison(source.weighIns, subject.selections, source.profile.unit);

  return (
    <>
      <ListRow
        title={SUBJECT_KINDS[subject.kind].label}
        value={formatSubject(card, formatter)}
        onPress={async () => setSubject((await pickSubject()) ?? subject)}
      />
      {comparison && (
        <ComparisonRows
          comparison={comparison}
          onChange={(selections) => setSubject({ kind: 'comparison', selections })}
        />
      )}
    </>
  );
}
