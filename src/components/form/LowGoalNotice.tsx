import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import type { Profile } from '../../domain/records/profile';
import { weightKgSchema } from '../../domain/records/weighIn';
import { isGoalBelowHealthyBmi } from '../../domain/weight/goal';
import { Notice } from '../Notice';

/** Renders nothing for a partly typed goal, which is below the valid range. */
export function LowGoalNotice(goal: Pick<Profile, 'goalKg' | 'heightCm'>): ReactNode {
  const isLowGoal = weightKgSchema.safeParse(goal.goalKg).success && isGoalBelowHealthyBmi(goal);
  return (
    isLowGoal && (
      <Notice
        icon={HeartHandshake}
        message="This goal is below the usual healthy range for your height. Your provider can help you choose one."
      />
    )
  );
}
