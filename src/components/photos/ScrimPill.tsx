import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ScrimPillProps {
  label: string;
  trailingIcon?: LucideIcon;
}

/** A translucent label for use on a Scrim. */
export function ScrimPill({ label, trailingIcon }: ScrimPillProps): ReactNode {
  return (
    <View style={styles.pill}>
      <Text preset="caption" color="onScrim" numberOfLines={1} maxScale={1.4} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color="onScrim" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
  },
  label: { flexShrink: 1 },
});
