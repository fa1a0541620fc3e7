import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const displayedPercent = useSharedValue(0);
  useEffect(() => displayedPercent.set(withTiming(percent)), [displayedPercent, percent]);
  const fillWidth = useAnimatedStyle(() => ({ width: `${displayedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
