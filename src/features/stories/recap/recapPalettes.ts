export interface RecapPalette {
  /** From the top of the screen to the bottom. */
  background: readonly [string, string];
  highlight: string;
}

export const RECAP_PALETTES = {
  green: { background: ['#1F5646', '#102C24'], highlight: '#CDEBD9' },
  amber: { background: ['#8A4529', '#3A1F1A'], highlight: '#FBDFAE' },
  blue: { background: ['#1A5470', '#0F2B38'], highlight: '#C9EAF0' },
  indigo: { background: ['#434C7C', '#1D233C'], highlight: '#FAD3BD' },
} as const satisfies Record<string, RecapPalette>;

/** Translucent, so it suits every palette. */
export const RECAP_SURFACE_COLOR = 'rgba(255, 255, 255, 0.1)';
