import { convertToKg, POUNDS_PER_STONE } from '../../weight/units';
import { UNIT_BY_NAME, type MassUnit, type Unit } from '../vocabulary/unitNames';
import { normalizeCell } from './cellText';

export const OUNCES_PER_POUND = 16;
const GRAMS_PER_KG = 1000;

const PLAIN_NUMBER_PATTERN = /^\d+(?:\.\d+)?$/;
/** The decimal mark is a point, a comma or, in Spanish handwriting, an apostrophe. */
const QUANTITY_PATTERN =
  /^([-+]?(?:\d+(?:[.,]\d*|'\d\d?)?|[.,]\d+)(?:e[-+]?\d+)?) *(?:([a-zμ%]+)\.?)?$/;
/** Unicode normalization would turn `1½` into `11⁄2`, so this is replaced first. */
const HALF_PATTERN = /(\d) ?½/;
const LABELED_STONES_PATTERN =
  /^(\d+) ?st(?:ones?)?[., ]*(\d+(?:[.,]\d+)?) ?(?:lbs?\.?|pounds?)?(?: (\d+(?:[.,]\d+)?) ?oz)?$/;
const STONE_PAIR_PATTERNS = new Map<Unit | undefined, RegExp>([
  ['st', /^(\d+)[ :'/-]+(\d+(?:[.,]\d+)?)$/],
  ['st+lb', /^(\d+)[ :'/.,-]+(\d+(?:[.,]\d+)?)$/],
]);

export interface Quantity {
  amount: number;
  unit: Unit | undefined;
}

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.').replace("'", '.'));
}

export function parseUnit(cell: string): Unit | undefined {
  return UNIT_BY_NAME.get(normalizeCell(cell).replace(/[()[\].]/g, ''));
}

/**
 * Reads `93.4`, `93,4 kg`, `32.6 %` or `14 st 9 lb`. A unit in the cell takes precedence over
 * `defaultUnit`. Returns undefined for any other text, and for an unknown unit.
 */
export function parseQuantity(cell: string, defaultUnit?: Unit): Quantity | undefined {
  const stonePairPattern = STONE_PAIR_PATTERNS.get(defaultUnit);
  if (!stonePairPattern && PLAIN_NUMBER_PATTERN.test(cell)) {
    return { amount: parseFloat(cell), unit: defaultUnit };
  }

  const text = normalizeCell(cell.replace(HALF_PATTERN, '$1.5'));
  const stones = LABELED_STONES_PATTERN.exec(text) ?? stonePairPattern?.exec(text);
  if (stones) {
    const pounds = parseNumber(stones[2]) + parseNumber(stones[3]) / OUNCES_PER_POUND;
    const amount = parseNumber(stones[1]) * POUNDS_PER_STONE + pounds;
    return pounds <= POUNDS_PER_STONE ? { amount, unit: 'lb' } : undefined;
  }

  const match = QUANTITY_PATTERN.exec(text);
  const unitName = match?.[2];
  if (!match || (unitName !== undefined && !UNIT_BY_NAME.has(unitName))) {
    return undefined;
  }
  return { amount: parseNumber(match[1]), unit: UNIT_BY_NAME.get(unitName ?? '') ?? defaultUnit };
}

export function convertMassToKg(amount: number, unit: MassUnit): number {
  switch (unit) {
    case 'g':
      return convertToKg(amount / GRAMS_PER_KG, 'kg');
    case 'oz':
      return convertToKg(amount / OUNCES_PER_POUND, 'lb');
    case 'st+lb':
      return convertToKg(amount, 'st');
    default:
      return convertToKg(amount, unit);
  }
}

/** Adds `unitName` to a cell that holds a bare number. */
export function appendUnit(cell: string, unitName: string | undefined): string {
  return unitName && isBareNumber(cell) ? `${cell} ${unitName}` : cell;
}

export function isBareNumber(cell: string): boolean {
  const quantity = parseQuantity(cell);
  return quantity !== undefined && quantity.unit === undefined;
}
