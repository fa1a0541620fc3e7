import fc from 'fast-check';
import { buildChartLine, clipSegment, getVisibleLine, joinSegments } from './chartLine';

const TEN_YEARS = { startDay: 0, endDay: 3649 };
const POINTS_WITH_TWO_DAY_GAP = [0, 1, 3, 4].map((day) => ({ day, value: 80 }));

function buildDailyPoints(dayCount: number, getValue = (day: number) => 80 + Math.sin(day)) {
  return Array.from({ length: dayCount }, (_, day) => ({ day, value: getValue(day) }));
}

function buildTenPointsPerDay(dayCount: number) {
  const values = [84, 85, 89, 86, 83, 80, 81, 82, 87, 88];
  return buildDailyPoints(dayCount).flatMap(({ day }) => values.map((value) => ({ day, value })));
}

function listSegmentDays({ segments }) {
  return segments.map((segment) => segment.map(({ day }) => day));
}

describe('getVisibleLine', () => {
  it('returns every point of a short range in a long history', () => {
    const line = buildChartLine(buildDailyPoints(3650), 1, 200);

    expect(getVisibleLine(line, { startDay: 1000, endDay: 1199 }).points).toHaveLength(200);
  });

  it('returns at most maxPointCount points for any range', () => {
    const line = buildChartLine(buildTenPointsPerDay(3650), 1, 200);

    fc.assert(
      fc.property(fc.nat(3649), fc.nat(3649), (startDay, spanDays) => {
        const visibleLine = getVisibleLine(line, { startDay, endDay: startDay + spanDays });

        expect(visibleLine.points.length).toBeLessThanOrEqual(200);
      }),
      { seed: 1 },
    );
  });

  it('keeps only the extremes of a day with ten points', () => {
    const line = buildChartLine(buildTenPointsPerDay(30), 1);

    const { points } = getVisibleLine(line, TEN_YEARS);

    expect(points.filter(({ day }) => day === 15)).toMatchObject([{ value: 89 }, { value: 80 }]);
  });

  it.each([120, 50])('keeps a single reading of %d in ten years', (extremeValue) => {
    const points = buildDailyPoints(3650, (day) =>
      day === 1234 ? extremeValue : 80 + Math.sin(day),
    );

    expect(getVisibleLine(buildChartLine(points, 1), TEN_YEARS).points).toContainEqual(
      expect.objectContaining({ day: 1234, value: extremeValue }),
    );
  });

  it('keeps both end points in ten years', () => {
    const { points } = getVisibleLine(buildChartLine(buildDailyPoints(3650), 1), TEN_YEARS);

    expect([points[0].day, points.at(-1).day]).toEqual([0, 3649]);
  });

  it('breaks the line at a gap above maxGapDays', () => {
    const line = buildChartLine(POINTS_WITH_TWO_DAY_GAP, 1);

    expect(listSegmentDays(getVisibleLine(line, TEN_YEARS))).toEqual([
      [0, 1],
      [3, 4],
    ]);
  });

  it('continues the line across a gap of maxGapDays', () => {
    const line = buildChartLine(POINTS_WITH_TWO_DAY_GAP, 2);

    expect(listSegmentDays(getVisibleLine(line, TEN_YEARS))).toEqual([[0, 1, 3, 4]]);
  });

  it('keeps a gap of three months in ten years', () => {
    const points = buildDailyPoints(3650).filter(({ day }) => day < 2000 || day > 2090);

    expect(getVisibleLine(buildChartLine(points, 1), TEN_YEARS).segments).toHaveLength(2);
  });

  it('joins gaps that are too narrow to see in ten years', () => {
    const points = buildDailyPoints(3650).filter(({ day }) => day % 10 > 2);

    expect(getVisibleLine(buildChartLine(points, 1), TEN_YEARS).segments).toHaveLength(1);
  });

  it('draws a line that crosses a range without a point', () => {
    const line = buildChartLine(
      [
        { day: 0, value: 80 },
        { day: 30, value: 83 },
      ],
      45,
    );

    expect(listSegmentDays(getVisibleLine(line, { startDay: 10, endDay: 20 }))).toEqual([[10, 20]]);
  });
});

describe('clipSegment', () => {
  const segment = [
    { day: 0, value: 80 },
    { day: 10, value: 90 },
  ];

  it('interpolates the values at the edges', () => {
    expect(clipSegment(segment, { startDay: 2.5, endDay: 5 })).toEqual([
      { day: 2.5, value: 82.5 },
      { day: 5, value: 85 },
    ]);
  });

  it('returns no point outside the segment', () => {
    expect(clipSegment(segment, { startDay: 11, endDay: 20 })).toEqual([]);
  });
});

describe('joinSegments', () => {
  it.each([
    { maxGapDays: 6, expectedDays: [[0], [7]] },
    { maxGapDays: 7, expectedDays: [[0, 7]] },
  ])(
    'compares a gap of 7 days with a maxGapDays of $maxGapDays',
    ({ maxGapDays, expectedDays }) => {
      const segments = joinSegments([[{ day: 0, value: 80 }], [{ day: 7, value: 80 }]], maxGapDays);

      expect(listSegmentDays({ segments })).toEqual(expectedDays);
    },
  );
});
