import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type ColorName } from '../theme/tokens';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  /** Replaces `label` for screen readers where it is ambiguous alone, such as "Edit". */
  accessibilityLabel?: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  color?: ColorName;
  icon?: LucideIcon;
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'primary',
  icon,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      {icon && <InlineIcon preset="label" icon={icon} color={color} size={17} />}
      <Text preset="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});
