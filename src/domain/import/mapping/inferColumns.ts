import { parseFlag } from '../cells/cellText';
import { isBareNumber, parseQuantity, parseUnit } from '../cells/parseQuantity';
import { parseTime, parseUtcOffset } from '../cells/parseTime';
import { isDrugCell, splitDrugCell } from '../cells/splitDrugCell';
import { hasRole, type Column } from '../table/columns';
import { findColumn, listColumns, sampleColumn, type Table } from '../table/table';
import { getTitle, isNonMeasurementTitle } from '../table/tableTitles';
import { toMassUnit, type Unit } from '../vocabulary/unitNames';
import { DIETARY_FAT_WORDS } from '../vocabulary/words';
import { findDateColumn } from './findDateColumn';
import { findPreset } from './findPreset';
import { findWeightColumn } from './findWeightColumn';
import type { MappedColumns } from './mapping';

const MAX_SINGLE_ROW_PROFILE_COUNT = 8;

function isMassUnitName(cell: string): boolean {
  return toMassUnit(parseUnit(cell)) !== undefined;
}

function getStatedUnit(table: Table, column: Column): Unit | undefined {
  return column.unit ?? parseQuantity(sampleColumn(table, column)[0] ?? '')?.unit;
}

function isFoodLog(table: Table): boolean {
  const names = table.columns.map(({ name }) => name);
  return (
    listColumns(table, 'nutrient').length > 0 ||
    (names.includes('calories') && names.includes('protein'))
  );
}

/** Prefers a percentage to a mass, and ignores dietary fat. */
function findBodyFatColumn(table: Table): Column | undefined {
  const candidates = (['bodyFat', 'fatMass', 'ambiguousFat'] as const)
    .flatMap((role) => listColumns(table, role))
    .filter((column) => sampleColumn(table, column).length > 0)
    .filter((column) => {
      const unit = getStatedUnit(table, column);
      if (DIETARY_FAT_WORDS.has(column.coreName)) {
        return unit !== 'g' && !isFoodLog(table);
      }
      return unit !== undefined || !hasRole(column, 'ambiguousFat');
    });
  return candidates.find((column) => !toMassUnit(getStatedUnit(table, column))) ?? candidates[0];
}

/** Beside `weight_kg`, a unit column is the other app's display setting, and is not read. */
export function findUnitColumn(table: Table, weight: Column | undefined): Column | undefined {
  if (weight?.unit) {
    return undefined;
  }
  const nextColumn = weight && table.columns[weight.index + 1];
  const samples = sampleColumn(table, nextColumn);
  const holdsUnits = samples.length > 0 && samples.every(isMassUnitName);
  return holdsUnits ? nextColumn : findColumn(table, 'unit', isMassUnitName);
}

/** Also accepts a column of clock times without a title directly after the date. */
function findTimeColumn(table: Table, date: Column | undefined): Column | undefined {
  const nextColumn = date && table.columns[date.index + 1];
  const isClockTime = (cell: string): unknown => cell.includes(':') && parseTime(cell);
  if (nextColumn?.name === '' && sampleColumn(table, nextColumn).some(isClockTime)) {
    return nextColumn;
  }
  const otherColumns = table.columns.filter((column) => column !== date);
  return findColumn({ ...table, columns: otherColumns }, 'time', parseTime);
}

/** A `Name` column in which no value repeats names the entries, not people. */
function findProfileColumn(table: Table): Column | undefined {
  const column = findColumn(table, 'profile');
  const samples = sampleColumn(table, column);
  const namesEntries =
    samples.length > MAX_SINGLE_ROW_PROFILE_COUNT && new Set(samples).size === samples.length;
  return namesEntries ? undefined : column;
}

function inferInjectionColumns(table: Table, date: Column | undefined): MappedColumns {
  const drug = findColumn(table, 'drug', isDrugCell);
  const dose =
    table.columns.find(({ name, unit }) => name === '' && unit === 'mg') ??
    findColumn(table, 'dose', (cell) => /\d/.test(cell));
  if (!drug || !(dose || sampleColumn(table, drug).some((cell) => splitDrugCell(cell).doseText))) {
    return {};
  }
  return {
    drug,
    dose,
    doseUnit: findColumn(table, 'doseUnit', (cell) => !isBareNumber(cell) && !isMassUnitName(cell)),
    site: listColumns(table, 'site')[0],
    injectionDate: listColumns(table, 'injectionDate').find(
      (column) => column !== date && sampleColumn(table, column).length > 0,
    ),
    injectionTime: findColumn(table, 'injectionTime', parseTime),
    injectionNote: listColumns(table, 'injectionNote')[0],
    isTaken: findColumn(table, 'isTaken', (cell) => parseFlag(cell) === true),
    status: findColumn(table, 'isTaken', (cell) => parseFlag(cell) === false),
    isSkipped: findColumn(table, 'isSkipped'),
  };
}

export function inferColumns(table: Table): MappedColumns {
  const date = findDateColumn(table);
  const time = findTimeColumn(table, date);
  const weight = isNonMeasurementTitle(getTitle(table)) ? undefined : findWeightColumn(table);
  return {
    date,
    utcOffset: findColumn(table, 'utcOffset', (cell) => parseUtcOffset(cell) !== undefined),
    weight,
    unit: findUnitColumn(table, weight),
    bodyFat: findBodyFatColumn(table),
    leanMass: listColumns(table, 'leanMass').find(
      (column) => column.unit !== '%' && sampleColumn(table, column).length > 0,
    ),
    note: findColumn(table, 'note') ?? listColumns(table, 'note')[0],
    profile: findProfileColumn(table),
    isDeleted: findColumn(table, 'isDeleted'),
    rowType: findColumn(table, 'rowType'),
    isWeightEstimated: findColumn(table, 'isWeightEstimated'),
    isFatEstimated: findColumn(table, 'isFatEstimated'),
    ...inferInjectionColumns(table, date),
    ...(findPreset(table)?.isTimeOfInjection ? { injectionTime: time } : { time }),
  };
}
