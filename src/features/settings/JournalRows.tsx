import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfileUpdate } from '../../components/useProfileUpdate';
import { useProfile } from '../../database/useJournal';
import { formatHeight } from '../../domain/forms/heightInput';
import { WEIGHT_UNIT_OPTIONS } from '../../domain/forms/weightInput';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';

export function JournalRows(): ReactNode {
  const { unit, goalKg, goalMode, heightCm, blurPhotos } = useProfile();
  const formatter = useFormatter();
  const pickOption = useOptionPicker();
  const saveProfile = useProfileUpdate();
  const { openModal } = useNavigation();
  const goalPrefix = goalMode === 'maintain' ? 'Maintain ' : '';

  async function changeUnit(): Promise<void> {
    const newUnit = await pickOption({
      title: 'Units',
      options: WEIGHT_UNIT_OPTIONS,
      selectedValue: unit,
    });
    if (newUnit) {
      await saveProfile({ unit: newUnit });
    }
  }

  return (
    <>
      <ListRow
        icon={Scale}
        title="Units"
        value={WEIGHT_UNIT_OPTIONS.find(({ value }) => value === unit)?.label}
        onPress={changeUnit}
      />
      <ListRow
        icon={Flag}
        title="Goal"
        value={goalKg === undefined ? 'Not set' : goalPrefix + formatter.formatWeight(goalKg)}
        onPress={() => openModal({ name: 'goalEditor' })}
      />
      <ListRow
        icon={Ruler}
        title="Height"
        value={heightCm === undefined ? 'Not set' : formatHeight(heightCm, formatter)}
        onPress={() => openModal({ name: 'heightEditor' })}
      />
      <ListRow icon={Tag} title="Tags" onPress={() => openModal({ name: 'tagManager' })} />
      <SwitchRow
        icon={EyeOff}
        title="Blur photos"
        subtitle="Until you tap them"
        isOn={blurPhotos}
        onToggle={(isOn) => saveProfile({ blurPhotos: isOn })}
      />
    </>
  );
}
