import type { EpochDay } from '../dates/epochDay';
import { getDayCounter } from '../doses/doseSchedule';
import { createFormatter } from '../format/createFormatter';
import type { WeightFormatter } from '../format/createWeightFormatter';
import type { Region } from '../format/region';
import type { Journal } from '../records/journal';
import type { Profile } from '../records/profile';
import { getWeighInDay } from '../records/weighIn';
import { buildTrendPath } from '../weight/buildTrendPath';
import { isChangeTowardGoal } from '../weight/isChangeTowardGoal';
import { computeRecentWeeklyTrend, type RecentWeeklyTrend } from '../weight/weeklyTrend';
import { getDailyMeans, type DailyWeight, type WeightSeries } from '../weight/weightSeries';
import type { WidgetContent, WidgetWeight } from './WidgetSnapshot';

const TREND_DAY_COUNT = 90;
const UNIT_SQUARE = { width: 1, height: 1, inset: 0 };
const COUNTER_LABELS = { sinceLastShot: 'since last shot', offGlp1: 'off GLP-1' };

export interface WidgetSource {
  journal: Journal;
  series: WeightSeries;
  region: Region;
}

type WeightText = Pick<WidgetWeight, 'headline' | 'detail'>;

/** Returns the daily means that the trend line covers. They end at the latest weigh-in. */
export function getWidgetTrendWeights(series: WeightSeries): DailyWeight[] {
  const endDay = series.dailyMeans.at(-1)?.day;
  return endDay === undefined
    ? []
    : getDailyMeans(series, { startDay: endDay - TREND_DAY_COUNT, endDay });
}

function formatWeekName(trend: RecentWeeklyTrend): string {
  return trend.isCurrentWeek ? 'this week' : 'last week';
}

function formatVisibleWeight(
  weightKg: number,
  trend: RecentWeeklyTrend | undefined,
  formatter: WeightFormatter,
): WeightText {
  return {
    headline: formatter.getWeightParts(weightKg),
    detail: trend
      ? `${formatter.formatWeightChange(trend.changeKg)} ${formatWeekName(trend)}`
      : 'Tap to weigh in',
  };
}

function formatHiddenWeight(
  trend: RecentWeeklyTrend | undefined,
  formatter: WeightFormatter,
): WeightText {
  return trend
    ? { headline: formatter.getWeightChangeParts(trend.changeKg), detail: formatWeekName(trend) }
    : { headline: [{ value: 'Logged' }], detail: 'Weight hidden' };
}

function buildWidgetWeight(
  { journal: { weighIns }, series, region }: WidgetSource,
  profile: Profile,
  day: EpochDay,
): WidgetWeight | undefined {
  const latestWeighIn = weighIns.at(-1);
  if (!latestWeighIn) {
    return undefined;
  }
  const latestDay = getWeighInDay(latestWeighIn);
  const formatter = createFormatter(region, profile.unit, day);
  const trend = computeRecentWeeklyTrend(series, day, region.firstWeekday);
  return {
    // After westward travel, the weigh-in's local date can be later than `day`.
    caption: formatter.formatRelativeDate(Math.min(latestDay, day)),
    ...(profile.hideWeightInWidgets
      ? formatHiddenWeight(trend, formatter)
      : formatVisibleWeight(latestWeighIn.weightKg, trend, formatter)),
    isDetailHighlighted:
      trend !== undefined && isChangeTowardGoal(trend.changeKg, profile, weighIns),
    trendCurves: buildTrendPath(getWidgetTrendWeights(series), UNIT_SQUARE)?.curves ?? [],
  };
}

/** Returns what the widgets show on `day`, provided that the journal does not change until then. */
export function buildWidgetContent(
  source: WidgetSource,
  profile: Profile,
  day: EpochDay,
): WidgetContent {
  const content = { startDay: day, weight: buildWidgetWeight(source, profile, day) };
  if (!profile.glp1Mode) {
    return content;
  }
  const counter = getDayCounter(source.journal, day);
  if (!counter) {
    return { ...content, emptyCounterText: 'Log your first shot' };
  }
  const { kind, startDay } = counter;
  return { ...content, counter: { kind, startDay, label: COUNTER_LABELS[kind] } };
}
