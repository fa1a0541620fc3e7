import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildTrendPath } from '../domain/weight/buildTrendPath';
import type { DailyWeight } from '../domain/weight/weightSeries';
import { useLayoutSize } from './useLayoutSize';

const HALO_RADIUS = 14;

interface TrendAreaProps {
  weights: readonly DailyWeight[];
  color: string;
  /** Must give the view a size. The line spans it, and the end dot extends beyond it. */
  style: StyleProp<ViewStyle>;
}

/** A poster-sized trend line without axes, above a fading fill. It is decorative. */
export function TrendArea({ weights, color, style }: TrendAreaProps): ReactNode {
  const gradientId = useId();
  const { width, height, onLayout } = useLayoutSize();
  const trend = width > 0 && buildTrendPath(weights, { width, height, inset: HALO_RADIUS });

  return (
    <View aria-hidden style={style}>
      <View onLayout={onLayout} style={styles.canvas}>
        {trend && (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={color} stopOpacity={0.28} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path
              d={`${trend.pathData} V${height} H${HALO_RADIUS} Z`}
              fill={`url(#${gradientId})`}
            />
            <Path
              d={trend.pathData}
              fill="none"
              stroke={color}
              strokeWidth={4.5}
              strokeLinecap="round"
            />
            <Circle
              cx={trend.endPoint.x}
              cy={trend.endPoint.y}
              r={HALO_RADIUS}
              fill={color}
              fillOpacity={0.22}
            />
            <Circle cx={trend.endPoint.x} cy={trend.endPoint.y} r={HALO_RADIUS / 2} fill={color} />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: -HALO_RADIUS },
});
