import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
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
export function TextInput({
  preset = 'body',
  selectTextOnFocus,
  autoFocus,
  onFocus,
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...fontStyle } = useFontStyle(preset);
  const { multiline, value = '' } = inputProps;
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  // iOS applies selectTextOnFocus in the focus command, but not with autoFocus.
  const needsFocusCommand = Platform.OS === 'ios' && selectTextOnFocus && autoFocus;
  // Android applies selectTextOnFocus again at the next layout, which can follow a keystroke.
  const needsSelectionCommand = Platform.OS === 'android' && selectTextOnFocus;

  useEffect(() => {
    if (needsFocusCommand) {
      inputRef.current?.focus();
    }
  }, [needsFocusCommand]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !needsFocusCommand}
      selectTextOnFocus={selectTextOnFocus && !needsSelectionCommand}
      onFocus={(event) => {
        if (needsSelectionCommand) {
          inputRef.current?.setSelection(0, value.length);
        }
        onFocus?.(event);
      }}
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
  input: {
    minWidth: 0,
    padding: 0,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
