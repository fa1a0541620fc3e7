import { buildDailyWeighIns, buildProfile, TODAY } from '../../../test/builders';
import { computeGoalDay, computeProjection, computeProjectionSlope } from './projection';
import { computeWeightSeries } from './weightSeries';

function buildSeries(options) {
  return computeWeightSeries(buildDailyWeighIns(options));
}

const FALLING_SERIES = buildSeries({ dayCount: 41, weightKg: 94, endWeightKg: 90 });

describe('computeProjection', () => {
  it('has the slope of the 7-day averages', () => {
    expect(computeProjectionSlope(FALLING_SERIES, TODAY)).toBeCloseTo(-0.1, 9);
  });

  it('starts at the latest average', () => {
    expect(computeProjection(FALLING_SERIES, TODAY).origin.weightKg).toBeCloseTo(90.3, 9);
  });

  it.each([
    [9, undefined],
    [10, 0],
  ])('with %i days at one weight has the slope %s', (dayCount, expectedSlope) => {
    expect(computeProjectionSlope(buildSeries({ dayCount, weightKg: 80 }), TODAY)).toBe(
      expectedSlope,
    );
  });

  it.each([
    [0.0009, 0],
    [0.0011, 0.0011],
  ])('reports a slope of %d kg a day as %d', (slope, expectedSlope) => {
    const series = buildSeries({ dayCount: 41, weightKg: 80, endWeightKg: 80 + 40 * slope });

    expect(computeProjectionSlope(series, TODAY)).toBeCloseTo(expectedSlope, 6);
  });
});

describe('computeGoalDay', () => {
  const projection = computeProjection(FALLING_SERIES, TODAY);

  it('is 53 days away for a goal of 85 kg', () => {
    expect(computeGoalDay(projection, buildProfile({ goalKg: 85 }), TODAY)).toBe(TODAY + 53);
  });

  it.each([
    ['without a goal', {}],
    ['for a slope away from the goal', { goalKg: 95 }],
    ['in maintenance', { goalKg: 85, goalMode: 'maintain' }],
    ['for a goal below a BMI of 18.5', { goalKg: 73.9, heightCm: 200 }],
  ])('is undefined %s', (_description, profile) => {
    expect(computeGoalDay(projection, buildProfile(profile), TODAY)).toBeUndefined();
  });

  it.each([
    [82.7, TODAY + 730],
    [82.69, undefined],
  ])('for a goal of %d kg at 0.01 kg a day from 90 is day %s', (goalKg, expectedDay) => {
    const slowProjection = { origin: { day: TODAY, weightKg: 90 }, slopeKgPerDay: -0.01 };

    expect(computeGoalDay(slowProjection, buildProfile({ goalKg }), TODAY)).toBe(expectedDay);
  });
});
