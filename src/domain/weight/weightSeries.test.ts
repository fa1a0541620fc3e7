import { buildWeighIn, buildWeighInSequence, TODAY } from '../../../test/builders';
import { toEpochDay } from '../dates/epochDay';
import { computePeriodChange } from './computePeriodChange';
import { computeRecentWeeklyTrend, computeWeeklyTrend } from './weeklyTrend';
import { computeWeightSeries, getSevenDayAverage } from './weightSeries';

const GAP = undefined;
const SUNDAY = 0;
const MONDAY = 1;

function buildSeries(weightsKg, intervalDays = 1) {
  return computeWeightSeries(buildWeighInSequence(weightsKg, intervalDays));
}

function buildSeriesAt(weightsByTimestamp) {
  return computeWeightSeries(
    Object.entries(weightsByTimestamp).map(([measuredAt, weightKg]) => ({ measuredAt, weightKg })),
  );
}

describe('computeWeightSeries', () => {
  it('orders unsorted weigh-ins by day', () => {
    const series = computeWeightSeries(buildWeighInSequence([82, 81, 80]).reverse());

    expect(series.dailyMeans.map(({ weightKg }) => weightKg)).toEqual([82, 81, 80]);
  });

  it('assigns a weigh-in to the date on which it was entered', () => {
    const series = buildSeriesAt({ '2027-01-08T23:30:00-08:00': 80 });

    expect(series.dailyMeans).toEqual([{ day: 20826, weightKg: 80 }]);
  });
});

describe('getSevenDayAverage', () => {
  it.each([
    ['two days', [81, 80], undefined],
    ['three days', [82, 81, 80], 81],
    ['a third day six days ago', [85, GAP, GAP, GAP, GAP, 81, 80], 82],
    ['a third day seven days ago', [85, GAP, GAP, GAP, GAP, GAP, 81, 80], undefined],
  ])('requires three days in its window, given %s', (_description, weightsKg, expectedKg) => {
    expect(getSevenDayAverage(buildSeries(weightsKg), TODAY)).toBe(expectedKg);
  });

  it('counts a day with two weigh-ins once', () => {
    const weighIns = [...buildWeighInSequence([80, 80, 82]), buildWeighIn({ weightKg: 84 })];

    expect(getSevenDayAverage(computeWeightSeries(weighIns), TODAY)).toBe(81);
  });

  it('spans seven dates across a daylight saving change', () => {
    const series = buildSeriesAt({
      '2026-03-03T23:45:00-05:00': 99,
      '2026-03-04T00:15:00-05:00': 82,
      '2026-03-08T07:00:00-04:00': 81,
      '2026-03-10T23:45:00-04:00': 80,
    });

    expect(getSevenDayAverage(series, toEpochDay('2026-03-10'))).toBe(81);
  });
});

describe('weekly trend', () => {
  it.each(['2026-12-21', '2026-12-28', '2027-01-04'])(
    'is -1 in the week of %s for weekly weights of 100, 99, 98 and 97',
    (weekStartDate) => {
      const series = buildSeries([100, 99, 98, 97], 7);

      expect(computeWeeklyTrend(series, toEpochDay(weekStartDate))).toBe(-1);
    },
  );

  it('is undefined after a week without data', () => {
    expect(computeRecentWeeklyTrend(buildSeries([100, 98], 14), TODAY, MONDAY)).toBeUndefined();
  });

  it('is the previous figure until the current week has a weigh-in', () => {
    expect(computeRecentWeeklyTrend(buildSeries([100, 99], 7), TODAY + 3, MONDAY)).toMatchObject({
      isCurrentWeek: false,
      changeKg: -1,
    });
  });

  it.each([
    [SUNDAY, -4],
    [MONDAY, -5],
  ])('with first weekday %i is %i', (firstWeekday, expectedKg) => {
    const series = buildSeriesAt({
      '2027-01-01T07:00:00+00:00': 90,
      '2027-01-03T07:00:00+00:00': 88,
      '2027-01-05T07:00:00+00:00': 84,
    });

    expect(computeRecentWeeklyTrend(series, TODAY, firstWeekday).changeKg).toBe(expectedKg);
  });
});

describe('computePeriodChange', () => {
  it('subtracts the first daily mean in the range from the last', () => {
    const series = buildSeries([99, 90, 95, 87, 70], 7);

    expect(
      computePeriodChange(series, { startDay: TODAY - 21, endDay: TODAY - 7 }, 'kg'),
    ).toMatchObject({
      changeKg: -3,
      kgPerWeek: -1.5,
    });
  });

  it('subtracts the daily means as they are displayed', () => {
    const range = { startDay: TODAY - 1, endDay: TODAY };

    expect(computePeriodChange(buildSeries([81.04, 80.06]), range, 'kg').changeKg).toBe(-0.9);
  });

  it('is undefined with one day of data', () => {
    const range = { startDay: TODAY, endDay: Infinity };

    expect(computePeriodChange(buildSeries([81, 80]), range, 'kg')).toBeUndefined();
  });
});
