import { createContext } from 'react';
import {
  Platform,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type { ColorScheme } from '../services/Display';
import { useRequiredContext } from '../services/useRequiredContext';
import { COLORS_BY_SCHEME, TYPOGRAPHY, type Colors, type TextPreset } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  fontScale: number;
}

interface FontStyle {
  fontFamily: string;
  fontStyle: 'italic' | 'normal';
  fontSize: number;
  lineHeight: number;
}

export const ThemeContext = createContext<Theme | undefined>(undefined);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

/** The result includes the system text size, so use it with `allowFontScaling={false}`. */
export function useFontStyle(preset: TextPreset, maxScale?: number): FontStyle {
  const { fontFamily, fontSize, lineHeight, maxScale: presetMaxScale } = TYPOGRAPHY[preset];
  const scale = Math.min(useTheme().fontScale, maxScale ?? presetMaxScale);
  // iOS selects a face of the font's family by fontStyle. Android would append it to the file name.
  const fontStyle = Platform.OS === 'ios' && fontFamily.endsWith('Italic') ? 'italic' : 'normal';
  return {
    fontFamily,
    fontStyle,
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
  };
}

/** Returns a hook for styles that depend on colors. They are created once per color scheme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(createStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
