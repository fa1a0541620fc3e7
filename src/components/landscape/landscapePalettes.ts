export interface LandscapePalette {
  /** From the top to the horizon. */
  sky: readonly [string, string];
  sun: string;
  /** From far to near. The third hill follows the weight trend. White is legible on the fourth. */
  hills: readonly [string, string, string, string];
  /** As a percentage of the width. */
  sunX: number;
  hasStars?: boolean;
}

export const LANDSCAPE_PALETTES = {
  sunrise: {
    sky: ['#F6D3B3', '#FCF0DA'],
    sun: '#FFFBEE',
    hills: ['#C3CDB6', '#93AF98', '#46765F', '#1B4334'],
    sunX: 74,
  },
  forest: {
    sky: ['#1F5A57', '#F5DFAE'],
    sun: '#FFF8E1',
    hills: ['#A9BC9C', '#7A9F85', '#41715B', '#183B2F'],
    sunX: 74,
  },
  coast: {
    sky: ['#1B5578', '#E9EBD9'],
    sun: '#FFFCEC',
    hills: ['#A9CBC8', '#74A9B1', '#3A7585', '#163B48'],
    sunX: 62,
  },
  autumn: {
    sky: ['#8C3F2B', '#F9DDA8'],
    sun: '#FFF4D6',
    hills: ['#E2AC78', '#C5825A', '#8E4F3A', '#40231D'],
    sunX: 78,
  },
  night: {
    sky: ['#0C2420', '#4E8C7A'],
    sun: '#F4F0D9',
    hills: ['#3D7565', '#2F6252', '#224F41', '#15382D'],
    sunX: 72,
    hasStars: true,
  },
  dusk: {
    sky: ['#39496E', '#F2B59A'],
    sun: '#FFE6BF',
    hills: ['#B78D94', '#7D7390', '#4A5273', '#1F263F'],
    sunX: 68,
    hasStars: true,
  },
} as const satisfies Record<string, LandscapePalette>;

const { forest, autumn, coast, dusk } = LANDSCAPE_PALETTES;
const DARK_SKY_PALETTES = [autumn, forest, dusk, coast];

/** Cycles through palettes in which white text is legible at the top of the sky. */
export function getLandscapePalette(index: number): LandscapePalette {
  return DARK_SKY_PALETTES[index % DARK_SKY_PALETTES.length] ?? forest;
}
