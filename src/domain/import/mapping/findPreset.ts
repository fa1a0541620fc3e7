import { findColumn, sampleColumn, type Table } from '../table/table';
import { PRESETS, type Preset } from '../vocabulary/presets';

export function findPreset(table: Table): Preset | undefined {
  const names = table.columns.map(({ name }) => name);
  const [firstDate = ''] = sampleColumn(table, findColumn(table, 'date'));
  return PRESETS.find(
    ({ columnNames, datePattern }) =>
      columnNames.every((name) => names.includes(name)) && (datePattern?.test(firstDate) ?? true),
  );
}
