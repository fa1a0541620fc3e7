const LIGHT_COLORS = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  surfaceMuted: '#EEE8DD',
  border: '#E3DBCD',
  text: '#1F2421',
  textMuted: '#62645C',
  primary: '#1F5C4A',
  primaryMuted: '#DFEBE3',
  onPrimary: '#FFFFFF',
  dose: '#6343A5',
  doseMuted: '#EBE4F7',
  onDose: '#FFFFFF',
  notice: '#7D500D',
  noticeMuted: '#F8EBD0',
  heartRate: '#B03D55',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  scrim: '#0F1412',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#121614',
  surface: '#1C211E',
  surfaceMuted: '#282E2A',
  border: '#323934',
  text: '#F1EDE4',
  textMuted: '#A5AAA1',
  primary: '#86CDB0',
  primaryMuted: '#1F3A30',
  onPrimary: '#0E241C',
  dose: '#BBA4F0',
  doseMuted: '#2F2847',
  onDose: '#1D1535',
  notice: '#E8BC6A',
  noticeMuted: '#382E19',
  heartRate: '#F094A5',
  danger: '#F2968E',
  onDanger: '#30100D',
  scrim: '#0F1412',
  onScrim: '#FFFFFF',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Green is weight, violet is medication and amber is a notice. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryMuted' },
  dose: { foreground: 'dose', background: 'doseMuted' },
  notice: { foreground: 'notice', background: 'noticeMuted' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/**
 * Each fontFamily is both the file name (Android) and the PostScript name (iOS) of a font in
 * assets/fonts. maxScale limits how far the system text size enlarges the preset.
 */
export const TYPOGRAPHY = {
  display: { fontFamily: 'Fraunces-Medium', fontSize: 56, lineHeight: 64, maxScale: 1 },
  title: { fontFamily: 'Fraunces-Medium', fontSize: 32, lineHeight: 38, maxScale: 1.15 },
  heading: { fontFamily: 'Fraunces-Medium', fontSize: 22, lineHeight: 28, maxScale: 1.4 },
  reflection: { fontFamily: 'Fraunces-Italic', fontSize: 17, lineHeight: 25, maxScale: 2 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: 'Inter-Medium', fontSize: 14, lineHeight: 20, maxScale: 2 },
  detail: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextPreset = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADII = { thumbnail: 12, field: 14, card: 22, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 240;
