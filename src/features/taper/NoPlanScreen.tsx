import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InfoCard } from '../../components/InfoCard';
import { ModalHeader } from '../../components/ModalHeader';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import { useNavigation } from '../../navigation/useNavigation';
import { RecentCheckIns } from './RecentCheckIns';

export function NoPlanScreen(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <Screen header={<ModalHeader title="Taper" />}>
      <EmptyState
        illustration={<SceneFan scenes={['dusk', 'beach', 'trail']} />}
        title="No taper plan yet"
        message="Write down your steps and stop date, then follow your hunger and weight."
      >
        <Button
          label="Create a plan"
          variant="dose"
          onPress={() => openModal({ name: 'taperPlanEditor' })}
        />
      </EmptyState>
      <InfoCard
        icon={Stethoscope}
        title="The plan is yours"
        message="The journal records the plan you made with your provider. It doesn’t suggest steps or doses."
      />
      <RecentCheckIns canAdd={false} />
    </Screen>
  );
}
