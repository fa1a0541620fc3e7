import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface WidgetTileProps {
  /** The accessible name. It replaces the text of `children`. */
  label: string;
  size: 'small' | 'medium';
  background?: ColorName;
  children: ReactNode;
}

export function WidgetTile({
  label,
  size,
  background = 'surface',
  children,
}: WidgetTileProps): ReactNode {
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.tile, styles[size], { backgroundColor }]}
    >
      {children}
    </View>
  );
}

interface EmptyTileProps extends Pick<WidgetTileProps, 'size'> {
  widgetName: string;
  icon: LucideIcon;
  message: string;
}

export function EmptyTile({ widgetName, size, icon, message }: EmptyTileProps): ReactNode {
  return (
    <WidgetTile size={size} label={`${widgetName}: ${message}`}>
      <Icon icon={icon} color="primary" />
      <Text preset="reflection">{message}</Text>
    </WidgetTile>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', padding: SPACING.md, borderRadius: 18 },
  small: { width: '48%', aspectRatio: 1 },
  medium: { width: '100%', aspectRatio: 2.1 },
});
