import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildTrendPath } from '../domain/weight/buildTrendPath';
import type { DailyWeight } from '../domain/weight/weightSeries';
import { useTheme } from '../theme/useTheme';
import { useLayoutSize } from './useLayoutSize';

const END_DOT_RADIUS = 5;

interface TrendLineProps {
  weights: readonly DailyWeight[];
  height: number;
  hasEndDot?: boolean;
}

/** A smoothed line without axes. It is decorative: the figures beside it carry the values. */
export function TrendLine({ weights, height, hasEndDot }: TrendLineProps): ReactNode {
  const color = useTheme().colors.primary;
  const { width, onLayout } = useLayoutSize();
  const path = buildTrendPath(weights, { width, height, inset: END_DOT_RADIUS });

  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {path && width > 0 && (
        <Svg width={width} height={height}>
          <Path
            d={path.pathData}
            stroke={color}
            strokeWidth={3}
            strokeLinecap="round"
            fill="none"
          />
          {hasEndDot && (
            <Circle cx={path.endPoint.x} cy={path.endPoint.y} r={END_DOT_RADIUS} fill={color} />
          )}
        </Svg>
      )}
    </View>
  );
}
