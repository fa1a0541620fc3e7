import { roundToDecimals } from '../math';
import type { Profile } from '../records/profile';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { findImplausibleNeighbor } from '../weight/findImplausibleNeighbor';
import {
  computeGoalPercent,
  findStartWeighIn,
  getGoalDirection,
  type GoalDirection,
} from '../weight/goal';
import { computeWeightChange, roundToDisplayedValue, type WeightUnit } from '../weight/units';
import type { WeightMilestone, WeightThreshold } from './milestone';

/** `decimalAmount` is the step in the unit in which changes are shown: half a stone is 7 lb. */
const CHANGE_STEPS: Record<WeightUnit, { amount: number; decimalAmount: number }> = {
  kg: { amount: 2.5, decimalAmount: 2.5 },
  lb: { amount: 5, decimalAmount: 5 },
  st: { amount: 0.5, decimalAmount: 7 },
};
const PERCENT_STEP = 5;
const GOAL_PERCENTS = [
  { kind: 'halfway', minPercent: 50 },
  { kind: 'goal', minPercent: 100 },
] as const;

type MilestoneProfile = Pick<Profile, 'unit' | 'goalKg' | 'startDate'>;

interface ReachedThreshold {
  threshold: WeightThreshold;
  weighIn: WeighIn;
}

function isImplausibleJump(previous: WeighIn, weighIn: WeighIn): boolean {
  const day = getWeighInDay(weighIn);
  return findImplausibleNeighbor([previous], { ...weighIn, day }) !== undefined;
}

/**
 * Returns each plausible weigh-in after `start` that is further in `direction` than all before.
 * It is checked against the previous weigh-in, unless that one was itself an implausible jump.
 */
function listBestWeighIns(
  weighIns: readonly WeighIn[],
  start: WeighIn,
  direction: GoalDirection,
): WeighIn[] {
  const bestWeighIns: WeighIn[] = [];
  let bestKg = start.weightKg;
  let previous = start;
  let secondPrevious = start;
  for (const weighIn of weighIns.slice(weighIns.indexOf(start) + 1)) {
    if ((weighIn.weightKg - bestKg) * direction > 0) {
      const followsOutlier =
        isImplausibleJump(secondPrevious, previous) && !isImplausibleJump(secondPrevious, weighIn);
      if (isImplausibleJump(previous, weighIn) && !followsOutlier) {
        continue;
      }
      bestWeighIns.push(weighIn);
      bestKg = weighIn.weightKg;
    }
    secondPrevious = previous;
    previous = weighIn;
  }
  return bestWeighIns;
}

/** Returns the first weigh-in to reach each multiple of `stepSize`, with progress as displayed. */
function listStepWeighIns(
  bestWeighIns: readonly WeighIn[],
  stepSize: number,
  getProgress: (weightKg: number) => number,
): WeighIn[] {
  const stepWeighIns: WeighIn[] = [];
  for (const weighIn of bestWeighIns) {
    const progress = roundToDecimals(getProgress(weighIn.weightKg), 1);
    while (progress >= (stepWeighIns.length + 1) * stepSize) {
      stepWeighIns.push(weighIn);
    }
  }
  return stepWeighIns;
}

function listChangeThresholds(
  bestWeighIns: readonly WeighIn[],
  startKg: number,
  { unit, goalKg }: MilestoneProfile,
): ReachedThreshold[] {
  const { amount, decimalAmount } = CHANGE_STEPS[unit];
  const getDistanceKg = (weightKg: number): number =>
    Math.abs(computeWeightChange(startKg, weightKg, unit));
  const goalDistanceKg = goalKg === undefined ? Infinity : getDistanceKg(goalKg);
  return listStepWeighIns(bestWeighIns, decimalAmount, (weightKg) =>
    roundToDisplayedValue(Math.min(getDistanceKg(weightKg), goalDistanceKg), unit),
  ).map((weighIn, index) => ({
    threshold: { kind: 'change', amount: (index + 1) * amount },
    weighIn,
  }));
}

function listPercentThresholds(
  bestWeighIns: readonly WeighIn[],
  startKg: number,
): ReachedThreshold[] {
  return listStepWeighIns(
    bestWeighIns,
    PERCENT_STEP,
    (weightKg) => (Math.abs(weightKg - startKg) / startKg) * 100,
  ).map((weighIn, index) => ({
    threshold: { kind: 'percent', percent: (index + 1) * PERCENT_STEP },
    weighIn,
  }));
}

function listGoalThresholds(
  bestWeighIns: readonly WeighIn[],
  startKg: number,
  { unit, goalKg }: MilestoneProfile,
): ReachedThreshold[] {
  if (goalKg === undefined || goalKg === startKg) {
    return [];
  }
  return GOAL_PERCENTS.flatMap(({ kind, minPercent }) => {
    const weighIn = bestWeighIns.find(
      ({ weightKg }) => computeGoalPercent(startKg, weightKg, goalKg, unit) >= minPercent,
    );
    return weighIn ? { threshold: { kind }, weighIn } : [];
  });
}

/** Returns the reached milestones, least significant kind first. `weighIns` is oldest first. */
export function listWeightMilestones(
  weighIns: readonly WeighIn[],
  profile: MilestoneProfile,
): WeightMilestone[] {
  const start = findStartWeighIn(weighIns, profile);
  if (!start) {
    return [];
  }
  const startKg = start.weightKg;
  const direction = getGoalDirection(startKg, profile.goalKg);
  const bestWeighIns = listBestWeighIns(weighIns, start, direction);

  return [
    ...listChangeThresholds(bestWeighIns, startKg, profile),
    ...listPercentThresholds(bestWeighIns, startKg),
    ...listGoalThresholds(bestWeighIns, startKg, profile),
  ].map(({ threshold, weighIn }) => ({
    ...threshold,
    id: Object.values(threshold).join('-'),
    category: 'weight',
    range: { startDay: getWeighInDay(start), endDay: getWeighInDay(weighIn) },
    direction,
    startKg,
    reachedKg: weighIn.weightKg,
  }));
}
