import type { DayRange } from '../dates/epochDay';
import { getDailyMeans, type WeightSeries } from '../weight/weightSeries';

/** Returns the first and the last daily mean in `range`, or fewer if it has fewer than two. */
export function listEndpointWeights(series: WeightSeries, range: DayRange): number[] {
  return getDailyMeans(series, range)
    .filter((_, index, dailyMeans) => index === 0 || index === dailyMeans.length - 1)
    .map(({ weightKg }) => weightKg);
}
