import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { InlineIcon } from '../InlineIcon';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from './TextInput';

const INPUT_HEIGHT = 50;
const MULTILINE_PADDING = 14;

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: LucideIcon;
  /** A unit, such as `kg`. */
  suffix?: string;
  /** A trailing IconButton. */
  accessory?: ReactNode;
  hasError?: boolean;
}

export function InputBox({
  icon,
  suffix,
  accessory,
  hasError,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {icon && (
        <View style={inputProps.multiline && styles.multilineIcon}>
          <InlineIcon preset="body" icon={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
      {suffix !== undefined && (
        <Text aria-hidden color="textMuted">
          {suffix}
        </Text>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: MULTILINE_PADDING },
  accessory: { marginHorizontal: -SPACING.md },
  input: { flex: 1, minHeight: INPUT_HEIGHT },
  multilineInput: { paddingTop: MULTILINE_PADDING, paddingBottom: MULTILINE_PADDING },
}));
