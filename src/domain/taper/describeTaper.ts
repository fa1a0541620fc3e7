import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { createOffGlp1Counter } from '../doses/doseSchedule';
import { formatDayCounter, formatInterval } from '../doses/doseText';
import type { Formatter } from '../format/createFormatter';
import { preventLineBreaks } from '../format/preventLineBreaks';
import type { TaperPlan, TaperStep } from '../records/taperPlan';
import type { CurrentTaper } from './taperStatus';

interface TaperDescription {
  /** `Planned` or `Step 2 of 3`. */
  statusLabel: string;
  headline: string;
  detail: string;
}

function describeStep(
  plan: TaperPlan,
  step: TaperStep,
  today: EpochDay,
  { formatDose, formatDate }: Formatter,
): TaperDescription {
  const stepIndex = plan.steps.indexOf(step);
  const endDay = toEpochDay(plan.steps[stepIndex + 1]?.startDate ?? plan.stopDate);
  const statusLabel = `Step ${stepIndex + 1} of ${plan.steps.length}`;
  const doseText = formatDose(step.doseMg);
  const intervalText = preventLineBreaks(formatInterval(step.intervalDays).toLowerCase());
  if (endDay === today) {
    return { statusLabel, headline: 'Your taper ends today', detail: `Last step: ${doseText}` };
  }
  return {
    statusLabel,
    headline: `${doseText} until ${formatDate(endDay)}`,
    detail: `Taper ${statusLabel.toLowerCase()}, ${intervalText}`,
  };
}

/** Returns the user-facing text for the state of `taper` on `today`. */
export function describeTaper(
  { plan, status, currentStep }: CurrentTaper,
  today: EpochDay,
  formatter: Formatter,
): TaperDescription {
  if (currentStep) {
    return describeStep(plan, currentStep, today, formatter);
  }
  const { formatCount, formatDate } = formatter;
  const startDay = toEpochDay(plan.steps[0].startDate);
  const stopDay = toEpochDay(plan.stopDate);
  switch (status) {
    case 'planned':
      return {
        statusLabel: 'Planned',
        headline: `Taper starts ${formatDate(startDay)}`,
        detail: `${formatCount(plan.steps.length, 'step')} until ${formatDate(stopDay)}`,
      };
    case 'cancelled':
      return {
        statusLabel: 'Cancelled',
        headline: 'Plans change',
        detail:
          'This plan no longer sets your schedule. Your shots and check-ins are all still here.',
      };
    case 'resumed':
      return {
        statusLabel: 'Shots resumed',
        headline: `Your story ${preventLineBreaks('goes on')}`,
        detail: `You logged a shot after ${formatDate(stopDay)}, so Home counts from your last shot again. Your plan and check-ins stay here.`,
      };
    default:
      return {
        statusLabel: 'Completed',
        headline: formatDayCounter(createOffGlp1Counter(stopDay, today), formatter),
        detail: `Since ${formatDate(stopDay)}`,
      };
  }
}
