import { computeComparison, type Comparison } from '../compare/computeComparison';
import { resolveSelection, type SelectedWeighIn } from '../compare/weighInSelection';
import { formatEpochDay } from '../dates/calendar';
import type { Formatter } from '../format/createFormatter';
import { deduplicatePhotos } from '../photos/photoLists';
import { computeRecap } from '../recap/computeRecap';
import { formatChapterCount } from '../recap/formatChapterCount';
import { getWeighInDay } from '../records/weighIn';
import { findStartWeighIn } from '../weight/goal';
import { computeWeightChange } from '../weight/units';
import type { CardSource, CardSubject } from './cardTypes';
import { listEndpointWeights } from './listEndpointWeights';
import type { SubjectSummary } from './SubjectSummary';
import { summarizeMilestone } from './summarizeMilestone';

/** A weigh-in from before the profile's start date counts from the journal's first weigh-in. */
function summarizeWeighIn(
  { weighIn, day, photo }: SelectedWeighIn,
  { weighIns, profile }: CardSource,
  formatter: Formatter,
): SubjectSummary {
  const start =
    [findStartWeighIn(weighIns, profile), weighIns[0]].find(
      (candidate) => candidate && getWeighInDay(candidate) <= day,
    ) ?? weighIn;
  const startDay = getWeighInDay(start);
  const commonFields = {
    overline: 'Weigh-in',
    dateLabel: formatter.formatDateWithYear(day),
    range: { startDay, endDay: day },
    photos: photo ? [photo] : [],
  };
  if (start === weighIn) {
    return {
      ...commonFields,
      headline: [{ value: 'Day 1' }],
      caption: 'Where my story begins',
      exactWeightsKg: [weighIn.weightKg],
    };
  }
  return {
    ...commonFields,
    headline: formatter.getWeightChangeParts(
      computeWeightChange(start.weightKg, weighIn.weightKg, formatter.unit),
    ),
    caption: `since I began in ${formatter.formatMonth(startDay)}`,
    exactWeightsKg: [start.weightKg, weighIn.weightKg],
  };
}

/** Body composition is left out, because lean mass and body fat together give the weight. */
function summarizeComparison(
  { before, after, changeKg, dayCount }: Comparison,
  formatter: Formatter,
): SubjectSummary {
  return {
    overline: 'Then and now',
    headline: formatter.getWeightChangeParts(changeKg),
    caption: dayCount === 0 ? 'on the same day' : `in ${formatter.formatCount(dayCount, 'day')}`,
    dateLabel: [...new Set([before.day, after.day])].map(formatter.formatDateWithYear).join(' to '),
    range: { startDay: before.day, endDay: after.day },
    exactWeightsKg: [before.weighIn.weightKg, after.weighIn.weightKg],
    photos: deduplicatePhotos([before, after].flatMap(({ photo }) => photo ?? [])),
  };
}

function summarizeYear(year: number, source: CardSource, formatter: Formatter): SubjectSummary {
  const recap = computeRecap(source, year);
  const { bestMonth, change, chapterCount, range } = recap;
  const bestMonthStats = bestMonth
    ? [{ label: 'Best month', value: formatEpochDay(bestMonth.startDay, 'MMMM') }]
    : [];
  return {
    overline: 'Year in review',
    headline: change ? formatter.getWeightChangeParts(change.changeKg) : [{ value: String(year) }],
    caption:
      change && chapterCount > 0
        ? `My ${year}, in ${formatChapterCount(chapterCount)}`
        : 'A part of my story',
    dateLabel: String(year),
    range,
    exactWeightsKg: listEndpointWeights(source.series, range),
    photos: recap.featuredPhotos,
    stats: [
      ...bestMonthStats,
      { label: 'Weigh-ins', value: formatter.formatInteger(recap.weighInCount) },
    ],
    tags: recap.topTags.map(({ tag }) => tag),
  };
}

/** Returns undefined when the records that `subject` refers to no longer exist. */
export function summarizeSubject(
  subject: CardSubject,
  source: CardSource,
  formatter: Formatter,
): SubjectSummary | undefined {
  switch (subject.kind) {
    case 'milestone': {
      const milestone = source.milestones.find(({ id }) => id === subject.milestoneId);
      return milestone && summarizeMilestone(milestone, source, formatter);
    }
    case 'weighIn': {
      const selected = resolveSelection(source.weighIns, subject.selection);
      return selected && summarizeWeighIn(selected, source, formatter);
    }
    case 'comparison': {
      const comparison = computeComparison(source.weighIns, subject.selections, formatter.unit);
      return comparison && summarizeComparison(comparison, formatter);
    }
    case 'year':
      return summarizeYear(subject.year, source, formatter);
  }
}
