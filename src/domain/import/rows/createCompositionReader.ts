import { roundToDecimals } from '../../math';
import { MAX_BODY_FAT_PCT, MIN_BODY_FAT_PCT } from '../../records/weighIn';
import { isBlankCell, parseFlag } from '../cells/cellText';
import { convertMassToKg, parseQuantity, type Quantity } from '../cells/parseQuantity';
import type { MappedColumns } from '../mapping/mapping';
import { memoizeByKey } from '../memoizeByKey';
import { hasRole } from '../table/columns';
import { getCell, sampleColumn, type Row, type Table } from '../table/table';
import { toMassUnit, type Unit } from '../vocabulary/unitNames';

const PPM_PER_PERCENT = 10_000;
const NO_VALUE: Quantity = { amount: 0, unit: undefined };

interface Composition {
  bodyFatPct: number | undefined;
  leanKg: number | undefined;
  /** The row has a body fat or lean mass value that could not be used. */
  hasInvalidValue: boolean;
}

type ReadComposition = (row: Row, weightKg: number, weightUnit: Unit | undefined) => Composition;

/** Parses each distinct cell once, since a long history repeats the same values. */
function createQuantityReader(): typeof parseQuantity {
  const getParser = memoizeByKey((unit: Unit | undefined) =>
    memoizeByKey((cell: string) => (isBlankCell(cell) ? NO_VALUE : parseQuantity(cell, unit))),
  );
  return (cell, defaultUnit) => (cell === '' ? NO_VALUE : getParser(defaultUnit)(cell));
}

function toLeanKg({ amount, unit }: Quantity, weightKg: number): number | undefined {
  const massUnit = unit && toMassUnit(unit);
  const leanKg = massUnit ? convertMassToKg(amount, massUnit) : 0;
  return leanKg > 0 && leanKg <= weightKg ? leanKg : undefined;
}

export function createCompositionReader(table: Table, columns: MappedColumns): ReadComposition {
  const readQuantity = createQuantityReader();
  const isFatMass = columns.bodyFat !== undefined && hasRole(columns.bodyFat, 'fatMass');
  const fatAmounts = sampleColumn(table, columns.bodyFat).flatMap(
    (cell) => parseQuantity(cell)?.amount || [],
  );
  // HealthKit and spreadsheets write 25% as 0.25.
  const hasFractions = fatAmounts.length > 0 && fatAmounts.every((amount) => amount < 1);

  function convertToPercent({ amount, unit }: Quantity, weightKg: number): number {
    const massUnit = unit && toMassUnit(unit);
    if (massUnit) {
      return roundToDecimals((convertMassToKg(amount, massUnit) / weightKg) * 100, 1);
    }
    const percent = unit === 'ppm' ? amount / PPM_PER_PERCENT : amount;
    return roundToDecimals(hasFractions && amount < 1 ? amount * 100 : percent, 2);
  }

  return (row, weightKg, weightUnit) => {
    // A mass without a unit shares that of the weight, unless the weight's title states its own.
    const sharedUnit = columns.weight?.unit ? undefined : weightUnit;
    const isFatEstimated = parseFlag(getCell(row, columns.isFatEstimated));
    const fat = readQuantity(
      isFatEstimated ? '' : getCell(row, columns.bodyFat),
      columns.bodyFat?.unit ?? (isFatMass ? sharedUnit : '%'),
    );
    const lean = readQuantity(getCell(row, columns.leanMass), columns.leanMass?.unit ?? sharedUnit);

    const percent = fat?.unit ? convertToPercent(fat, weightKg) : 0;
    const isFatValid = percent >= MIN_BODY_FAT_PCT && percent <= MAX_BODY_FAT_PCT;
    const leanKg = lean && toLeanKg(lean, weightKg);
    return {
      bodyFatPct: isFatValid ? percent : undefined,
      leanKg,
      hasInvalidValue: (!isFatValid && fat?.amount !== 0) || (!leanKg && lean?.amount !== 0),
    };
  };
}
