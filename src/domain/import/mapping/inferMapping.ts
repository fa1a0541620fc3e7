import { parseDate, readDayAndMonth, type DateOrder } from '../cells/parseDate';
import { hasWordFrom, parseLabel, type Column } from '../table/columns';
import { getCell, type Table } from '../table/table';
import { toMassUnit, type MassUnit } from '../vocabulary/unitNames';
import { UNIT_WORDS, WEIGHT_WORDS } from '../vocabulary/words';
import { findPreset } from './findPreset';
import { listWeightColumns } from './findWeightColumn';
import { findUnitColumn, inferColumns } from './inferColumns';
import type { MappedField, Mapping } from './mapping';

/** Matches the name of `DD/MM/YYYY`, `TT.MM.JJJJ` and `jj/mm/aaaa`. */
const DAY_FIRST_TITLE_PATTERN = /ddmm|ttmm|jjmmaa/;

/** Reads `#Units: kg` or `Weight log (kg)`. A caption with a number, such as a goal, is ignored. */
function findCaptionUnit({ captions }: Table): MassUnit | undefined {
  const units = captions
    .filter((caption) => !/\d/.test(caption))
    .map(parseLabel)
    .filter(
      (label) =>
        hasWordFrom(label, UNIT_WORDS) || (hasWordFrom(label, WEIGHT_WORDS) && label.unit !== 'st'),
    )
    .flatMap(({ unit }) => toMassUnit(unit) ?? []);
  return new Set(units).size === 1 ? units[0] : undefined;
}

function inferUnit(table: Table, weight: Column | undefined): MassUnit | undefined {
  return toMassUnit(weight?.unit) ?? findCaptionUnit(table) ?? findPreset(table)?.unit;
}

/** Returns the order that valid dates with a day above 12 prove, unless they prove both. */
function inferDateOrder(table: Table, date: Column | undefined): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  for (const row of table.rows) {
    const cell = getCell(row, date);
    const numbers = readDayAndMonth(cell);
    if (numbers && Math.max(...numbers) > 12) {
      const order = numbers[0] > 12 ? 'dmy' : 'mdy';
      if (!provenOrders.has(order) && parseDate(cell, order)) {
        provenOrders.add(order);
      }
    }
  }
  if (provenOrders.size > 0) {
    return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
  }
  if (DAY_FIRST_TITLE_PATTERN.test(date?.name ?? '')) {
    return 'dmy';
  }
  return date?.name.includes('mmddyy') ? 'mdy' : findPreset(table)?.dateOrder;
}

export function inferMapping(table: Table): Mapping {
  const columns = inferColumns(table);
  return {
    columns,
    isWeightUndecided: !columns.weight && listWeightColumns(table).length > 0,
    unit: inferUnit(table, columns.weight),
    stoneNotation: undefined,
    dateOrder: inferDateOrder(table, columns.date),
    profileName: undefined,
  };
}

/** Assigns `column` to `field`, and infers the choice that depends on that field again. */
export function assignColumn(
  table: Table,
  mapping: Mapping,
  field: MappedField,
  column: Column | undefined,
): Mapping {
  const columns = { ...mapping.columns, [field]: column };
  switch (field) {
    case 'date':
      return { ...mapping, columns, dateOrder: inferDateOrder(table, column) };
    case 'weight':
      return {
        ...mapping,
        columns: { ...columns, unit: findUnitColumn(table, column) },
        isWeightUndecided: false,
        unit: inferUnit(table, column),
        stoneNotation: undefined,
      };
    case 'profile':
      return { ...mapping, columns, profileName: undefined };
    default:
      return { ...mapping, columns };
  }
}
