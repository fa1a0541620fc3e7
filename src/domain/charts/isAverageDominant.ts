import type { VisibleLine } from './chartLine';

const MIN_COVERAGE_RATIO = 0.5;

function countCoveredDays({ segments }: VisibleLine): number {
  return segments.reduce(
    (sum, segment) => sum + (segment.at(-1)?.day ?? 0) - (segment[0]?.day ?? 0),
    0,
  );
}

/**
 * Returns whether the average covers enough of the weigh-ins' days to be a chart's main line. Mostly
 * weekly weigh-ins have only fragments of an average.
 */
export function isAverageDominant(average: VisibleLine, weighIns: VisibleLine): boolean {
  return (
    average.segments.length > 0 &&
    countCoveredDays(average) >= countCoveredDays(weighIns) * MIN_COVERAGE_RATIO
  );
}
