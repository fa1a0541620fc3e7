import type { DateOrder } from '../cells/parseDate';
import type { MassUnit } from './unitNames';

/** Facts about an export that its files do not state. */
export interface Preset {
  appName: string;
  /** The preset applies to a table that has all of these, written as `Column.name`. */
  columnNames: readonly string[];
  /** Further restricts the preset to tables whose first date matches. */
  datePattern?: RegExp;
  unit?: MassUnit;
  dateOrder?: DateOrder;
  /** Times without an offset are UTC. */
  isUtc?: boolean;
  /** The time column belongs to the injection, and the weight has only a date. */
  isTimeOfInjection?: boolean;
}

export const PRESETS: readonly Preset[] = [
  {
    appName: 'Fitbit Takeout',
    columnNames: ['logid', 'weight', 'date'],
    // Fitbit's web API has the same keys, with ISO dates and a unit that depends on the request.
    datePattern: /^\d\d\/\d\d\/\d\d$/,
    unit: 'lb',
    dateOrder: 'mdy',
  },
  {
    appName: 'Samsung Health',
    columnNames: ['starttime', 'timeoffset', 'datauuid'],
    unit: 'kg',
    isUtc: true,
  },
  { appName: 'Google Fit', columnNames: ['starttimenanos'], unit: 'kg' },
  { appName: 'Shotsy', columnNames: ['site', 'painlevel'], isTimeOfInjection: true },
];
