import { roundToDecimals } from '../../math';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../../records/weighIn';
import { convertFromKg, POUNDS_PER_STONE } from '../../weight/units';
import { isBlankCell, parseFlag } from '../cells/cellText';
import { getRemainderPounds, parseDottedStones } from '../cells/parseDottedStones';
import { convertMassToKg, parseQuantity } from '../cells/parseQuantity';
import { hasQualifier } from '../mapping/findWeightColumn';
import { getDefaultUnit, type Mapping } from '../mapping/mapping';
import { hasRole, hasWordFrom, parseLabel } from '../table/columns';
import { sampleColumn, type Row, type Table } from '../table/table';
import { toMassUnit, type MassUnit } from '../vocabulary/unitNames';
import { ACTUAL_WORDS, NON_MEASUREMENT_WORDS } from '../vocabulary/words';
import { createCellError, type CellError } from './cellError';
import { createColumnReader } from './createColumnReader';

interface Weight {
  weightKg: number;
  /** The unit in which the file gives the weight. */
  unit: MassUnit;
}

/** Undefined for a row without a measured weight. */
type WeightResult = Weight | CellError | undefined;

function formatLimit(limitKg: number, fileUnit: MassUnit): string {
  const unit = fileUnit === 'kg' || fileUnit === 'g' ? 'kg' : 'lb';
  return `${roundToDecimals(convertFromKg(limitKg, unit), 1)} ${unit}`;
}

function parseWeight(cell: string, unitCell: string, mapping: Mapping): WeightResult {
  const defaultUnit = getDefaultUnit(unitCell, mapping);
  const dotted = mapping.stoneNotation === 'pounds' && parseDottedStones(cell, defaultUnit);
  const quantity = dotted
    ? {
        amount: dotted.stones + getRemainderPounds(dotted, 'pounds') / POUNDS_PER_STONE,
        unit: 'st',
      }
    : parseQuantity(cell, defaultUnit);
  if (isBlankCell(cell) || quantity?.amount === 0) {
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

function isMeasuredType(cell: string): boolean {
  const label = parseLabel(cell);
  return hasWordFrom(label, ACTUAL_WORDS) || hasRole(label, 'weight');
}

/** Beside a type such as `Actual` or `Weight`, an unknown type can be a goal. */
function validateRowType(cell: string, hasMeasuredType: boolean): CellError | undefined {
  const label = parseLabel(cell);
  const isOtherType = hasMeasuredType && !isMeasuredType(cell) && hasQualifier(label);
  return isOtherType || NON_MEASUREMENT_WORDS.has(label.words[0] ?? '')
    ? createCellError(cell, 'marks a row that isn’t a weigh-in.')
    : undefined;
}

export function createWeightReader(table: Table, mapping: Mapping): (row: Row) => WeightResult {
  const { columns } = mapping;
  const isEstimated = createColumnReader(columns.isWeightEstimated, parseFlag);
  const hasMeasuredType = sampleColumn(table, columns.rowType).some(isMeasuredType);
  const readRowTypeError = createColumnReader(columns.rowType, (cell) =>
    validateRowType(cell, hasMeasuredType),
  );
  const getReaderForUnit = createColumnReader(columns.unit, (unitCell) =>
    createColumnReader(columns.weight, (cell) => parseWeight(cell, unitCell, mapping)),
  );
  return (row) => {
    const readWeight = getReaderForUnit(row);
    const weight = isEstimated(row) ? undefined : readWeight(row);
    return weight && (readRowTypeError(row) ?? weight);
  };
}
