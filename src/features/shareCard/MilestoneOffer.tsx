import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAlertDismissal } from '../../components/useAlertDismissal';
import { useProfile, useRecords } from '../../database/useJournal';
import {
  findMilestoneOffer,
  getMilestoneAlertKey,
} from '../../domain/milestones/findMilestoneOffer';
import { formatMilestone, type Milestone } from '../../domain/milestones/milestone';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { useMilestones } from './useMilestones';

function MilestoneNotice({ milestone }: { milestone: Milestone }): ReactNode {
  const { openModal } = useNavigation();
  const formatter = useFormatter();
  const { saveDismissal } = useAlertDismissal(getMilestoneAlertKey(milestone));

  async function acceptOffer(): Promise<void> {
    openModal({ name: 'shareCard', subject: { kind: 'milestone', milestoneId: milestone.id } });
    await saveDismissal();
  }

  return (
    <Notice
      icon={Sparkles}
      tone={milestone.category === 'medication' ? 'dose' : 'primary'}
      title={`Milestone: ${formatMilestone(milestone, formatter)}`}
      message="Worth a card, to keep or share."
      action={{ label: 'Make a card', onPress: acceptOffer }}
      onDismiss={saveDismissal}
    />
  );
}

export function MilestoneOffer(): ReactNode {
  const alertStates = useRecords('alertStates');
  const milestone = findMilestoneOffer(useMilestones(), useProfile(), alertStates, useToday());
  return milestone && <MilestoneNotice milestone={milestone} />;
}
