import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildDotsPath } from '../../../components/buildDotsPath';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { clampValue } from '../../../domain/math';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { buildTrendPath } from '../../../domain/weight/buildTrendPath';
import { GLP1_COLORS } from './glp1Colors';

const CHART_INSET = 14;
const MARKER_ROW_HEIGHT = 30;
const MAX_MARKER_RADIUS = 5;

/** Daily injections over years round to the same points, and each point is drawn once. */
function buildMarkersPath(positions: readonly number[], width: number, y: number): string {
  const rowWidth = width - 2 * CHART_INSET;
  const offsets = new Set(positions.map((position) => Math.round(position * rowWidth * 2) / 2));
  return buildDotsPath(
    [...offsets].map((offset) => ({ x: CHART_INSET + offset, y })),
    clampValue(rowWidth / offsets.size / 3, 1.5, MAX_MARKER_RADIUS),
  );
}

/** Fills its parent with the trend, above one dot for each injection. */
export function DoseChart({
  weights,
  injectionPositions,
}: Pick<CardContent, 'weights' | 'injectionPositions'>): ReactNode {
  const gradientId = useId();
  const { width, height, onLayout } = useLayoutSize();
  const { text, textMuted } = GLP1_COLORS;
  const trendBox = { width, height: height - MARKER_ROW_HEIGHT, inset: CHART_INSET };
  const trend = width > 0 && buildTrendPath(weights, trendBox);

  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      {trend && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={textMuted} stopOpacity={0.3} />
              <Stop offset={1} stopColor={textMuted} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${trend.pathData} V${height} H${CHART_INSET} Z`} fill={`url(#${gradientId})`} />
          <Path
            d={trend.pathData}
            fill="none"
            stroke={text}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Path d={buildDotsPath([trend.endPoint], CHART_INSET)} fill={text} fillOpacity={0.25} />
          <Path d={buildDotsPath([trend.endPoint], CHART_INSET / 2)} fill={text} />
          <Path
            d={buildMarkersPath(injectionPositions, width, height - MAX_MARKER_RADIUS)}
            fill={textMuted}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, bottom: 0, left: -CHART_INSET, right: -CHART_INSET },
});
