import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { RingCard } from '../../components/doses/RingCard';
import { getInjectionDay } from '../../domain/records/injection';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useDoseStatus } from './useDoseStatus';

export function LastShotCard(): ReactNode {
  const { selectTab } = useNavigation();
  const { formatDose, formatDate } = useFormatter();
  const status = useDoseStatus();
  if (!status?.lastInjection || status.isOffGlp1) {
    return null;
  }
  const doseText = formatDose(status.lastInjection.doseMg);
  const detail = status.nextInjectionText
    ? `${doseText} · ${status.nextInjectionText}`
    : `${doseText} on ${formatDate(getInjectionDay(status.lastInjection))}`;

  return (
    <RingCard
      icon={Syringe}
      fraction={status.intervalFraction}
      title={status.counterText}
      detail={detail}
      onPress={() => selectTab('doses')}
    />
  );
}
