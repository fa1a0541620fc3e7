import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../database/useJournal';
import { formatInterval } from '../../domain/doses/doseText';
import { useNavigation } from '../../navigation/useNavigation';

export function DoseIntervalRow(): ReactNode {
  const { openModal } = useNavigation();
  const { doseIntervalDays } = useProfile();
  const stepIntervalDays = useCurrentTaper()?.currentStep?.intervalDays ?? doseIntervalDays;
  const taperText = `${formatInterval(stepIntervalDays)} in this taper step`;
  return (
    <ListRow
      icon={CalendarSync}
      tone="dose"
      title="Schedule"
      value={formatInterval(doseIntervalDays)}
      subtitle={stepIntervalDays === doseIntervalDays ? undefined : taperText}
      onPress={() => openModal({ name: 'doseIntervalEditor' })}
    />
  );
}
