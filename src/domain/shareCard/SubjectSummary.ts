import type { DayRange } from '../dates/epochDay';
import type { Tag } from '../records/tag';
import type { PhotoReference } from '../records/weighIn';
import type { CardContent, CardStat } from './cardTypes';

/**
 * A subject before the privacy options apply. Its text is always shown, so it must hold no weight
 * and no goal, and at most one of a change, a percentage and a fraction of the goal.
 */
export interface SubjectSummary extends Pick<
  CardContent,
  'overline' | 'headline' | 'caption' | 'dateLabel'
> {
  range: DayRange;
  /** The weights at the start and the end of `range`, or its only weight. */
  exactWeightsKg: number[];
  photos: PhotoReference[];
  isAboutMedication?: boolean;
  stats?: CardStat[];
  tags?: Tag[];
}
