import { hasWeighInInRange } from '../chapters/automaticChapters';
import { getMonthRange, getYearRange } from '../dates/calendar';
import type { DayRange, EpochDay } from '../dates/epochDay';
import { EPSILON } from '../math';
import { deduplicatePhotos } from '../photos/photoLists';
import { getChapterRange } from '../records/chapter';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import type { Profile } from '../records/profile';
import type { Tag } from '../records/tag';
import { getWeighInDay, type PhotoReference, type WeighIn } from '../records/weighIn';
import { sliceByDayRange } from '../sortedArrays';
import { rankTagsByUsage } from '../tags/tagRules';
import { computePeriodChange, type PeriodChange } from '../weight/computePeriodChange';
import { findStartWeighIn, getGoalDirection, type GoalDirection } from '../weight/goal';
import { getDailyMeans, type DailyWeight, type WeightSeries } from '../weight/weightSeries';

const TOP_TAG_COUNT = 3;
const MAX_STEADY_CHANGE_KG = 1;
const MAX_STEADY_KG_PER_WEEK = 0.125;

export interface RecapSource extends Pick<
  Journal,
  'weighIns' | 'chapters' | 'injections' | 'tags'
> {
  profile: Profile;
  series: WeightSeries;
}

export interface MonthChange {
  startDay: EpochDay;
  /** Undefined with fewer than two days of data. */
  changeKg: number | undefined;
}

export interface BestMonth extends MonthChange {
  changeKg: number;
}

export type YearTrend = 'towardGoal' | 'steady' | 'awayFromGoal';

export interface YearChange extends PeriodChange {
  trend: YearTrend;
}

export interface TagUsage {
  tag: Tag;
  weighInCount: number;
}

export interface Recap {
  year: number;
  range: DayRange;
  dailyMeans: DailyWeight[];
  /** Undefined with fewer than two days of data. */
  change: YearChange | undefined;
  /** January to December. */
  months: MonthChange[];
  /** Undefined when no month moved toward the goal. */
  bestMonth: BestMonth | undefined;
  weighInCount: number;
  chapterCount: number;
  photoCount: number;
  /** One element per injection. */
  injectionDays: EpochDay[];
  /** Most used first. */
  topTags: TagUsage[];
  /** Up to three: from the start, the middle and the end of the year. */
  featuredPhotos: PhotoReference[];
}

function listMonthChanges({ series, profile }: RecapSource, yearRange: DayRange): MonthChange[] {
  const months: MonthChange[] = [];
  let range = getMonthRange(yearRange.startDay);
  while (range.endDay <= yearRange.endDay) {
    const changeKg = computePeriodChange(series, range, profile.unit)?.changeKg;
    months.push({ startDay: range.startDay, changeKg });
    range = getMonthRange(range.endDay + 1);
  }
  return months;
}

function findBestMonth(
  months: readonly MonthChange[],
  direction: GoalDirection,
): BestMonth | undefined {
  return months
    .flatMap(({ startDay, changeKg }) => (changeKg === undefined ? [] : { startDay, changeKg }))
    .filter(({ changeKg }) => changeKg * direction > 0)
    .sort((first, second) => (second.changeKg - first.changeKg) * direction)[0];
}

/** The rate counts too, because a year may hold only a few weeks of weigh-ins. */
function classifyChange(
  { changeKg, kgPerWeek = changeKg }: PeriodChange,
  direction: GoalDirection,
): YearTrend {
  if (kgPerWeek * direction > MAX_STEADY_KG_PER_WEEK) {
    return 'towardGoal';
  }
  if (Math.abs(changeKg) <= MAX_STEADY_CHANGE_KG + EPSILON) {
    return 'steady';
  }
  return changeKg * direction > 0 ? 'towardGoal' : 'awayFromGoal';
}

function listTopTags(tags: readonly Tag[], weighIns: readonly WeighIn[]): TagUsage[] {
  return rankTagsByUsage(tags, weighIns)
    .slice(0, TOP_TAG_COUNT)
    .map((tag) => ({
      tag,
      weighInCount: weighIns.filter(({ tagIds }) => tagIds.includes(tag.id)).length,
    }));
}

function selectFeaturedPhotos(weighIns: readonly WeighIn[]): PhotoReference[] {
  const photos = weighIns.flatMap((weighIn) => weighIn.photos[0] ?? []);
  const indexes = [0, Math.floor(photos.length / 2), photos.length - 1];
  return deduplicatePhotos(indexes.flatMap((index) => photos[index] ?? []));
}

export function computeRecap(source: RecapSource, year: number): Recap {
  const { profile, series } = source;
  const range = getYearRange(year);
  const weighIns = sliceByDayRange(source.weighIns, range, getWeighInDay);
  const startKg = findStartWeighIn(source.weighIns, profile)?.weightKg;
  const direction = getGoalDirection(startKg, profile.goalKg);
  const change = computePeriodChange(series, range, profile.unit);
  const months = listMonthChanges(source, range);

  return {
    year,
    range,
    dailyMeans: getDailyMeans(series, range),
    change: change && { ...change, trend: classifyChange(change, direction) },
    months,
    bestMonth: findBestMonth(months, direction),
    weighInCount: weighIns.length,
    chapterCount: source.chapters.filter((chapter) =>
      hasWeighInInRange(weighIns, getChapterRange(chapter)),
    ).length,
    photoCount: weighIns.reduce((count, { photos }) => count + photos.length, 0),
    injectionDays: sliceByDayRange(source.injections, range, getInjectionDay).map(getInjectionDay),
    topTags: listTopTags(source.tags, weighIns),
    featuredPhotos: selectFeaturedPhotos(weighIns),
  };
}
