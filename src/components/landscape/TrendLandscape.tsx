import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { buildTrendPath } from '../../domain/weight/buildTrendPath';
import type { DailyWeight } from '../../domain/weight/weightSeries';
import { buildDotsPath } from '../buildDotsPath';
import { Gradient } from '../Gradient';
import type { LandscapePalette } from './landscapePalettes';

/** In points. It prevents a seam where the scene ends between two pixels. */
const GROUND_OVERLAP = 2;

// Coordinates are in a view box of 100 by 100.
const FAR_RIDGE = 'M0,46 C10,43 20,35 33,36 S56,46 70,46 S90,41 100,42';
const MIDDLE_RIDGE = 'M0,50 C12,46 24,48 38,53 S62,58 76,53 S94,49 100,50';
const NEAR_RIDGE = 'M0,85 C14,81 28,83 44,87 S78,93 100,86';
const REAR_HILL_BOTTOM = 95;
const TREND_TOP = 56;
const TREND_BOX = { width: 100, height: 21, inset: 0 };
const RIDGE_WITHOUT_TREND = 'M0,14 C18,14 30,5 50,6 S82,16 100,12';
const HORIZON_Y = 50;
const SUN_Y = 39;
const SUN_DISCS = [
  { radius: 21, opacity: 0.12 },
  { radius: 15, opacity: 0.22 },
  { radius: 9.5, opacity: 1 },
];
const STARS_PATH = buildDotsPath(
  [9, 24, 4, 17, 28, 7, 14, 2, 11, 22].map((y, index) => ({ x: 5 + index * 10, y })),
  0.28,
);
const TREES_PATH = [
  buildTreePath(7, 85, 15),
  buildTreePath(14, 84, 10),
  buildTreePath(93, 89.5, 9),
].join(' ');

/** Returns three stacked triangles that stand on (`x`, `baseY`). */
function buildTreePath(x: number, baseY: number, height: number): string {
  return [0, 1, 2]
    .map((tierIndex) => {
      const halfWidth = height * (0.27 - 0.055 * tierIndex);
      const bottomY = baseY - height * 0.27 * tierIndex;
      return `M${x - halfWidth},${bottomY} H${x + halfWidth} L${x},${bottomY - height * 0.48} Z`;
    })
    .join(' ');
}

interface HillProps {
  ridge: string;
  color: string;
  bottomY?: number;
}

function Hill({ ridge, color, bottomY = REAR_HILL_BOTTOM }: HillProps): ReactNode {
  return <Path d={`${ridge} V${bottomY} H0 Z`} fill={color} />;
}

interface TrendLandscapeProps {
  weights: readonly DailyWeight[];
  palette: LandscapePalette;
  /** Extends the ground downward, as a background for text. */
  groundHeight?: number;
  /** Scales the height of the hills, from 0 to 1. */
  hillScale?: number;
  /** Pass false to omit the sun, the trees and the trend where content would partly cover them. */
  hasDetails?: boolean;
}

/** The gradient eases in, so a flat area of the top color joins it without a visible edge. */
function Sky({ colors: [top, middle, horizon] }: { colors: LandscapePalette['sky'] }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: top }]}>
      <Gradient
        stops={[
          { offset: 0, color: middle, opacity: 0 },
          { offset: 0.1, color: middle, opacity: 0.07 },
          { offset: 0.24, color: middle, opacity: 0.28 },
          { offset: 0.6, color: middle },
          { offset: 1, color: horizon },
        ]}
      />
    </View>
  );
}

function Sun({ x, y, color }: { x: number; y: number; color: string }): ReactNode {
  return SUN_DISCS.map(({ radius, opacity }) => (
    <Circle key={radius} cx={x} cy={y} r={radius} fill={color} fillOpacity={opacity} />
  ));
}

function TrendHill({
  weights,
  palette,
}: Pick<TrendLandscapeProps, 'weights' | 'palette'>): ReactNode {
  const trendRidge = buildTrendPath(weights, TREND_BOX)?.pathData;
  return (
    <G transform={`translate(0 ${TREND_TOP})`}>
      <Hill
        ridge={trendRidge ?? RIDGE_WITHOUT_TREND}
        color={palette.hills[2]}
        bottomY={REAR_HILL_BOTTOM - TREND_TOP}
      />
      {trendRidge !== undefined && (
        <Path
          d={trendRidge}
          fill="none"
          stroke={palette.sun}
          strokeWidth={0.7}
          strokeLinecap="square"
        />
      )}
    </G>
  );
}

/** Fills its parent with a landscape in which the outlined ridge is the trend of `weights`. */
export function TrendLandscape({
  weights,
  palette,
  groundHeight = 0,
  hillScale = 1,
  hasDetails = true,
}: TrendLandscapeProps): ReactNode {
  const { sky, sun, sunX, hills, ground, hasStars } = palette;
  const hillOffsetY = 100 * (1 - hillScale);
  return (
    <View aria-hidden style={styles.frame}>
      <View
        style={[styles.ground, { height: groundHeight + GROUND_OVERLAP, backgroundColor: ground }]}
      />
      <View style={[styles.aboveGround, { marginBottom: groundHeight }]}>
        {/* The margin is relative to the width, so the sky ends just behind the far ridge. */}
        <View style={[styles.sky, { marginBottom: `${(100 - HORIZON_Y) * hillScale}%` }]}>
          <Sky colors={sky} />
        </View>
        <View style={styles.scene}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            {hasStars && <Path d={STARS_PATH} fill={sun} fillOpacity={0.7} />}
            {hasDetails && <Sun x={sunX} y={hillOffsetY + SUN_Y * hillScale} color={sun} />}
            <G transform={`translate(0 ${hillOffsetY}) scale(1 ${hillScale})`}>
              <Hill ridge={FAR_RIDGE} color={hills[0]} />
              <Hill ridge={MIDDLE_RIDGE} color={hills[1]} />
              <TrendHill weights={hasDetails ? weights : []} palette={palette} />
              {hasDetails && <Path d={TREES_PATH} fill={ground} />}
              <Hill ridge={NEAR_RIDGE} color={ground} bottomY={100} />
            </G>
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  ground: { position: 'absolute', bottom: 0, width: '100%' },
  aboveGround: { flex: 1 },
  sky: { flex: 1, minHeight: '56%' },
  scene: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 1 },
});
