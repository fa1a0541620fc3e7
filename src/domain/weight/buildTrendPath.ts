import { computeMean } from '../math';
import { computeCentroid, type DailyWeight } from './weightSeries';

const MAX_POINT_COUNT = 14;
/** Keeps day-to-day noise in a steady weight from filling the whole height. */
const MIN_WEIGHT_SPAN_KG = 1.5;

interface Point {
  x: number;
  y: number;
}

export interface TrendCurve {
  control: Point;
  end: Point;
}

interface TrendPath {
  /** Quadratic curves. The line starts at the first control point. */
  curves: TrendCurve[];
  /** The curves as SVG path data. */
  pathData: string;
  endPoint: Point;
}

function averageIntoBuckets(weights: readonly DailyWeight[]): DailyWeight[] {
  const bucketCount = Math.min(weights.length, MAX_POINT_COUNT);
  const bucketSize = weights.length / bucketCount;
  return Array.from({ length: bucketCount }, (_, index) =>
    computeCentroid(
      weights.slice(Math.round(index * bucketSize), Math.round((index + 1) * bucketSize)),
    ),
  );
}

/** Returns a smoothed line through `weights` that fits the box, or undefined with fewer than two. */
export function buildTrendPath(
  weights: readonly DailyWeight[],
  { width, height, inset }: { width: number; height: number; inset: number },
): TrendPath | undefined {
  const buckets = averageIntoBuckets(weights);
  const first = buckets[0];
  const last = buckets.at(-1);
  if (!first || !last || first === last) {
    return undefined;
  }

  const weightsKg = buckets.map(({ weightKg }) => weightKg);
  const extremesKg = [Math.min(...weightsKg), Math.max(...weightsKg)] as const;
  const spanKg = Math.max(extremesKg[1] - extremesKg[0], MIN_WEIGHT_SPAN_KG);
  const toPoint = ({ day, weightKg }: DailyWeight): Point => ({
    x: inset + ((day - first.day) / (last.day - first.day)) * (width - 2 * inset),
    y: height / 2 - ((weightKg - computeMean(extremesKg)) / spanKg) * (height - 2 * inset),
  });

  // Each bucket is the control point of a quadratic curve that ends halfway to the next bucket.
  const curves = buckets.map((bucket, index) => ({
    control: toPoint(bucket),
    end: toPoint(computeCentroid(buckets.slice(index, index + 2))),
  }));
  const start = toPoint(first);
  const commands = curves.map(({ control, end }) => `Q${control.x},${control.y} ${end.x},${end.y}`);
  const pathData = `M${start.x},${start.y} ${commands.join(' ')}`;
  return { curves, pathData, endPoint: toPoint(last) };
}
