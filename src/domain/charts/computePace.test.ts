import { buildWeighInSequence } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { computePeriodChange } from '../weight/computePeriodChange';
import { computeWeightSeries } from '../weight/weightSeries';
import { computePace } from './computePace';

function computePaceOfTenKgLoss(dayCount: number) {
  const series = computeWeightSeries(buildWeighInSequence([90, 80], dayCount));
  return computePace(computePeriodChange(series, buildViewport(-dayCount, 0), 'kg'));
}

describe('computePace', () => {
  it('returns undefined for a change in 6 days', () => {
    expect(computePaceOfTenKgLoss(6)).toBeUndefined();
  });

  it.each([
    [7, -10, 'week'],
    [730, -0.096, 'week'],
    [731, -4.997, 'year'],
  ])('expresses a loss of 10 kg in %d days as %d kg a %s', (dayCount, rate, period) => {
    expect(computePaceOfTenKgLoss(dayCount)).toEqual({ rate: expect.closeTo(rate, 3), period });
  });
});
