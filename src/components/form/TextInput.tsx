import type { ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import type { TextPreset } from '../../theme/tokens';
import { useFontStyle, useTheme } from '../../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  'aria-label': string;
  preset?: TextPreset;
}

/** An unframed input in the theme's type and colors. */
export function TextInput({ preset = 'body', style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...fontStyle } = useFontStyle(preset);
  const { multiline } = inputProps;
  return (
    <NativeTextInput
      allowFontScaling={false}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      // On iOS this also adds a Done button above number pads, which have no return key.
      returnKeyType={multiline ? undefined : 'done'}
      textAlignVertical={multiline ? 'top' : 'center'}
      // iOS misaligns a single-line input that has a lineHeight.
      style={[styles.input, fontStyle, multiline && { lineHeight }, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
