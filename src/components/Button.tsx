import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 52;

type ButtonVariant =
  'primary' | 'primaryMuted' | 'dose' | 'doseMuted' | 'neutral' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  primaryMuted: { foreground: 'primary', background: 'primaryMuted' },
  dose: { foreground: 'onDose', background: 'dose' },
  doseMuted: { foreground: 'dose', background: 'doseMuted' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a ButtonRow. */
  isInRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isInRow = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isInRow && styles.rowButton,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <InlineIcon preset="bodyStrong" icon={icon} color={foreground} />}
      <Text preset="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  rowButton: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
