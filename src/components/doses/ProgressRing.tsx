import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clampValue } from '../../domain/math';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';

const SIZE = 52;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export interface ProgressRingProps {
  icon: LucideIcon;
  /** Clamped to the range from 0 to 1. */
  fraction: number;
}

/** Decorative: the text beside it carries the values. */
export function ProgressRing({ icon, fraction }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const arcLength = clampValue(fraction, 0, 1) * CIRCUMFERENCE;
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.doseMuted} />
          {arcLength > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.dose}
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Icon icon={icon} color="dose" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at its rightmost point.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
