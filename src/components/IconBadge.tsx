import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 32 }: IconBadgeProps): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <View
      style={[styles.badge, { backgroundColor, width: size, height: size, borderRadius: size / 3 }]}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
