import { findProduct } from '../../doses/products';
import { roundToDecimals } from '../../math';
import { MAX_DOSE_MG } from '../../records/injection';
import { isBlankCell, parseFlag, parseText } from '../cells/cellText';
import { appendUnit, parseQuantity } from '../cells/parseQuantity';
import { parseDrugName, splitDrugCell } from '../cells/splitDrugCell';
import type { ImportedInjection } from '../importedRecords';
import type { MappedColumns, MappedField } from '../mapping/mapping';
import { getDoseUnitName } from '../table/columns';
import { getCell, type Row } from '../table/table';
import { createCellError, type CellError } from './cellError';
import type { ReadTimestamp } from './createTimestampReader';

const MCG_PER_MG = 1000;
const LARGEST_PRODUCT_DOSE_MG = 15;
const ITEM_SEPARATOR_PATTERN = /\n| \| /;

type GetItem = (field: MappedField) => string;

function getLargestDoseMg(drug: string): number {
  return findProduct(drug)?.dosesMg.at(-1) ?? LARGEST_PRODUCT_DOSE_MG;
}

/** Returns undefined for a dose of 0. A large number without a unit can be syringe units. */
function parseDoseMg(text: string, drug: string): number | CellError | undefined {
  const quantity = parseQuantity(text);
  if (!quantity || !['mg', 'mcg', undefined].includes(quantity.unit)) {
    return createCellError(text, 'isn’t a dose in mg.');
  }
  if (!quantity.unit && quantity.amount > getLargestDoseMg(drug)) {
    return createCellError(text, 'may not be in mg. Add “mg” to the column name if it is.');
  }
  const doseMg = roundToDecimals(quantity.amount / (quantity.unit === 'mcg' ? MCG_PER_MG : 1), 6);
  if (doseMg < 0 || doseMg > MAX_DOSE_MG) {
    return createCellError(text, `isn’t a dose between 0 and ${MAX_DOSE_MG} mg.`);
  }
  return doseMg || undefined;
}

/** A dose column takes precedence. The name keeps a figure that differs, such as a pen's size. */
function readDrugAndDose(
  getItem: GetItem,
  { dose }: MappedColumns,
): Pick<ImportedInjection, 'drug' | 'doseMg'> | CellError | undefined {
  const drugCell = getItem('drug');
  const parts = splitDrugCell(drugCell);
  const unitName = getItem('doseUnit') || (dose && getDoseUnitName(dose));
  const doseText = isBlankCell(getItem('dose'))
    ? parts.doseText
    : appendUnit(getItem('dose'), unitName);
  if (doseText === '') {
    return dose || isBlankCell(drugCell)
      ? undefined
      : createCellError(drugCell, 'has no dose in mg.');
  }
  const doseMg = parseDoseMg(doseText, parts.drug);
  if (typeof doseMg !== 'number') {
    return doseMg;
  }
  const drug =
    parseDoseMg(parts.doseText, parts.drug) === doseMg ? parts.drug : parseDrugName(drugCell);
  return drug === '' ? createCellError(doseText, 'has no medication name.') : { drug, doseMg };
}

function wasTaken(getItem: GetItem, columns: MappedColumns): boolean {
  const isUnmarked = columns.isTaken !== undefined && isBlankCell(getItem('isTaken'));
  const isDenied = [getItem('isTaken'), getItem('status')].map(parseFlag).includes(false);
  return !isUnmarked && !isDenied && !parseFlag(getItem('isSkipped'));
}

function readInjection(
  row: Row,
  getItem: GetItem,
  columns: MappedColumns,
  readTimestamp: ReadTimestamp,
): ImportedInjection | CellError | undefined {
  if (!wasTaken(getItem, columns)) {
    return undefined;
  }
  const drugAndDose = readDrugAndDose(getItem, columns);
  if (!drugAndDose || 'message' in drugAndDose) {
    return drugAndDose;
  }
  const { date, injectionDate, injectionTime } = columns;
  const timeCell = getItem(injectionTime || injectionDate ? 'injectionTime' : 'time');
  const time = readTimestamp(row, getCell(row, injectionDate ?? date), timeCell);
  if ('message' in time) {
    return time;
  }
  const site = parseText(getItem('site'));
  return {
    injectedAt: time.timestamp,
    ...(time.isDateOnly && { isDateOnly: true }),
    ...drugAndDose,
    ...(site !== '' && { site }),
    note: parseText(getItem(columns.injectionNote ? 'injectionNote' : 'note')),
  };
}

/** A row can list several injections, separated in each of its cells by line breaks or ` | `. */
export function readInjections(
  row: Row,
  columns: MappedColumns,
  readTimestamp: ReadTimestamp,
): (ImportedInjection | CellError)[] {
  const drugCell = getCell(row, columns.drug);
  if (isBlankCell(drugCell) && isBlankCell(getCell(row, columns.dose))) {
    return [];
  }
  const drugs = drugCell.split(ITEM_SEPARATOR_PATTERN);
  return drugs.flatMap((drug, itemIndex) => {
    function getItem(field: MappedField): string {
      const column = columns[field];
      const items = (column && row.cells[column.index]?.split(ITEM_SEPARATOR_PATTERN)) ?? [];
      const item = items.length === drugs.length ? items[itemIndex] : undefined;
      return (field === 'drug' ? drug : item)?.trim() ?? getCell(row, column);
    }
    return readInjection(row, getItem, columns, readTimestamp) ?? [];
  });
}
