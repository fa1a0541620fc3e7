import type { EpochDay } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import { getInjectionDay } from '../records/injection';
import type { Tag } from '../records/tag';
import { sliceByDayRange } from '../sortedArrays';
import { BUILT_IN_TAGS } from '../tags/builtInTags';
import { findTagByLabel } from '../tags/tagRules';
import { getDailyMeans, type DailyWeight } from '../weight/weightSeries';
import type { CardContent, CardOptions, CardSource, CardTheme } from './cardTypes';
import type { SubjectSummary } from './SubjectSummary';

export const DEFAULT_CARD_OPTIONS: CardOptions = {
  theme: 'wellness',
  hasExactWeight: false,
  hasPhoto: false,
  hasBranding: true,
};

/** A label that the user wrote can name a weight or a drug, so only built-in labels are shown. */
function isTagShareable(tag: Tag, theme: CardTheme): boolean {
  const hasBuiltInLabel = findTagByLabel(BUILT_IN_TAGS, tag) !== undefined;
  return hasBuiltInLabel && (tag.category !== 'glp1' || theme === 'glp1');
}

/** Maps each day to 0 at the start of the trend line and 1 at its end, and omits the others. */
function computePositions(days: readonly EpochDay[], weights: readonly DailyWeight[]): number[] {
  const first = weights[0];
  const last = weights.at(-1);
  if (!first || !last || first === last) {
    return [];
  }
  return days
    .map((day) => (day - first.day) / (last.day - first.day))
    .filter((position) => position >= 0 && position <= 1);
}

/** Applies the privacy options. A subject about medication overrides `options.theme`. */
export function buildCardContent(
  summary: SubjectSummary,
  options: CardOptions,
  source: CardSource,
  formatter: Formatter,
): CardContent {
  const { overline, headline, caption, dateLabel, range, stats = [], tags = [] } = summary;
  const theme = summary.isAboutMedication ? 'glp1' : options.theme;
  const weights = getDailyMeans(source.series, range);
  const exactWeightsKg = options.hasExactWeight ? summary.exactWeightsKg : [];
  const injections =
    theme === 'glp1' ? sliceByDayRange(source.injections, range, getInjectionDay) : [];
  const hasInjectionLabel = injections.length > 0 && !summary.isAboutMedication;

  return {
    theme,
    overline,
    headline,
    caption,
    dateLabel,
    exactWeightLabel: exactWeightsKg.map(formatter.formatWeight).join(' to ') || undefined,
    injectionLabel: hasInjectionLabel
      ? formatter.formatCount(injections.length, 'shot')
      : undefined,
    stats,
    tagLabels: tags.filter((tag) => isTagShareable(tag, theme)).map(({ label }) => label),
    brandLabel: options.hasBranding ? 'Weight Journal' : undefined,
    weights,
    injectionPositions: computePositions(injections.map(getInjectionDay), weights),
    photos: summary.photos.filter((photo) => options.hasPhoto && !source.isPhotoMissing(photo)),
  };
}
