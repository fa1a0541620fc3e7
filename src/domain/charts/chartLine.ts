import { isDayInRange, type DayRange } from '../dates/epochDay';
import { findLowerBound } from '../sortedArrays';

/** Draws three months of daily points without downsampling, and ten years in 64-day buckets. */
const DEFAULT_MAX_POINT_COUNT = 120;
/** A bucket keeps two points, so a shorter one removes nothing from one point a day. */
const MIN_DAILY_BUCKET_DAYS = 4;

export interface ChartPoint {
  day: number;
  value: number;
}

/** Points that are drawn as one unbroken line, oldest first. */
export type LineSegment = readonly ChartPoint[];

interface LinePoint extends ChartPoint {
  /** The longest distance between two source points since the previous point of the same level. */
  gapDays: number;
}

interface DetailLevel {
  /** 0 for the source points. */
  bucketDays: number;
  points: readonly LinePoint[];
}

export interface ChartLine {
  /** The line breaks between two source points that are further apart. */
  maxGapDays: number;
  /** Bounds the points in one frame, and so the cost of a gesture step. */
  maxPointCount: number;
  /** Finest first. Each has too many points to be drawn whole. */
  detailLevels: readonly DetailLevel[];
  /** Has at most `maxPointCount` points. */
  overviewLevel: DetailLevel;
}

export interface VisibleLine {
  points: ChartPoint[];
  segments: LineSegment[];
}

/** Keeps the first and last point, and the lowest and highest of each bucket. */
function downsamplePoints(points: readonly LinePoint[], bucketDays: number): LinePoint[] {
  const extremesByBucket = new Map<number, { lowest: LinePoint; highest: LinePoint }>();
  for (const point of points) {
    const bucketIndex = Math.floor(point.day / bucketDays);
    const extremes = extremesByBucket.get(bucketIndex);
    if (!extremes) {
      extremesByBucket.set(bucketIndex, { lowest: point, highest: point });
    } else if (point.value < extremes.lowest.value) {
      extremes.lowest = point;
    } else if (point.value > extremes.highest.value) {
      extremes.highest = point;
    }
  }

  const retainedPoints: LinePoint[] = [];
  let gapDays = 0;
  points.forEach((point, index) => {
    gapDays = Math.max(gapDays, point.gapDays);
    const extremes = extremesByBucket.get(Math.floor(point.day / bucketDays));
    const isEndPoint = index === 0 || index === points.length - 1;
    if (isEndPoint || point === extremes?.lowest || point === extremes?.highest) {
      retainedPoints.push({ day: point.day, value: point.value, gapDays });
      gapDays = 0;
    }
  });
  return retainedPoints;
}

/** Precomputes every level of detail. `sourcePoints` is oldest first. */
export function buildChartLine(
  sourcePoints: readonly ChartPoint[],
  maxGapDays: number,
  maxPointCount = DEFAULT_MAX_POINT_COUNT,
): ChartLine {
  const detailLevels: DetailLevel[] = [];
  let level: DetailLevel = {
    bucketDays: 0,
    points: sourcePoints.map(({ day, value }, index) => ({
      day,
      value,
      gapDays: day - (sourcePoints[index - 1]?.day ?? day),
    })),
  };
  const hasSameDayPoints = level.points.some(({ gapDays }, index) => index > 0 && gapDays === 0);
  const minBucketDays = hasSameDayPoints ? 1 : MIN_DAILY_BUCKET_DAYS;
  while (level.points.length > maxPointCount) {
    detailLevels.push(level);
    const bucketDays = Math.max(level.bucketDays * 2, minBucketDays);
    level = { bucketDays, points: downsamplePoints(level.points, bucketDays) };
  }
  return { maxGapDays, maxPointCount, detailLevels, overviewLevel: level };
}

/** Returns the index of the first point in `range`, and the index after the last. */
export function findIndexRange(points: readonly ChartPoint[], range: DayRange): [number, number] {
  return [
    findLowerBound(points, ({ day }) => day >= range.startDay),
    findLowerBound(points, ({ day }) => day > range.endDay),
  ];
}

function findCrossingPoint(segment: LineSegment, day: number): ChartPoint | undefined {
  const nextIndex = findLowerBound(segment, (point) => point.day >= day);
  const previous = segment[nextIndex - 1];
  const next = segment[nextIndex];
  if (!previous || !next || next.day === day) {
    return undefined;
  }
  const fraction = (day - previous.day) / (next.day - previous.day);
  return { day, value: previous.value + fraction * (next.value - previous.value) };
}

/** Returns the part of `segment` in `range`, with an interpolated point at each edge it crosses. */
export function clipSegment(segment: LineSegment, range: DayRange): LineSegment {
  return [
    findCrossingPoint(segment, range.startDay),
    ...segment.slice(...findIndexRange(segment, range)),
    findCrossingPoint(segment, range.endDay),
  ].filter((point) => point !== undefined);
}

/** Joins each segment to the previous one when they are at most `maxGapDays` apart. */
export function joinSegments(segments: readonly LineSegment[], maxGapDays: number): LineSegment[] {
  const joinedSegments: ChartPoint[][] = [];
  for (const segment of segments) {
    const previousSegment = joinedSegments.at(-1) ?? [];
    const previousPoint = previousSegment.at(-1);
    const [nextPoint] = segment;
    if (previousPoint && nextPoint && nextPoint.day - previousPoint.day <= maxGapDays) {
      previousSegment.push(...segment);
    } else {
      joinedSegments.push([...segment]);
    }
  }
  return joinedSegments;
}

function splitAtGaps(points: readonly LinePoint[], maxGapDays: number): LineSegment[] {
  const segments: ChartPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && point.gapDays <= maxGapDays) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

/** Returns `range` at the finest level of detail that has at most `maxPointCount` points in it. */
export function getVisibleLine(line: ChartLine, range: DayRange): VisibleLine {
  const { points, bucketDays } =
    line.detailLevels.find((level) => {
      const [startIndex, endIndex] = findIndexRange(level.points, range);
      return endIndex - startIndex <= line.maxPointCount;
    }) ?? line.overviewLevel;
  const [startIndex, endIndex] = findIndexRange(points, range);
  const pointsWithNeighbors = points.slice(Math.max(startIndex - 1, 0), endIndex + 1);

  return {
    points: pointsWithNeighbors.filter(({ day }) => isDayInRange(day, range)),
    // A gap within one bucket is narrower than the distance between the remaining points.
    segments: splitAtGaps(pointsWithNeighbors, Math.max(line.maxGapDays, bucketDays))
      .map((segment) => clipSegment(segment, range))
      .filter((segment) => segment.length > 0),
  };
}
