import { formatEpochDay } from '../dates/calendar';
import type { DayRange } from '../dates/epochDay';
import { findDosePeriod } from '../doses/dosePeriods';
import type { Formatter } from '../format/createFormatter';
import { joinQuantityParts } from '../format/createWeightFormatter';
import { clampValue } from '../math';
import { getSevenDayAverage } from '../weight/weightSeries';
import type { LayerFlags } from './chartLayers';
import { findIndexRange, getVisibleLine } from './chartLine';
import { getMetricFormat, METRIC_LABELS } from './chartMetrics';
import type { ChartModel } from './chartModel';
import { computeMetricChange, type WeighInPoint } from './metricSeries';
import type { Viewport } from './viewport';

export interface ChartCaption {
  title: string;
  detail: string;
}

function formatValue(value: number, { metric }: ChartModel, formatter: Formatter): string {
  return joinQuantityParts(getMetricFormat(metric, formatter).getValueParts(value));
}

/**
 * Returns the whole days of `viewport` from the first weigh-in on, without the projected ones unless
 * it shows only those.
 */
function getDescribedRange(viewport: Viewport, { points, today }: ChartModel): DayRange {
  const firstDay = Math.ceil(viewport.startDay);
  const lastDay = Math.floor(viewport.endDay);
  const endDay = firstDay < today ? Math.min(lastDay, today) : lastDay;
  return { startDay: clampValue(points[0]?.day ?? firstDay, firstDay, endDay), endDay };
}

export function describeViewport(
  viewport: Viewport,
  model: ChartModel,
  formatter: Formatter,
): ChartCaption {
  const range = getDescribedRange(viewport, model);
  const title = formatter.formatDateRange(range);
  const [startIndex, endIndex] = findIndexRange(model.points, viewport);
  if (startIndex === endIndex) {
    const isProjected = range.startDay > model.today;
    return {
      title,
      detail: isProjected ? 'Projected at your current pace' : 'Nothing logged on these days',
    };
  }

  const countText = formatter.formatCount(endIndex - startIndex, 'weigh-in');
  const average =
    range.endDay === model.today ? getSevenDayAverage(model.series, model.today) : undefined;
  return {
    title,
    detail:
      average === undefined
        ? `${countText} · tap for details`
        : `${countText} · 7-day average ${formatValue(average, model, formatter)}`,
  };
}

export function describePoint(
  { day, value }: WeighInPoint,
  { model, layers }: { model: ChartModel; layers: LayerFlags },
  formatter: Formatter,
): ChartCaption {
  const average = getSevenDayAverage(model.series, day);
  const dosePeriod = layers.injections ? findDosePeriod(model.dosePeriods, day) : undefined;
  const [heartRate] = layers.heartRate
    ? getVisibleLine(model.heartRateLine, { startDay: day, endDay: day }).points
    : [];
  // With a heart rate, only the short forms fit on one line of a small phone.
  const [averagePrefix, dosePrefix] = heartRate ? ['Avg ', ''] : ['Average ', 'on '];
  const details = [
    average === undefined
      ? 'No 7-day average'
      : averagePrefix + formatValue(average, model, formatter),
    dosePeriod && dosePrefix + formatter.formatDose(dosePeriod.doseMg),
    heartRate && `${formatter.formatInteger(heartRate.value)}\u00A0bpm`,
  ];
  return {
    title: `${formatValue(value, model, formatter)} · ${formatEpochDay(day, 'ddd')}, ${formatter.formatDate(day)}`,
    detail: details.filter(Boolean).join(' · '),
  };
}

/** Returns the text that a screen reader speaks in place of the chart. */
export function summarizeChart(
  viewport: Viewport,
  model: ChartModel,
  formatter: Formatter,
): string {
  const { title, detail } = describeViewport(viewport, model, formatter);
  const summary = `${METRIC_LABELS[model.metric]} chart, ${title}. ${detail}.`;
  const change = computeMetricChange(model, viewport, formatter.unit);
  if (!change) {
    return summary;
  }
  const firstText = formatValue(change.firstValue, model, formatter);
  return `${summary} From ${firstText} to ${formatValue(change.lastValue, model, formatter)}.`;
}
