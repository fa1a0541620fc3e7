export interface LandscapePalette {
  /** From the top to the horizon. */
  sky: readonly [string, string, string];
  sun: string;
  /** From far to near. The third hill follows the weight trend. */
  hills: readonly [string, string, string];
  /** White text is legible on it. */
  ground: string;
  /** As a percentage of the width. */
  sunX: number;
  hasStars?: boolean;
}

export const LANDSCAPE_PALETTES = {
  sunrise: {
    sky: ['#F5CBA8', '#FAE0C2', '#FCF0DA'],
    sun: '#FFFBEE',
    hills: ['#C3CDB6', '#93AF98', '#46765F'],
    ground: '#1B4334',
    sunX: 74,
  },
  forest: {
    sky: ['#1F5F5C', '#7DB8A0', '#F7E6B4'],
    sun: '#FFF8E1',
    hills: ['#A9BC9C', '#7A9F85', '#41715B'],
    ground: '#183B2F',
    sunX: 74,
  },
  coast: {
    sky: ['#1B5A82', '#72B1CE', '#EDEFDC'],
    sun: '#FFFCEC',
    hills: ['#A9CBC8', '#74A9B1', '#3A7585'],
    ground: '#163B48',
    sunX: 62,
  },
  autumn: {
    sky: ['#96432D', '#E2935C', '#F9DDA8'],
    sun: '#FFF4D6',
    hills: ['#E2AC78', '#C5825A', '#8E4F3A'],
    ground: '#40231D',
    sunX: 78,
  },
  night: {
    sky: ['#0C2420', '#22544A', '#5C9E88'],
    sun: '#F4F0D9',
    hills: ['#3D7565', '#2F6252', '#224F41'],
    ground: '#15382D',
    sunX: 72,
    hasStars: true,
  },
  dusk: {
    sky: ['#3A4778', '#9A739F', '#F5B79A'],
    sun: '#FFE6BF',
    hills: ['#B78D94', '#7D7390', '#4A5273'],
    ground: '#1F263F',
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
