import { buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import type { WeighIn } from '../records/weighIn';
import { computeComparison } from './computeComparison';

const EARLIER = buildWeighIn({ measuredAt: getTimestampDaysAgo(100), weightKg: 100 });
const LATER = buildWeighIn({ weightKg: 92 });

function compareWeighIns(weighIns: WeighIn[]) {
  return computeComparison(weighIns, [{ weighInId: EARLIER.id }, { weighInId: LATER.id }], 'kg');
}

describe('computeComparison', () => {
  it('measures from the earlier weigh-in to the later', () => {
    expect(compareWeighIns([EARLIER, LATER])).toMatchObject({
      changeKg: -8,
      changePercent: 8,
      dayCount: 100,
    });
  });

  it('subtracts the weights as they are displayed', () => {
    const weighIns = [
      { ...EARLIER, weightKg: 100.04 },
      { ...LATER, weightKg: 92.06 },
    ];

    expect(compareWeighIns(weighIns)?.changeKg).toBe(-7.9);
  });

  it('orders selections that are given newest first', () => {
    const comparison = computeComparison(
      [EARLIER, LATER],
      [{ weighInId: LATER.id }, { weighInId: EARLIER.id }],
      'kg',
    );

    expect(comparison?.before.weighIn).toBe(EARLIER);
  });

  it('omits body fat that only one day has', () => {
    expect(compareWeighIns([{ ...EARLIER, bodyFatPct: 40 }, LATER])?.bodyFatPct).toBeUndefined();
  });

  it('takes lean mass from another weigh-in on the same day', () => {
    const evening = buildWeighIn({ measuredAt: getTimestampDaysAgo(0, '20:00'), leanKg: 58 });

    const comparison = compareWeighIns([{ ...EARLIER, leanKg: 60 }, LATER, evening]);

    expect(comparison?.leanKg).toEqual({ before: 60, after: 58 });
  });

  it('returns undefined when a selected weigh-in was deleted', () => {
    expect(compareWeighIns([LATER])).toBeUndefined();
  });
});
