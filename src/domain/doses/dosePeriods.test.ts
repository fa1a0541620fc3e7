import {
  buildInjection,
  buildTaperPlan,
  getDateDaysAgo,
  getTimestampDaysAgo,
  NOW,
  TODAY,
} from '../../../test/builders';
import { computeDosePeriods, findDosePeriod } from './dosePeriods';

function buildInjections(daysAgo: number[], overrides = {}) {
  return daysAgo.map((dayCount) =>
    buildInjection({ injectedAt: getTimestampDaysAgo(dayCount), ...overrides }),
  );
}

function computePeriods(injections, { taperPlans = [], intervalDays = 7 } = {}) {
  return computeDosePeriods({ injections, taperPlans }, intervalDays, TODAY);
}

function listRangesInDaysAgo(periods) {
  return periods.map(({ startDay, endDay }) => [TODAY - startDay, TODAY - endDay]);
}

describe('computeDosePeriods', () => {
  it('joins injections of one drug and dose into a period that ends today', () => {
    expect(computePeriods(buildInjections([16, 9, 2]))).toEqual([
      { drug: 'Zepbound', doseMg: 5, startDay: TODAY - 16, endDay: TODAY, injectionCount: 3 },
    ]);
  });

  it.each([{ doseMg: 7.5 }, { drug: 'Mounjaro' }])(
    'starts a period at a change to %j',
    (change) => {
      const periods = computePeriods([
        ...buildInjections([20, 13]),
        ...buildInjections([2], change),
      ]);

      expect(listRangesInDaysAgo(periods)).toEqual([
        [20, 3],
        [2, 0],
      ]);
    },
  );

  it('ignores the letter case of the drug', () => {
    const injections = [...buildInjections([9]), ...buildInjections([2], { drug: 'zepbound' })];

    expect(computePeriods(injections)).toHaveLength(1);
  });

  it('ends a period one interval after its last injection', () => {
    expect(listRangesInDaysAgo(computePeriods(buildInjections([207, 200])))).toEqual([[207, 193]]);
  });

  it.each([
    { gapDays: 31, intervalDays: 7, expectedCount: 1 },
    { gapDays: 32, intervalDays: 7, expectedCount: 2 },
    { gapDays: 56, intervalDays: 28, expectedCount: 1 },
    { gapDays: 57, intervalDays: 28, expectedCount: 2 },
  ])(
    'returns $expectedCount for a gap of $gapDays days at an interval of $intervalDays',
    ({ gapDays, intervalDays, expectedCount }) => {
      const periods = computePeriods(buildInjections([gapDays, 0]), { intervalDays });

      expect(periods).toHaveLength(expectedCount);
    },
  );

  it('splits a period at a stop date', () => {
    const taperPlans = [buildTaperPlan({ stopDate: getDateDaysAgo(10) })];

    const periods = computePeriods(buildInjections([20, 13, 2]), { taperPlans });

    expect(listRangesInDaysAgo(periods)).toEqual([
      [20, 11],
      [2, 0],
    ]);
  });

  it('includes an injection on the stop date', () => {
    const taperPlans = [buildTaperPlan({ stopDate: getDateDaysAgo(13) })];

    const periods = computePeriods(buildInjections([20, 13]), { taperPlans });

    expect(listRangesInDaysAgo(periods)).toEqual([[20, 13]]);
  });

  it('ignores the stop date of a cancelled plan', () => {
    const taperPlans = [buildTaperPlan({ stopDate: getDateDaysAgo(10), cancelledAt: NOW })];

    expect(computePeriods(buildInjections([20, 13, 2]), { taperPlans })).toHaveLength(1);
  });

  it('uses the interval of the taper step', () => {
    const steps = [{ doseMg: 5, startDate: getDateDaysAgo(60), intervalDays: 14 }];

    const periods = computePeriods(buildInjections([20]), {
      taperPlans: [buildTaperPlan({ steps })],
    });

    expect(listRangesInDaysAgo(periods)).toEqual([[20, 6]]);
  });
});

describe('findDosePeriod', () => {
  const periods = computePeriods([
    ...buildInjections([100]),
    ...buildInjections([2], { doseMg: 2.5 }),
    ...buildInjections([2], { doseMg: 7.5 }),
  ]);

  it.each([
    [101, undefined],
    [100, 5],
    [93, 5],
    [92, undefined],
    [2, 7.5],
  ])('returns for %d days ago the dose %s', (daysAgo, expectedDoseMg) => {
    expect(findDosePeriod(periods, TODAY - daysAgo)?.doseMg).toBe(expectedDoseMg);
  });
});
