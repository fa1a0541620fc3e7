import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildDotsPath } from '../../../components/buildDotsPath';
import { clampValue } from '../../../domain/math';

const MIN_RADIUS = 1.5;
const MAX_RADIUS = 5;

interface InjectionDotsProps {
  /** From 0 at the left end to 1 at the right. */
  positions: readonly number[];
  width: number;
  color: string;
}

export function InjectionDots({ positions, width, color }: InjectionDotsProps): ReactNode {
  const rowWidth = width - 2 * MAX_RADIUS;
  // Daily injections over years round to the same half points, and each is drawn once.
  const offsets = new Set(positions.map((position) => Math.round(position * rowWidth * 2) / 2));
  const pathData = buildDotsPath(
    [...offsets].map((offset) => ({ x: MAX_RADIUS + offset, y: MAX_RADIUS })),
    clampValue(rowWidth / offsets.size / 3, MIN_RADIUS, MAX_RADIUS),
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={2 * MAX_RADIUS}>
        <Path d={pathData} fill={color} />
      </Svg>
    </View>
  );
}
