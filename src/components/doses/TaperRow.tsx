import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import type { ReactNode } from 'react';
import { describeTaper } from '../../domain/taper/describeTaper';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { ListRow } from '../ListRow';
import { useCurrentTaper } from './useCurrentTaper';

export function TaperRow(): ReactNode {
  const { openModal } = useNavigation();
  const taper = useCurrentTaper();
  const today = useToday();
  const formatter = useFormatter();
  return (
    <ListRow
      icon={ChartNoAxesColumnDecreasing}
      tone="dose"
      title="Taper"
      value={taper ? describeTaper(taper, today, formatter).statusLabel : 'No plan'}
      onPress={() => openModal({ name: 'taper' })}
    />
  );
}
