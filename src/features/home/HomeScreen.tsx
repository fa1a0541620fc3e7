import type { ReactNode } from 'react';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import { useRecords } from '../../database/useJournal';
import { isCheckInOffered, isOffGlp1 } from '../../domain/taper/taperStatus';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { LatestWeightCard } from './LatestWeightCard';
import { MaintenanceOffer } from './MaintenanceOffer';
import { ProgressCard } from './ProgressCard';
import { WeightAlert } from './WeightAlert';

/** What other features contribute. Each element renders nothing when it does not apply. */
interface HomeScreenProps {
  headerActions: ReactNode;
  medicationButtons: ReactNode;
  medicationCards: ReactNode;
  /** ListRows that bring in history, for the empty state. */
  historyRows: ReactNode;
  milestoneOffer: ReactNode;
  closingSections: ReactNode;
}

/** Two medication buttons share the second line. */
function EntryButtons({
  medicationButtons,
}: Pick<HomeScreenProps, 'medicationButtons'>): ReactNode {
  const taper = useCurrentTaper();
  const hasBothButtons = taper && isCheckInOffered(taper) && !isOffGlp1(taper);
  return (
    <ButtonRow>
      <AddWeighInButton isInRow />
      {hasBothButtons ? <ButtonRow>{medicationButtons}</ButtonRow> : medicationButtons}
    </ButtonRow>
  );
}

function EmptyHome({
  medicationButtons,
  medicationCards,
  historyRows,
}: HomeScreenProps): ReactNode {
  // A title that does not fit on one line would wrap at its hyphen.
  const title = useIsCompactLayout() ? 'Log your first\nweigh-in.' : 'Log your first weigh-in.';
  return (
    <>
      <EmptyState
        illustration={<SceneFan />}
        title={title}
        message={'It opens your first chapter.\nA photo is optional.'}
      >
        <EntryButtons medicationButtons={medicationButtons} />
      </EmptyState>
      {medicationCards}
      <Section title="Already have a history?">
        <ListGroup>{historyRows}</ListGroup>
      </Section>
    </>
  );
}

export function HomeScreen(slots: HomeScreenProps): ReactNode {
  const latestWeighIn = useRecords('weighIns').at(-1);
  const overline = useFormatter().formatDateWithWeekday(useToday());
  const actions = latestWeighIn && slots.headerActions;

  return (
    <Screen header={<TabHeader title="Today" overline={overline} actions={actions} />}>
      {latestWeighIn ? (
        <>
          <LatestWeightCard weighIn={latestWeighIn} />
          <EntryButtons medicationButtons={slots.medicationButtons} />
          {slots.medicationCards}
          <WeightAlert />
          <ProgressCard latestWeighIn={latestWeighIn} />
          {slots.milestoneOffer}
          <MaintenanceOffer latestWeighIn={latestWeighIn} />
          {slots.closingSections}
        </>
      ) : (
        <EmptyHome {...slots} />
      )}
    </Screen>
  );
}
