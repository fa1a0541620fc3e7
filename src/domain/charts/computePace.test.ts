import { buildWeighInSequence } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { computePeriodChange } from '../weight/computePeriodChange';
import { computeWeightSeries } from '../weight/weightSeries';
import { computePace } from './computePace';

describe('computePace', () => {
  it.each([
    [6, undefined, 'week'],
    [70, expect.closeTo(-1), 'week'],
    [730, expect.closeTo(-0.096), 'week'],
    [731, expect.closeTo(-5), 'year'],
  ])('expresses a loss of 10 kg in %d days', (dayCount, expectedRate, expectedPeriod) => {
    const series = computeWeightSeries(buildWeighInSequence([90, 80], dayCount));

    const pace = computePace(computePeriodChange(series, buildViewport(-dayCount, 0), 'kg'));

    expect(pace).toEqual({ rate: expectedRate, period: expectedPeriod });
  });
});
