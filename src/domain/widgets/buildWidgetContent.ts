import type { EpochDay } from '../dates/epochDay';
import { getDayCounter } from '../doses/doseSchedule';
import { DAY_COUNTER_LABELS } from '../doses/doseText';
import { createFormatter } from '../format/createFormatter';
import type { Region } from '../format/region';
import type { Journal } from '../records/journal';
import type { Profile } from '../records/profile';
import { getWeighInDay } from '../records/weighIn';
import { buildTrendPath } from '../weight/buildTrendPath';
import { isChangeTowardGoal } from '../weight/isChangeTowardGoal';
import { computeRecentWeeklyTrend } from '../weight/weeklyTrend';
import { getDailyMeans, type DailyWeight, type WeightSeries } from '../weight/weightSeries';
import type { WidgetContent, WidgetWeight } from './WidgetSnapshot';

const TREND_DAY_COUNT = 90;
const UNIT_SQUARE = { width: 1, height: 1, inset: 0 };

export interface WidgetSource {
  journal: Journal;
  series: WeightSeries;
  region: Region;
}

/** Returns the daily means that the trend line covers. They end at the latest weigh-in. */
export function getWidgetTrendWeights(series: WeightSeries): DailyWeight[] {
  const endDay = series.dailyMeans.at(-1)?.day;
  return endDay === undefined
    ? []
    : getDailyMeans(series, { startDay: endDay - TREND_DAY_COUNT, endDay });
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
  const formatter = createFormatter(region, profile.unit, day);
  const trend = computeRecentWeeklyTrend(series, day, region.firstWeekday);
  // After westward travel, the weigh-in's local date can be later than `day`.
  const weighInDay = Math.min(getWeighInDay(latestWeighIn), day);
  const base = {
    caption: formatter.formatRelativeDate(weighInDay),
    isDetailHighlighted: false,
    trendCurves: buildTrendPath(getWidgetTrendWeights(series), UNIT_SQUARE)?.curves ?? [],
  };

  if (profile.hideWeightInWidgets) {
    const detail = 'Weight hidden';
    if (!trend) {
      return { ...base, headline: [{ value: 'Logged' }], detail };
    }
    const caption = trend.isCurrentWeek ? 'This week' : 'Last week';
    return { ...base, caption, headline: formatter.getWeightChangeParts(trend.changeKg), detail };
  }

  const headline = formatter.getWeightParts(latestWeighIn.weightKg);
  if (!trend) {
    return {
      ...base,
      headline,
      detail: weighInDay === day ? 'Latest weigh-in' : 'Tap to weigh in',
    };
  }
  const weekName = trend.isCurrentWeek ? 'this week' : 'last week';
  return {
    ...base,
    headline,
    detail: `${formatter.formatWeightChange(trend.changeKg)} ${weekName}`,
    isDetailHighlighted: isChangeTowardGoal(trend.changeKg, profile, weighIns),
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
  return { ...content, counter: { kind, startDay, label: DAY_COUNTER_LABELS[kind] } };
}
