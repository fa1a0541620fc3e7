import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

/** The whole row is the switch, so its touch target includes the label. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      accessory={<SwitchIndicator isOn={isOn} />}
    />
  );
}

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
