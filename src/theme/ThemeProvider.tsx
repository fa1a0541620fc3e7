import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import type { ColorScheme } from '../services/Display';
import { useServices } from '../services/useServices';
import { COLORS_BY_SCHEME } from './tokens';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  /** Overrides the system setting, for content that is always light or always dark. */
  colorScheme?: ColorScheme;
  /** Overrides the system setting, for content that is captured as an image. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ children, ...overrides }: ThemeProviderProps): ReactNode {
  const { getColorScheme, getFontScale, subscribeToChanges } = useServices().display;
  const systemColorScheme = useSyncExternalStore(subscribeToChanges, getColorScheme);
  const systemFontScale = useSyncExternalStore(subscribeToChanges, getFontScale);
  const { colorScheme = systemColorScheme, fontScale = systemFontScale } = overrides;

  const theme = useMemo(
    () => ({ colorScheme, colors: COLORS_BY_SCHEME[colorScheme], fontScale }),
    [colorScheme, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
