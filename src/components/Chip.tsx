import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import type { LabeledAction } from './TextButton';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  size?: 'small' | 'large';
}

interface ToggleChipProps extends Pick<ChipProps, 'label' | 'tone'> {
  isSelected: boolean;
  onPress: () => void;
}

interface ChipButtonProps extends LabeledAction, Pick<ChipProps, 'icon' | 'tone'> {}

export function Chip({ label, icon, tone = 'neutral', size = 'small' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const preset = size === 'small' ? 'caption' : 'label';
  return (
    <View style={[styles.chip, styles[size], { backgroundColor: colors[background] }]}>
      {icon && <InlineIcon preset={preset} icon={icon} color={foreground} size={14} />}
      <Text preset={preset} color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function ToggleChip({
  label,
  tone = 'primary',
  isSelected,
  onPress,
}: ToggleChipProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <Chip
        label={label}
        size="large"
        icon={isSelected ? Check : undefined}
        tone={isSelected ? tone : 'neutral'}
      />
    </Touchable>
  );
}

export function ChipButton({
  accessibilityLabel,
  onPress,
  ...chipProps
}: ChipButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Chip size="large" {...chipProps} />
    </Touchable>
  );
}

/** Wraps chips. The touch targets of pressable ones supply the vertical spacing. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
  },
  small: { paddingHorizontal: 9, paddingVertical: SPACING.xs },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
