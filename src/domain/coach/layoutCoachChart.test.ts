import {
  buildDailyWeighIns,
  buildFormatter,
  buildWeighIn,
  buildWeighInSequence,
  getTimestampDaysAgo,
} from '../../../test/builders';
import { buildCoachRecords, COACH_JOURNAL } from '../../../test/coachJournal';
import { DEFAULT_SECTIONS, selectSections } from './coachSections';
import { layoutCoachChart } from './layoutCoachChart';

const OPTIONS = {
  width: 484,
  plotHeight: 190,
  fontSize: 12,
  firstWeekday: 0,
  formatter: buildFormatter(),
};

function buildDailyRecords(dayCount: number) {
  const weighIns = buildDailyWeighIns({ dayCount, weightKg: 100, endWeightKg: 80 });
  return buildCoachRecords({ ...COACH_JOURNAL, weighIns }, dayCount);
}

describe('layoutCoachChart', () => {
  it('labels the value axis', () => {
    const { valueTicks } = layoutCoachChart(buildDailyRecords(90), OPTIONS);

    expect(valueTicks.map(({ label }) => label)).toEqual(['80', '85', '90', '95', '100']);
  });

  it.each([2, 90, 3650])('keeps the dots of %i days inside the plot', (dayCount) => {
    const { dots, plotWidth } = layoutCoachChart(buildDailyRecords(dayCount), OPTIONS);

    expect(dots.every(({ x, y }) => x > 0 && x < plotWidth && y > 0 && y < 190)).toBe(true);
  });

  it('draws at most 190 dots for ten years', () => {
    expect(layoutCoachChart(buildDailyRecords(3650), OPTIONS).dots.length).toBeLessThanOrEqual(190);
  });

  it('joins weekly weigh-ins, which have no average', () => {
    const records = buildCoachRecords({ weighIns: buildWeighInSequence([100, 99, 98], 7) });

    expect(layoutCoachChart(records, OPTIONS).linePath.match(/[ML]/g)).toEqual(['M', 'L', 'L']);
  });

  it('joins weekly weigh-ins that have an average on one day', () => {
    const weighIns = [28, 21, 14, 2, 1, 0].map((daysAgo) =>
      buildWeighIn({ measuredAt: getTimestampDaysAgo(daysAgo) }),
    );

    const { linePath } = layoutCoachChart(buildCoachRecords({ weighIns }), OPTIONS);

    expect(linePath.match(/[ML]/g)).toEqual(['M', 'L', 'L', 'L', 'L', 'L']);
  });

  it('joins weigh-ins on every third day instead of their averages, as Charts does', () => {
    const records = buildCoachRecords({ weighIns: buildWeighInSequence(Array(10).fill(80), 3) });

    expect(layoutCoachChart(records, OPTIONS).isAverageLine).toBe(false);
  });

  it.each([
    ['dots', 'weights'],
    ['doseBands', 'doses'],
  ])('has no %s without the %s section', (layer, section) => {
    const records = selectSections(buildDailyRecords(90), {
      ...DEFAULT_SECTIONS,
      [section]: false,
    });

    expect(layoutCoachChart(records, OPTIONS)[layer]).toEqual([]);
  });
});
