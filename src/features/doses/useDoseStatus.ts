import { useProfile } from '../../database/useJournal';
import { useDoseHistory } from '../../database/useVisibleRecords';
import type { EpochDay } from '../../domain/dates/epochDay';
import { getDayCounter, getDoseSchedule } from '../../domain/doses/doseSchedule';
import { formatDayCounter, formatNextInjection } from '../../domain/doses/doseText';
import { preventLineBreaks } from '../../domain/format/preventLineBreaks';
import type { Injection } from '../../domain/records/injection';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';

export interface DoseStatus {
  isOffGlp1: boolean;
  /** Undefined for a completed taper without any injection. */
  lastInjection: Injection | undefined;
  counterText: string;
  counterStartDay: EpochDay;
  nextInjectionText: string | undefined;
  /** The day number divided by the interval. It exceeds 1 after the scheduled date. */
  intervalFraction: number;
}

/** Returns undefined without a day counter, which includes GLP-1 mode being off. */
export function useDoseStatus(): DoseStatus | undefined {
  const history = useDoseHistory();
  const today = useToday();
  const formatter = useFormatter();
  const schedule = getDoseSchedule(history, useProfile().doseIntervalDays, today);
  const counter = getDayCounter(history, today);
  const nextInjectionText = formatNextInjection(schedule.nextInjectionDay, today, formatter);
  return (
    counter && {
      isOffGlp1: counter.kind === 'offGlp1',
      lastInjection: history.injections.at(-1),
      counterText: formatDayCounter(counter, formatter),
      counterStartDay: counter.startDay,
      nextInjectionText: nextInjectionText && preventLineBreaks(nextInjectionText),
      intervalFraction: counter.dayNumber / schedule.intervalDays,
    }
  );
}
