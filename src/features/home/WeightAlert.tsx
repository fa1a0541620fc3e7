import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAlertDismissal } from '../../components/useAlertDismissal';
import { useProfile, useWeightSeries } from '../../database/useJournal';
import {
  DISMISSAL_DAY_COUNTS,
  getWeightAlert,
  type WeightAlertKind,
} from '../../domain/weight/getWeightAlert';
import { useToday } from '../../services/useToday';

const ALERT_CONTENT = {
  plateau: {
    icon: MoveHorizontal,
    message:
      'Your weight has held steady for two weeks. If you have questions, your provider can help.',
  },
  rapidLoss: {
    icon: Dumbbell,
    message:
      'You’re losing more than 1% of your weight a week. Fast loss can include muscle, so remember protein and resistance training.',
  },
};

function DismissibleAlert({ kind }: { kind: WeightAlertKind }): ReactNode {
  const { isDismissed, saveDismissal } = useAlertDismissal({ kind });
  return (
    !isDismissed && (
      <Notice
        {...ALERT_CONTENT[kind]}
        onDismiss={() => saveDismissal(DISMISSAL_DAY_COUNTS[kind])}
      />
    )
  );
}

export function WeightAlert(): ReactNode {
  const kind = getWeightAlert(useWeightSeries(), useProfile().goalMode, useToday());
  return kind && <DismissibleAlert kind={kind} />;
}
