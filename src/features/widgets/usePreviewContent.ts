import { useDoseHistory } from '../../database/useVisibleRecords';
import { getDayCounter, type DayCounter } from '../../domain/doses/doseSchedule';
import type { WidgetContent, WidgetCounter } from '../../domain/widgets/WidgetSnapshot';
import { useToday } from '../../services/useToday';
import { useWidgetSnapshot } from './useWidgetSnapshot';

/** Equals the text that is built into the native widgets. */
export const EMPTY_WEIGHT_TEXT = 'Log your first weigh‑in';

export type PreviewCounter = WidgetCounter & DayCounter;

export interface PreviewContent extends Pick<WidgetContent, 'weight' | 'emptyCounterText'> {
  counter?: PreviewCounter;
}

/** Returns the snapshot's content for today, with the day number that the widgets compute. */
export function usePreviewContent(): PreviewContent {
  const [content] = useWidgetSnapshot().timeline;
  const dayCounter = getDayCounter(useDoseHistory(), useToday());
  return {
    ...content,
    counter: content?.counter && dayCounter && { ...content.counter, ...dayCounter },
  };
}
