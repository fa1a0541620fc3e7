import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { preventLineBreaksInValues } from '../domain/format/preventLineBreaks';
import type { ColorName, TextPreset } from '../theme/tokens';
import { useFontStyle, useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the system text size where the container cannot grow. */
  maxScale?: number;
}

/** Text in the theme's type and colors. It never wraps inside a date or a quantity. */
export function Text({
  preset = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontStyle = useFontStyle(preset, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? preventLineBreaksInValues(child) : child,
      )}
    </NativeText>
  );
}
