import type { EpochDay } from '../dates/epochDay';
import type { Profile } from '../records/profile';
import type { WeighIn } from '../records/weighIn';
import type { DoseHistory } from '../taper/taperStatus';
import { listMedicationMilestones } from './listMedicationMilestones';
import { listWeightMilestones } from './listWeightMilestones';
import type { Milestone } from './milestone';

interface MilestoneSource extends DoseHistory {
  profile: Profile;
  weighIns: readonly WeighIn[];
}

/** Returns the reached milestones, oldest first. Within a day the most significant is last. */
export function listMilestones(source: MilestoneSource, today: EpochDay): Milestone[] {
  return [
    ...listMedicationMilestones(source, today),
    ...listWeightMilestones(source.weighIns, source.profile),
  ].sort((first, second) => first.range.endDay - second.range.endDay);
}
