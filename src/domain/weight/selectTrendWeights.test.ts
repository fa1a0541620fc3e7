import { buildWeighInSequence } from '../../../test/builders';
import { selectTrendWeights } from './selectTrendWeights';
import { computeWeightSeries } from './weightSeries';

it.each([
  [90, [81, 80]],
  [91, [82, 81, 80]],
])('of three weigh-ins %i days apart, selects %j', (intervalDays, expectedWeightsKg) => {
  const series = computeWeightSeries(buildWeighInSequence([82, 81, 80], intervalDays));

  expect(selectTrendWeights(series).map(({ weightKg }) => weightKg)).toEqual(expectedWeightsKg);
});
