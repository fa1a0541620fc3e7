import { buildWeighInSequence, TODAY } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { toLocalDate } from '../dates/epochDay';
import { computeWeightSeries } from '../weight/weightSeries';
import { getTrendBarRange, listTrendBars } from './trendBars';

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

describe('listTrendBars', () => {
  const range = getTrendBarRange(buildViewport(-21, 0), TODAY, MONDAY);

  it.each([
    [
      [100, 99, 98, 97],
      [undefined, -1, -1, -1],
    ],
    [
      [100, undefined, 98, 99],
      [undefined, undefined, undefined, 1],
    ],
  ])('turns the weekly weights %j into %j', (weightsKg, expectedBars) => {
    expect(listTrendBars(computeWeightSeries(buildWeighInSequence(weightsKg, 7)), range)).toEqual(
      expectedBars,
    );
  });

  it('averages the trends of grouped weeks', () => {
    const series = computeWeightSeries(buildWeighInSequence([100, 99, 98, 95], 7));

    expect(listTrendBars(series, { ...range, weeksPerBar: 2, barCount: 2 })).toEqual([-1, -2]);
  });
});
