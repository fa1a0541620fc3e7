import { buildDailyWeighIns, buildWeighInSequence, TODAY } from '../../../test/builders';
import { detectPlateau } from './detectPlateau';
import { computeRecentLoss, detectRapidLoss } from './detectRapidLoss';
import { getWeightAlert } from './getWeightAlert';
import { computeWeightSeries } from './weightSeries';

function repeatValue(count, value) {
  return Array(count).fill(value);
}

function buildNoisyWeights(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => (index % 2 === 0 ? 80.1 : 79.9));
}

function buildSeries(weightsKg, intervalDays = 1) {
  return computeWeightSeries(buildWeighInSequence(weightsKg, intervalDays));
}

function buildFallingSeries(endWeightKg) {
  return computeWeightSeries(buildDailyWeighIns({ dayCount: 15, weightKg: 100, endWeightKg }));
}

describe('detectPlateau', () => {
  it.each([
    ['13 days at 80 ± 0.1', false, buildNoisyWeights(13)],
    ['14 days at 80 ± 0.1', true, buildNoisyWeights(14)],
    ['16 days at 80 ± 0.1', true, buildNoisyWeights(16)],
    [
      'a rise and return',
      false,
      [...repeatValue(10, 80), ...repeatValue(5, 82), ...repeatValue(9, 80)],
    ],
    ['a 30-day gap', false, [...repeatValue(10, 80), ...repeatValue(30, undefined), 80, 80, 80]],
    ['a step of 0.25 kg', true, [...repeatValue(10, 80.1), ...repeatValue(10, 80.35)]],
    ['a step of 0.26 kg', false, [...repeatValue(10, 80.1), ...repeatValue(10, 80.36)]],
    ['no average today', false, [...repeatValue(20, 80), ...repeatValue(5, undefined)]],
  ])('for %s returns %s', (_description, expectedResult, weightsKg) => {
    expect(detectPlateau(buildSeries(weightsKg), TODAY)).toBe(expectedResult);
  });
});

describe('rapid loss', () => {
  const examples = [
    {
      name: '15 days from 100 to 97.5',
      series: buildFallingSeries(97.5),
      lossKg: 1.25,
      isRapid: true,
    },
    {
      name: 'two weigh-ins 14 days apart',
      series: buildSeries([100, 97.5], 14),
      lossKg: 1.25,
      isRapid: true,
    },
    {
      name: 'an early drop to 97.5',
      series: buildSeries([100, 99.5, 99, 98.5, 98, ...repeatValue(10, 97.5)]),
      lossKg: 1.17,
      isRapid: true,
    },
    {
      name: '15 days from 100 to 98.2',
      series: buildFallingSeries(98.2),
      lossKg: 0.9,
      isRapid: false,
    },
    {
      name: 'one outlier of 62',
      series: buildSeries([...repeatValue(14, 90), 62]),
      lossKg: 0,
      isRapid: false,
    },
    { name: 'exactly 1% a week', series: buildSeries([102, 100], 14), lossKg: 1, isRapid: false },
    {
      name: 'just over 1% a week',
      series: buildSeries([102.02, 100], 14),
      lossKg: 1.01,
      isRapid: true,
    },
  ];

  it.each(examples)('is $lossKg kg a week for $name', ({ series, lossKg }) => {
    expect(computeRecentLoss(series, TODAY).lossKgPerWeek).toBeCloseTo(lossKg, 2);
  });

  it.each(examples)('is detected as $isRapid for $name', ({ series, isRapid }) => {
    expect(detectRapidLoss(series, TODAY)).toBe(isRapid);
  });

  it.each([
    [9, false],
    [10, true],
  ])('over a span of %i days is detected as %s', (spanDays, expectedResult) => {
    expect(detectRapidLoss(buildSeries([100, 96], spanDays), TODAY)).toBe(expectedResult);
  });

  it.each([
    [6, true],
    [7, false],
  ])('%i days after the latest weigh-in is detected as %s', (ageDays, expectedResult) => {
    expect(detectRapidLoss(buildFallingSeries(97.5), TODAY + ageDays)).toBe(expectedResult);
  });
});

describe('getWeightAlert', () => {
  it('reports no plateau in maintenance', () => {
    expect(getWeightAlert(buildSeries(buildNoisyWeights(16)), 'maintain', TODAY)).toBeUndefined();
  });

  it('prefers rapid loss when both rules apply', () => {
    const series = buildSeries([
      ...repeatValue(6, 39.9),
      ...repeatValue(3, 40.4),
      ...repeatValue(9, 40),
      ...repeatValue(3, 39.5),
    ]);
    expect(detectPlateau(series, TODAY)).toBe(true);

    expect(getWeightAlert(series, 'reach', TODAY)).toBe('rapidLoss');
  });
});
