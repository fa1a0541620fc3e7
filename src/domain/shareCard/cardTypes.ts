import type { SelectionPair } from '../compare/computeComparison';
import type { WeighInSelection } from '../compare/weighInSelection';
import type { QuantityPart } from '../format/createWeightFormatter';
import type { Milestone } from '../milestones/milestone';
import type { RecapSource } from '../recap/computeRecap';
import type { PhotoReference } from '../records/weighIn';
import type { DailyWeight } from '../weight/weightSeries';

export type CardSubject =
  | { kind: 'milestone'; milestoneId: string }
  | { kind: 'weighIn'; selection: WeighInSelection }
  | { kind: 'comparison'; selections: SelectionPair }
  | { kind: 'year'; year: number };

export type CardTheme = 'wellness' | 'journal' | 'glp1';

export interface CardOptions {
  theme: CardTheme;
  hasExactWeight: boolean;
  hasPhoto: boolean;
  hasBranding: boolean;
}

export interface CardSource extends RecapSource {
  milestones: readonly Milestone[];
  isPhotoMissing: (photo: PhotoReference) => boolean;
}

export interface CardStat {
  label: string;
  value: string;
}

/** Everything that a card shows. A card's component adds no text of its own. */
export interface CardContent {
  theme: CardTheme;
  overline: string;
  headline: QuantityPart[];
  caption: string;
  exactWeightLabel: string | undefined;
  injectionLabel: string | undefined;
  stats: CardStat[];
  tagLabels: string[];
  dateLabel: string;
  brandLabel: string | undefined;
  /** Drawn without axes. */
  weights: DailyWeight[];
  /** Each injection's position in the period, from 0 to 1. */
  injectionPositions: number[];
  photos: PhotoReference[];
}
