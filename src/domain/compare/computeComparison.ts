import type { WeighIn } from '../records/weighIn';
import { computeWeightChange, type WeightUnit } from '../weight/units';
import {
  listWeighInsOnDay,
  resolveSelection,
  type SelectedWeighIn,
  type WeighInSelection,
} from './weighInSelection';

export const COMPARISON_SIDES = ['before', 'after'] as const;
export type ComparisonSide = (typeof COMPARISON_SIDES)[number];

export const SIDE_LABELS: Record<ComparisonSide, string> = { before: 'Before', after: 'After' };

/** In either order. */
export type SelectionPair = readonly [WeighInSelection, WeighInSelection];

export type ValuePair = Record<ComparisonSide, number>;

export interface Comparison extends Record<ComparisonSide, SelectedWeighIn> {
  dayCount: number;
  changeKg: number;
  /** The magnitude of the change, relative to the earlier weight. */
  changePercent: number;
  /** Defined only when both days have the value. */
  bodyFatPct: ValuePair | undefined;
  leanKg: ValuePair | undefined;
}

/** Returns undefined when a selected weigh-in no longer exists. `weighIns` is oldest first. */
export function computeComparison(
  weighIns: readonly WeighIn[],
  selections: SelectionPair,
  unit: WeightUnit,
): Comparison | undefined {
  const sides = selections
    .flatMap((selection) => resolveSelection(weighIns, selection) ?? [])
    .sort((first, second) => weighIns.indexOf(first.weighIn) - weighIns.indexOf(second.weighIn));
  const [before, after] = sides;
  if (!before || !after) {
    return undefined;
  }

  function findValuePair(field: 'bodyFatPct' | 'leanKg'): ValuePair | undefined {
    const [beforeValue, afterValue] = sides.map(
      ({ weighIn, day }) =>
        weighIn[field] ??
        listWeighInsOnDay(weighIns, day).findLast((other) => other[field] !== undefined)?.[field],
    );
    return beforeValue === undefined || afterValue === undefined
      ? undefined
      : { before: beforeValue, after: afterValue };
  }

  const changeKg = computeWeightChange(before.weighIn.weightKg, after.weighIn.weightKg, unit);
  return {
    before,
    after,
    dayCount: after.day - before.day,
    changeKg,
    changePercent: (Math.abs(changeKg) / before.weighIn.weightKg) * 100,
    bodyFatPct: findValuePair('bodyFatPct'),
    leanKg: findValuePair('leanKg'),
  };
}

export function replaceSide(
  { before, after }: Comparison,
  side: ComparisonSide,
  selection: WeighInSelection,
): SelectionPair {
  return side === 'before' ? [selection, after.selection] : [before.selection, selection];
}
