import {
  buildDailyWeighIns,
  buildWeighIn,
  buildWeighInSequence,
  getTimestampDaysAgo,
  TODAY,
} from '../../../test/builders';
import { buildFallingWeighIns, buildModel, buildViewport } from '../../../test/chartBuilders';

describe('buildChartModel', () => {
  it('positions weigh-ins by date, not by index', () => {
    const weighIns = ['2026-01-01', '2026-01-02', '2026-02-01'].map((date) =>
      buildWeighIn({ measuredAt: `${date}T07:00:00+00:00` }),
    );

    const { points } = buildModel({ weighIns });

    expect(points.map(({ day }) => day - points[0].day)).toEqual([0, 1, 31]);
  });

  it('spans a week for one weigh-in', () => {
    expect(buildModel({ weighIns: [buildWeighIn()] }).bounds).toEqual(buildViewport(-7, 0));
  });

  it('includes a weigh-in that is dated tomorrow after westward travel', () => {
    const weighIns = [buildWeighIn({ measuredAt: getTimestampDaysAgo(-1) })];

    expect(buildModel({ weighIns }).bounds.endDay).toBe(TODAY + 1);
  });

  it('projects from the latest average to the goal date', () => {
    expect(buildModel({ profile: { goalKg: 85 } }).projectionSegment).toEqual([
      { day: TODAY, value: expect.closeTo(90.3) },
      { day: TODAY + 53, value: expect.closeTo(85) },
    ]);
  });

  it('projects 12 weeks without a goal', () => {
    expect(buildModel().bounds.endDay).toBe(TODAY + 84);
  });

  it('returns undefined when no weigh-in has the metric', () => {
    expect(buildModel({ metric: 'leanKg' })).toBeUndefined();
  });

  it('does not apply the weight goal to lean mass', () => {
    const weighIns = buildFallingWeighIns().map((weighIn) => ({ ...weighIn, leanKg: 60 }));

    expect(
      buildModel({ weighIns, metric: 'leanKg', profile: { goalKg: 85 } }).goal,
    ).toBeUndefined();
  });
});

describe('the goal status', () => {
  function getGoalStatus(profile, weighIns = buildFallingWeighIns()) {
    return buildModel({ profile, weighIns }).goal.status;
  }

  it.each([
    ['dated', { goalKg: 85 }],
    ['reached', { goalKg: 90.1 }],
    ['maintaining', { goalKg: 85, goalMode: 'maintain' }],
    ['belowHealthyBmi', { goalKg: 55, heightCm: 180 }],
  ])('is %s after a fall to 90 kg with the profile %j', (expectedStatus, profile) => {
    expect(getGoalStatus(profile)).toBe(expectedStatus);
  });

  it('is undated without a projection', () => {
    expect(getGoalStatus({ goalKg: 85 }, buildWeighInSequence([91, 90]))).toBe('undated');
  });

  it('is undated when the trend leads away from the goal', () => {
    const weighIns = buildDailyWeighIns({ dayCount: 30, weightKg: 90, endWeightKg: 92 });

    expect(getGoalStatus({ goalKg: 85 }, weighIns)).toBe('undated');
  });

  it('is reachedByTrend when only the latest weigh-in is above the goal', () => {
    const weighIns = buildWeighInSequence([86, 86, 86, 84, 84, 84, 84, 84, 84, 85.2]);

    expect(getGoalStatus({ goalKg: 85 }, weighIns)).toBe('reachedByTrend');
  });
});
