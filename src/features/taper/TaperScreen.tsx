import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { IconButton } from '../../components/IconButton';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { toEpochDay } from '../../domain/dates/epochDay';
import {
  isCheckInOffered,
  isOffGlp1,
  isPlanInEffect,
  type CurrentTaper,
} from '../../domain/taper/taperStatus';
import { useDiscardConfirmation, useNavigation } from '../../navigation/useNavigation';
import { useToday } from '../../services/useToday';
import { CancelPlanButton } from './CancelPlanButton';
import { CheckInCard } from './CheckInCard';
import { CheckInFooter } from './CheckInFooter';
import { HungerCard } from './HungerCard';
import { NoPlanScreen } from './NoPlanScreen';
import { RecentCheckIns } from './RecentCheckIns';
import { StepChart } from './StepChart';
import { StopWeightCard } from './StopWeightCard';
import { TaperHeading } from './TaperHeading';
import { useCheckInForm } from './useCheckInForm';

function NewPlanButton({ variant }: { variant: 'dose' | 'doseMuted' }): ReactNode {
  const { openModal } = useNavigation();
  return (
    <Button
      label="Start a new plan"
      variant={variant}
      onPress={() => openModal({ name: 'taperPlanEditor' })}
    />
  );
}

function PlanScreen({ taper }: { taper: CurrentTaper }): ReactNode {
  const { openModal } = useNavigation();
  const form = useCheckInForm(useToday(), () => Keyboard.dismiss());
  const hasCheckIn = isCheckInOffered(taper);
  useDiscardConfirmation(hasCheckIn && form.isDirty);

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit plan"
      onPress={() => openModal({ name: 'taperPlanEditor', planId: taper.plan.id })}
    />
  );
  const checkInFooter = hasCheckIn && <CheckInFooter form={form} />;
  const footer = isPlanInEffect(taper) ? checkInFooter : <NewPlanButton variant="dose" />;

  return (
    <Screen header={<ModalHeader title="Taper" action={editButton} />} footer={footer}>
      <TaperHeading taper={taper} />
      {isOffGlp1(taper) ? (
        <StopWeightCard stopDay={toEpochDay(taper.plan.stopDate)} />
      ) : (
        <StepChart taper={taper} />
      )}
      {taper.status === 'planned' && (
        <Notice
          icon={CalendarClock}
          tone="dose"
          message="Daily check-ins begin with your first step. Until then, your usual schedule applies."
        />
      )}
      {hasCheckIn && <CheckInCard form={form} />}
      <HungerCard />
      <RecentCheckIns canAdd={hasCheckIn} />
      {isOffGlp1(taper) && (
        <Section title="Your plan">
          <StepChart taper={taper} />
          <NewPlanButton variant="doseMuted" />
        </Section>
      )}
      {isPlanInEffect(taper) && <CancelPlanButton plan={taper.plan} />}
    </Screen>
  );
}

export function TaperScreen(): ReactNode {
  const taper = useCurrentTaper();
  if (!taper) {
    return <NoPlanScreen />;
  }
  // The key resets the scroll position, so the heading shows after a cancellation or a new plan.
  return <PlanScreen key={`${taper.plan.id}:${isPlanInEffect(taper)}`} taper={taper} />;
}
