import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Percent from 'lucide-react-native/icons/percent';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { HealthWeighIn } from '../../domain/health/joinSamples';
import { useFormatter } from '../../services/useFormatter';

interface HealthDataRowsProps {
  weighIns: readonly HealthWeighIn[];
  heartRateDayCount: number;
}

export function HealthDataRows({ weighIns, heartRateDayCount }: HealthDataRowsProps): ReactNode {
  const { formatCount } = useFormatter();
  const formatAmount = (count: number, noun = 'reading'): string =>
    count > 0 ? formatCount(count, noun) : 'None';
  const bodyFatCount = weighIns.filter(({ bodyFatPct }) => bodyFatPct !== undefined).length;
  const leanMassCount = weighIns.filter(({ leanKg }) => leanKg !== undefined).length;

  return (
    <ListGroup>
      <ListRow icon={Weight} title="Weight" value={formatAmount(weighIns.length)} />
      <ListRow icon={Percent} title="Body fat" value={formatAmount(bodyFatCount)} />
      <ListRow icon={BicepsFlexed} title="Lean mass" value={formatAmount(leanMassCount)} />
      <ListRow
        icon={HeartPulse}
        title="Heart rate"
        value={formatAmount(heartRateDayCount, 'day')}
      />
    </ListGroup>
  );
}
