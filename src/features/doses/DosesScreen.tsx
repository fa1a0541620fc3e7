import List from 'lucide-react-native/icons/list';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { TaperRow } from '../../components/doses/TaperRow';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { useNavigation } from '../../navigation/useNavigation';
import { DoseCalendar } from './DoseCalendar';
import { DoseIntervalRow } from './DoseIntervalRow';
import { DoseSummary } from './DoseSummary';
import { LogButtons } from './LogButtons';
import { RecentInjections } from './RecentInjections';
import { SeverityByDayCard } from './SeverityByDayCard';
import { useDoseStatus } from './useDoseStatus';

export function DosesScreen(): ReactNode {
  const { openModal } = useNavigation();
  const status = useDoseStatus();
  const hasInjections = status?.lastInjection !== undefined;
  const listButton = hasInjections && (
    <IconButton
      icon={List}
      label="All shots"
      onPress={() => openModal({ name: 'injectionList' })}
    />
  );

  return (
    <Screen header={<TabHeader title="Doses" actions={listButton} />}>
      {status ? (
        <>
          <DoseSummary status={status} />
          <LogButtons onOpenEditor={openModal} />
        </>
      ) : (
        <EmptyState
          illustration={<IconBadge icon={Syringe} tone="dose" size={64} />}
          title="Log your first shot."
          message="Your dose, your schedule and how you felt will gather here."
        >
          <LogButtons onOpenEditor={openModal} />
        </EmptyState>
      )}
      <DoseCalendar />
      {hasInjections && (
        <>
          <SeverityByDayCard />
          <RecentInjections />
        </>
      )}
      <Section title="Your plan">
        <ListGroup>
          <DoseIntervalRow />
          <TaperRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
