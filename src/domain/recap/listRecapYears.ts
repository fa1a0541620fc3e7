import { getYear, getYearRange } from '../dates/calendar';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { findLowerBound } from '../sortedArrays';

interface RecapYear {
  year: number;
  weighInCount: number;
}

/** Returns each calendar year with a weigh-in, newest first. `weighIns` is oldest first. */
export function listRecapYears(weighIns: readonly WeighIn[]): RecapYear[] {
  const years: RecapYear[] = [];
  let startIndex = 0;
  for (let first = weighIns[0]; first; first = weighIns[startIndex]) {
    const year = getYear(getWeighInDay(first));
    const { endDay } = getYearRange(year);
    const endIndex = findLowerBound(weighIns, (weighIn) => getWeighInDay(weighIn) > endDay);
    years.unshift({ year, weighInCount: endIndex - startIndex });
    startIndex = endIndex;
  }
  return years;
}
