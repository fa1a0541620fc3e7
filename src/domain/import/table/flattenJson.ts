import { appendToBucket } from '../../duplicates/appendToBucket';
import { isDateCell } from '../cells/parseDate';
import { memoizeByKey } from '../memoizeByKey';
import { processInBatches, type ReportProgress } from '../processInBatches';
import { MAX_COLUMN_COUNT, RefusalError } from '../refusals';
import { createColumn, hasRole, parseLabel } from './columns';
import { isJsonContainer } from './parseJson';
import { parseMetric } from './pivotMetrics';
import { isNonMeasurementTitle } from './tableTitles';
import { splitIntoTables } from './splitIntoTables';
import type { Table } from './table';

type Fields = ReadonlyMap<string, string>;

interface JsonNode {
  value: unknown;
  /** The key of the enclosing list, which names the table of this node. */
  caption: string;
  /** The dates, units, metric names and profiles that enclosing objects state. */
  inheritedFields: Fields;
}

interface KeyTraits {
  isDateField: boolean;
  isInherited: boolean;
  /** The key is itself a date, as in `{ "2026-03-14": 91.4 }`. */
  isDate: boolean;
  /** The key says what an object holds. Other keys of objects can be record ids. */
  isCaption: boolean;
}

function computeKeyTraits(key: string): KeyTraits {
  const label = parseLabel(key);
  return {
    isDateField: hasRole(label, 'date', 'creationDate'),
    isInherited: hasRole(label, 'date', 'unit', 'metric', 'profile'),
    isDate: isDateCell(key),
    isCaption: parseMetric(key) !== undefined || isNonMeasurementTitle(key),
  };
}

function formatCell(value: unknown): string {
  if (typeof value === 'number' || typeof value === 'boolean') {
    return String(value);
  }
  return typeof value === 'string' ? value : '';
}

function isCellList(value: unknown): boolean {
  return Array.isArray(value) && !value.some(isJsonContainer);
}

function createRecordTable(caption: string, records: readonly Fields[]): Table {
  const keys = new Set<string>();
  records.forEach((fields) => fields.forEach((_, key) => keys.add(key)));
  if (keys.size > MAX_COLUMN_COUNT) {
    throw new RefusalError('tooManyColumns');
  }
  const titles = [...keys];
  return {
    captions: [caption],
    columns: titles.map(createColumn),
    rows: records.map((fields, index) => ({
      rowNumber: index + 1,
      cells: titles.map((key) => fields.get(key) ?? ''),
    })),
  };
}

/** Returns a table for each list of dated objects in `root`, and for each list of lists. */
export async function flattenJson(root: unknown, reportProgress: ReportProgress): Promise<Table[]> {
  const getKeyTraits = memoizeByKey(computeKeyTraits);
  const queue: JsonNode[] = [{ value: root, caption: '', inheritedFields: new Map() }];
  const recordsByCaption = new Map<string, Fields[]>();
  const cellListsByCaption = new Map<string, string[][]>();

  function isDateField(key: string, value: unknown): boolean {
    return getKeyTraits(key).isDateField && isDateCell(formatCell(value));
  }

  /** A group such as `{ "value": 91.4, "unit": "kg" }` belongs to the record that holds it. */
  function isFieldGroup(value: object): boolean {
    return (
      !Array.isArray(value) &&
      Object.entries(value).every(
        ([key, child]) =>
          !getKeyTraits(key).isDate &&
          (isJsonContainer(child) ? isFieldGroup(child) : !isDateField(key, child)),
      )
    );
  }

  function addFields(fields: Map<string, string>, path: string, value: unknown): void {
    if (isJsonContainer(value)) {
      Object.entries(value).forEach(([key, child]) => addFields(fields, `${path} ${key}`, child));
    } else {
      fields.set(path, formatCell(value));
    }
  }

  function enqueueChild(key: string, value: unknown, parentCaption: string, fields: Fields): void {
    const { isDate, isCaption } = getKeyTraits(key);
    queue.push({
      value: isJsonContainer(value) ? value : { value },
      caption: !isDate && (isCaption || Array.isArray(value)) ? key : parentCaption,
      inheritedFields: isDate ? new Map(fields).set('date', key) : fields,
    });
  }

  function visitObject(object: Record<string, unknown>, node: JsonNode): void {
    const keys = Object.keys(object);
    const fields = new Map<string, string>();
    node.inheritedFields.forEach((cell, key) => {
      if (!getKeyTraits(key).isDateField || !keys.some((name) => isDateField(name, object[name]))) {
        fields.set(key, cell);
      }
    });
    const childKeys: string[] = [];
    for (const key of keys) {
      const value = object[key];
      if (getKeyTraits(key).isDate || (isJsonContainer(value) && !isFieldGroup(value))) {
        childKeys.push(key);
      } else {
        addFields(fields, key, value);
      }
    }

    if (childKeys.length > 0) {
      const sharedFields = new Map([...fields].filter(([key]) => getKeyTraits(key).isInherited));
      childKeys.forEach((key) => enqueueChild(key, object[key], node.caption, sharedFields));
    }
    const hasOwnDate = object !== root && keys.some((key) => getKeyTraits(key).isDateField);
    const isWrapper = !hasOwnDate && childKeys.some((key) => !isCellList(object[key]));
    if (!isWrapper) {
      appendToBucket(recordsByCaption, node.caption, fields);
    }
  }

  function visitNode(node: JsonNode): void {
    const { value } = node;
    if (!isJsonContainer(value)) {
      return;
    }
    if (!Array.isArray(value)) {
      visitObject(value, node);
    } else if (!isCellList(value)) {
      value.forEach((item) => queue.push({ ...node, value: item }));
    } else if (value.length <= MAX_COLUMN_COUNT) {
      appendToBucket(cellListsByCaption, node.caption, value.map(formatCell));
    }
  }

  await processInBatches(queue, (nodes) => nodes.forEach(visitNode), reportProgress);
  const cellListTables = [...cellListsByCaption].flatMap(([caption, cellLists]) =>
    splitIntoTables(cellLists.map((cells, index) => ({ rowNumber: index + 1, cells }))).map(
      (table) => ({ ...table, captions: [caption] }),
    ),
  );
  return [...recordsByCaption]
    .map(([caption, records]) => createRecordTable(caption, records))
    .concat(cellListTables);
}
