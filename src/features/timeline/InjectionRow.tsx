import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { EntryButton } from '../../components/EntryButton';
import { Text } from '../../components/Text';
import type { InjectionEntry } from '../../domain/timeline/buildTimelineEntries';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';

interface InjectionRowProps {
  entry: InjectionEntry;
  needsMonth: boolean;
}

export function InjectionRow({
  entry: { day, injection },
  needsMonth,
}: InjectionRowProps): ReactNode {
  const { openModal } = useNavigation();
  const doseText = useFormatter().formatDose(injection.doseMg);
  return (
    <EntryButton
      day={day}
      needsMonth={needsMonth}
      description={`${injection.drug}, shot of ${doseText}`}
      note={injection.note}
      onPress={() => openModal({ name: 'injectionEditor', injectionId: injection.id })}
    >
      <Text preset="bodyStrong">{injection.drug}</Text>
      <ChipRow>
        <Chip icon={Syringe} tone="dose" label={doseText} />
      </ChipRow>
    </EntryButton>
  );
}
