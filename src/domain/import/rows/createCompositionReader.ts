import { roundToDecimals } from '../../math';
import { MAX_BODY_FAT_PCT, MIN_BODY_FAT_PCT } from '../../records/weighIn';
import { isBlankCell, parseFlag } from '../cells/cellText';
import { convertMassToKg, parseQuantity } from '../cells/parseQuantity';
import type { MappedColumns } from '../mapping/mapping';
import { memoizeByKey } from '../memoizeByKey';
import { hasRole } from '../table/columns';
import { sampleColumn, type Row, type Table } from '../table/table';
import { toMassUnit, type Unit } from '../vocabulary/unitNames';
import { createColumnReader } from './createColumnReader';

const PPM_PER_PERCENT = 10_000;

/** A part of the body weight. It has neither field if its cell or unit is unclear. */
interface WeightPart {
  massKg?: number;
  percent?: number;
}

interface Composition {
  bodyFatPct: number | undefined;
  leanKg: number | undefined;
  /** The row has a body fat or lean mass value that could not be used. */
  hasInvalidValue: boolean;
}

type ReadComposition = (row: Row, weightKg: number, weightUnit: Unit) => Composition;

/** Returns undefined for a cell without a value. With `hasFractions`, 0.25 is 25%. */
function parseWeightPart(
  cell: string,
  defaultUnit: Unit | undefined,
  hasFractions = false,
): WeightPart | undefined {
  const quantity = parseQuantity(cell, defaultUnit);
  if (isBlankCell(cell) || quantity?.amount === 0) {
    return undefined;
  }
  if (!quantity?.unit) {
    return {};
  }
  const { amount, unit } = quantity;
  const massUnit = toMassUnit(unit);
  if (massUnit) {
    return { massKg: convertMassToKg(amount, massUnit) };
  }
  const percent = unit === 'ppm' ? amount / PPM_PER_PERCENT : amount;
  return { percent: roundToDecimals(hasFractions && amount < 1 ? amount * 100 : percent, 2) };
}

function toBodyFatPct(fat: WeightPart, weightKg: number): number | undefined {
  const percent = fat.percent ?? roundToDecimals(((fat.massKg ?? 0) / weightKg) * 100, 1);
  return percent >= MIN_BODY_FAT_PCT && percent <= MAX_BODY_FAT_PCT ? percent : undefined;
}

function toLeanKg({ massKg = 0 }: WeightPart, weightKg: number): number | undefined {
  return massKg > 0 && massKg <= weightKg ? massKg : undefined;
}

export function createCompositionReader(table: Table, columns: MappedColumns): ReadComposition {
  const { weight, bodyFat, leanMass } = columns;
  const isFatMass = bodyFat !== undefined && hasRole(bodyFat, 'fatMass');
  const fatAmounts = sampleColumn(table, bodyFat).flatMap(
    (cell) => parseQuantity(cell)?.amount || [],
  );
  // HealthKit and spreadsheets write 25% as 0.25.
  const hasFractions = fatAmounts.length > 0 && fatAmounts.every((amount) => amount < 1);
  const isFatEstimated = createColumnReader(columns.isFatEstimated, parseFlag);
  const getReadersForUnit = memoizeByKey((sharedUnit: Unit | undefined) => {
    const fatUnit = bodyFat?.unit ?? (isFatMass ? sharedUnit : '%');
    const leanUnit = leanMass?.unit ?? sharedUnit;
    return {
      readFat: createColumnReader(bodyFat, (cell) => parseWeightPart(cell, fatUnit, hasFractions)),
      readLean: createColumnReader(leanMass, (cell) => parseWeightPart(cell, leanUnit)),
    };
  });

  return (row, weightKg, weightUnit) => {
    // A mass without a unit shares that of the weight, unless the weight's title states its own.
    const { readFat, readLean } = getReadersForUnit(weight?.unit ? undefined : weightUnit);
    const fat = isFatEstimated(row) ? undefined : readFat(row);
    const lean = readLean(row);
    const bodyFatPct = fat && toBodyFatPct(fat, weightKg);
    const leanKg = lean && toLeanKg(lean, weightKg);
    return {
      bodyFatPct,
      leanKg,
      hasInvalidValue: Boolean((fat && !bodyFatPct) || (lean && !leanKg)),
    };
  };
}
