import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const DEFAULT_ICON_SIZE = 20;

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = DEFAULT_ICON_SIZE,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
