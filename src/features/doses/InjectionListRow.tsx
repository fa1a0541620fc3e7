import type { ReactNode } from 'react';
import { DatedRow } from '../../components/doses/DatedRow';
import { formatTimeAndSite } from '../../domain/doses/doseText';
import { getInjectionDay, type Injection } from '../../domain/records/injection';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';

interface InjectionListRowProps {
  injection: Injection;
  needsMonth?: boolean;
}

export function InjectionListRow({
  injection,
  needsMonth = false,
}: InjectionListRowProps): ReactNode {
  const { openModal } = useNavigation();
  const formatter = useFormatter();
  return (
    <DatedRow
      day={getInjectionDay(injection)}
      needsMonth={needsMonth}
      title={injection.drug}
      value={formatter.formatDose(injection.doseMg)}
      detail={formatTimeAndSite(injection, formatter)}
      note={injection.note}
      onPress={() => openModal({ name: 'injectionEditor', injectionId: injection.id })}
    />
  );
}
