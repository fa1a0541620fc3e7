import fc from 'fast-check';
import { buildFormatter } from '../../../test/builders';
import { getMetricFormat } from './chartMetrics';
import { fitValueAxis, getAxisFraction, WHOLE_NUMBER_UNIT } from './valueAxis';

function listLabels(values: number[], unit, metric = 'weightKg') {
  const { axisUnit } = getMetricFormat(metric, buildFormatter(unit));
  return fitValueAxis(values, axisUnit).ticks.map(({ label }) => label);
}

describe('fitValueAxis', () => {
  it.each([
    ['kg', ['86', '88', '90']],
    ['lb', ['190', '195', '200']],
    ['st', ['13 st 6', '13 st 10', '14 st', '14 st 4']],
  ])('labels 85 to 91 kg with round values in %s', (unit, expectedLabels) => {
    expect(listLabels([85, 91], unit)).toEqual(expectedLabels);
  });

  it('labels body fat in percent whatever the weight unit', () => {
    expect(listLabels([30, 33], 'st', 'bodyFatPct')).toEqual(['30%', '31%', '32%', '33%']);
  });

  it('centers identical values', () => {
    expect(getAxisFraction(fitValueAxis([80, 80], WHOLE_NUMBER_UNIT), 80)).toBeCloseTo(0.5);
  });

  it.each(['kg', 'lb', 'st'])('has two to six labels for any weights in %s', (unit) => {
    const weightKg = fc.integer({ min: 2000, max: 40_000 }).map((hundredths) => hundredths / 100);

    fc.assert(
      fc.property(weightKg, weightKg, (firstKg, secondKg) => {
        expect([2, 3, 4, 5, 6]).toContain(listLabels([firstKg, secondKg], unit).length);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
