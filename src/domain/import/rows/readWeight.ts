import { roundToDecimals } from '../../math';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../../records/weighIn';
import { convertFromKg } from '../../weight/units';
import { isBlankCell, parseFlag } from '../cells/cellText';
import { convertMassToKg, parseQuantity, parseUnit } from '../cells/parseQuantity';
import type { Mapping } from '../mapping/mapping';
import { getCell, type Row } from '../table/table';
import { toMassUnit, type MassUnit } from '../vocabulary/unitNames';
import { createCellError, type CellError } from './cellError';

interface Weight {
  weightKg: number;
  /** The unit in which the file gives the weight. */
  unit: MassUnit;
}

function formatLimit(limitKg: number, fileUnit: MassUnit): string {
  const unit = fileUnit === 'kg' || fileUnit === 'g' ? 'kg' : 'lb';
  return `${roundToDecimals(convertFromKg(limitKg, unit), 1)} ${unit}`;
}

/** Returns undefined if `row` has no measured weight. */
export function readWeight(row: Row, mapping: Mapping): Weight | CellError | undefined {
  const { columns } = mapping;
  const cell = getCell(row, columns.weight);
  if (isBlankCell(cell) || parseFlag(getCell(row, columns.isWeightEstimated))) {
    return undefined;
  }
  const unitCell = getCell(row, columns.unit);
  const quantity = parseQuantity(cell, isBlankCell(unitCell) ? mapping.unit : parseUnit(unitCell));
  if (quantity?.amount === 0) {
    return undefined;
  }
  const unit = toMassUnit(quantity?.unit);
  if (!quantity || !unit) {
    return createCellError(`${cell} ${unitCell}`.trim(), 'isn’t a weight.');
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
