import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { Notice } from '../../components/Notice';
import { useAlertDismissal } from '../../components/useAlertDismissal';
import { useProfile, useRecords } from '../../database/useJournal';
import type { WeighIn } from '../../domain/records/weighIn';
import { isOffGlp1 } from '../../domain/taper/taperStatus';
import { computeGoalPercent, findStartWeighIn } from '../../domain/weight/goal';
import { useNavigation } from '../../navigation/useNavigation';

function OfferNotice({ subject, title }: { subject: string; title: string }): ReactNode {
  const { openModal } = useNavigation();
  const { isDismissed, saveDismissal } = useAlertDismissal({ kind: 'maintenanceOffer', subject });
  return (
    !isDismissed && (
      <Notice
        icon={Anchor}
        tone="primary"
        title={title}
        message="If holding steady is next, Home can show a comfortable range instead of a finish line."
        action={{
          label: 'Switch to Maintain',
          onPress: () => openModal({ name: 'goalEditor', isStartingMaintenance: true }),
        }}
        onDismiss={saveDismissal}
      />
    )
  );
}

/** Offers maintenance once for each reached goal and each completed taper. */
export function MaintenanceOffer({ latestWeighIn }: { latestWeighIn: WeighIn }): ReactNode {
  const profile = useProfile();
  const startWeighIn = findStartWeighIn(useRecords('weighIns'), profile);
  const taper = useCurrentTaper();
  const { goalKg, goalMode, unit } = profile;
  if (goalMode === 'maintain') {
    return null;
  }

  const isGoalReached =
    goalKg !== undefined &&
    startWeighIn !== undefined &&
    computeGoalPercent(startWeighIn.weightKg, latestWeighIn.weightKg, goalKg, unit) === 100;
  if (isGoalReached) {
    return <OfferNotice subject={`goal-${goalKg}`} title="Now that you’re at your goal" />;
  }
  return (
    taper &&
    isOffGlp1(taper) && (
      <OfferNotice subject={`taper-${taper.plan.id}`} title="Your taper is complete" />
    )
  );
}
