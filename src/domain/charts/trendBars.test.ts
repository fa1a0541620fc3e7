import { buildWeighInSequence, TODAY } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { toLocalDate } from '../dates/epochDay';
import { computeWeightSeries } from '../weight/weightSeries';
import { findWeekBarIndex, getTrendBarRange, listTrendBars } from './trendBars';

const SUNDAY = 0;
const MONDAY = 1;

describe('getTrendBarRange', () => {
  it.each([
    [SUNDAY, '2026-12-27'],
    [MONDAY, '2026-12-28'],
  ])('starts on the first weekday %d', (firstWeekday, expectedDate) => {
    expect(toLocalDate(getTrendBarRange(buildViewport(-7, 0), TODAY, firstWeekday).startDay)).toBe(
      expectedDate,
    );
  });

  it('has one bar a week for a year with its projection', () => {
    expect(getTrendBarRange(buildViewport(-365, 91), TODAY, MONDAY)).toMatchObject({
      weeksPerBar: 1,
      barCount: 53,
    });
  });

  it('groups the weeks of ten years', () => {
    expect(getTrendBarRange(buildViewport(-3650, 0), TODAY, MONDAY)).toMatchObject({
      weeksPerBar: 16,
      barCount: 33,
    });
  });

  it('has no bar in the future', () => {
    expect(getTrendBarRange(buildViewport(30, 60), TODAY, MONDAY).barCount).toBe(0);
  });
});

describe('findWeekBarIndex', () => {
  const range = { startDay: 700, weeksPerBar: 1, barCount: 4 };

  it('counts the weeks from the start of the range', () => {
    expect(findWeekBarIndex(range, 714)).toBe(2);
  });

  it('returns undefined when a bar groups several weeks', () => {
    expect(findWeekBarIndex({ ...range, weeksPerBar: 2 }, 714)).toBeUndefined();
  });
});

describe('listTrendBars', () => {
  const range = getTrendBarRange(buildViewport(-21, 0), TODAY, MONDAY);

  it('subtracts the previous week from each week', () => {
    const series = computeWeightSeries(buildWeighInSequence([100, 99, 97, 98], 7));

    expect(listTrendBars(series, range)).toEqual([undefined, -1, -2, 1]);
  });

  it('does not subtract across a week without a weigh-in', () => {
    const series = computeWeightSeries(buildWeighInSequence([100, undefined, 98, 99], 7));

    expect(listTrendBars(series, range)).toEqual([undefined, undefined, undefined, 1]);
  });

  it('averages the trends of grouped weeks', () => {
    const series = computeWeightSeries(buildWeighInSequence([100, 99, 98, 95], 7));

    expect(listTrendBars(series, { ...range, weeksPerBar: 2, barCount: 2 })).toEqual([-1, -2]);
  });
});
