import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildDotsPath } from '../../../components/buildDotsPath';
import { Gradient } from '../../../components/Gradient';
import { CARD_WIDTH, MIN_CARD_HEIGHT } from '../../../components/sharing/useCardCapture';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { clampValue } from '../../../domain/math';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { buildTrendPath } from '../../../domain/weight/buildTrendPath';
import { CardPhoto } from './CardPhoto';

export const GLP1_COLORS = {
  top: '#7351BC',
  bottom: '#2A1B55',
  text: '#FFFFFF',
  textMuted: '#DDD0FA',
};

const RING_CENTER = { cx: 480, cy: 54 };
const RING_RADII = [56, 120, 196, 284, 384];
const CHART_INSET = 14;
const MARKER_ROW_HEIGHT = 30;
const MAX_MARKER_RADIUS = 5;

export function RingBackground(): ReactNode {
  return (
    <>
      <Gradient stops={[{ color: GLP1_COLORS.top }, { color: GLP1_COLORS.bottom }]} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={CARD_WIDTH} height={MIN_CARD_HEIGHT}>
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              {...RING_CENTER}
              r={radius}
              fill={GLP1_COLORS.textMuted}
              fillOpacity={0.045}
            />
          ))}
        </Svg>
      </View>
    </>
  );
}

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
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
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

export function PhotoPanel({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  return (
    <View style={styles.panel}>
      {photos.map((photo) => (
        <CardPhoto
          key={photo.assetId}
          photo={photo}
          fit={photos.length === 1 ? 'banner' : 'cover'}
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', gap: 10 },
  photo: { flex: 1, borderRadius: 22 },
});
