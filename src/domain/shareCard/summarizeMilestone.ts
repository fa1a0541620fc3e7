import { DAYS_PER_WEEK } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import { formatMilestoneAmount, type Milestone } from '../milestones/milestone';
import { getWeighInDay } from '../records/weighIn';
import { sliceByDayRange } from '../sortedArrays';
import type { CardSource } from './cardTypes';
import { listEndpointWeights } from './listEndpointWeights';
import type { SubjectSummary } from './SubjectSummary';

function formatMilestoneText(
  milestone: Milestone,
  formatter: Formatter,
): Pick<SubjectSummary, 'headline' | 'caption'> {
  const dayCount = milestone.range.endDay - milestone.range.startDay;
  const duration = formatter.formatCount(Math.max(dayCount, 1), 'day');
  switch (milestone.kind) {
    case 'change': {
      const sign = milestone.direction === 1 ? '+' : '−';
      const value = sign + formatMilestoneAmount(milestone.amount, formatter);
      return {
        headline: [{ value, unit: formatter.unit }],
        caption: dayCount > 1 ? `${duration}, one at a time` : 'One day at a time',
      };
    }
    case 'percent': {
      const percent = milestone.percent * milestone.direction;
      return {
        headline: [{ value: `${formatter.formatSignedDecimal(percent, 0)}%` }],
        caption: `from where I began, in ${duration}`,
      };
    }
    case 'halfway':
      return { headline: [{ value: 'Halfway' }], caption: `to my goal, in ${duration}` };
    case 'goal':
      return { headline: [{ value: 'I did it' }], caption: `Goal reached in ${duration}` };
    case 'injectionCount':
      return {
        headline: [{ value: `Shot ${milestone.count}` }],
        caption: milestone.count === 1 ? 'A new chapter begins' : 'Still showing up for myself',
      };
    case 'daysOffGlp1':
      return {
        headline: [{ value: `Day ${milestone.count}` }],
        caption: 'off GLP-1, one day at a time',
      };
  }
}

export function summarizeMilestone(
  milestone: Milestone,
  { weighIns, series }: CardSource,
  formatter: Formatter,
): SubjectSummary {
  const { range } = milestone;
  const photoRange = { startDay: range.endDay - DAYS_PER_WEEK, endDay: range.endDay };
  return {
    ...formatMilestoneText(milestone, formatter),
    overline: 'Milestone',
    dateLabel: formatter.formatMonth(range.endDay),
    range,
    exactWeightsKg:
      milestone.category === 'weight'
        ? [milestone.startKg, milestone.reachedKg]
        : listEndpointWeights(series, range),
    photos: sliceByDayRange(weighIns, photoRange, getWeighInDay)
      .flatMap(({ photos }) => photos[0] ?? [])
      .slice(-1),
    isAboutMedication: milestone.category === 'medication',
  };
}
