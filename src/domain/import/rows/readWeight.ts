import { roundToDecimals } from '../../math';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../../records/weighIn';
import { convertFromKg, POUNDS_PER_STONE } from '../../weight/units';
import { isBlankCell, parseFlag } from '../cells/cellText';
import { convertMassToKg, parseQuantity, parseUnit, type Quantity } from '../cells/parseQuantity';
import type { Mapping, StoneNotation } from '../mapping/mapping';
import { getCell, type Row } from '../table/table';
import { toMassUnit, type MassUnit } from '../vocabulary/unitNames';
import { createCellError, type CellError } from './cellError';

const DECIMAL_PATTERN = /^(\d+)[.,](\d+)/;

/** A weight such as `13.5` stones, whose meaning depends on the StoneNotation. */
export interface DottedStones {
  stones: number;
  /** Text, because `13.1` and `13.10` differ as pounds. */
  decimals: string;
}

interface Weight {
  weightKg: number;
  /** The unit in which the file gives the weight. */
  unit: MassUnit;
}

function formatLimit(limitKg: number, fileUnit: MassUnit): string {
  const unit = fileUnit === 'kg' || fileUnit === 'g' ? 'kg' : 'lb';
  return `${roundToDecimals(convertFromKg(limitKg, unit), 1)} ${unit}`;
}

/** Reads the weight cell in its own unit, else in that of its row, else in that of `mapping`. */
export function readWeightQuantity(row: Row, { columns, unit }: Mapping): Quantity | undefined {
  const unitCell = getCell(row, columns.unit);
  const defaultUnit = isBlankCell(unitCell) ? unit : parseUnit(unitCell);
  return parseQuantity(getCell(row, columns.weight), defaultUnit);
}

export function readDottedStones(row: Row, mapping: Mapping): DottedStones | undefined {
  const match =
    readWeightQuantity(row, mapping)?.unit === 'st' &&
    DECIMAL_PATTERN.exec(getCell(row, mapping.columns.weight));
  return match ? { stones: Number(match[1]), decimals: match[2] ?? '' } : undefined;
}

export function convertToPounds(
  { stones, decimals }: DottedStones,
  notation: StoneNotation,
): number {
  return notation === 'pounds'
    ? stones * POUNDS_PER_STONE + Number(decimals)
    : Number(`${stones}.${decimals}`) * POUNDS_PER_STONE;
}

/** Returns undefined if `row` has no measured weight. */
export function readWeight(row: Row, mapping: Mapping): Weight | CellError | undefined {
  const { columns } = mapping;
  const cell = getCell(row, columns.weight);
  if (isBlankCell(cell) || parseFlag(getCell(row, columns.isWeightEstimated))) {
    return undefined;
  }
  const stones = mapping.stoneNotation === 'pounds' && readDottedStones(row, mapping);
  const quantity = stones
    ? { amount: convertToPounds(stones, 'pounds'), unit: 'lb' }
    : readWeightQuantity(row, mapping);
  if (quantity?.amount === 0) {
    return undefined;
  }
  const unit = toMassUnit(quantity?.unit);
  if (!quantity || !unit) {
    return createCellError(`${cell} ${getCell(row, columns.unit)}`.trim(), 'isn’t a weight.');
  }

  const weightKg = convertMassToKg(quantity.amount, unit);
  if (weightKg < MIN_WEIGHT_KG) {
    return createCellError(
      cell,
      `is below the lowest weight, ${formatLimit(MIN_WEIGHT_KG, unit)}.`,
    );
  }
  if (weightKg > MAX_WEIGHT_KG) {
    return createCellError(
      cell,
      `is above the highest weight, ${formatLimit(MAX_WEIGHT_KG, unit)}.`,
    );
  }
  return { weightKg, unit };
}
