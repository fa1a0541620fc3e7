import { isBlankCell } from '../cells/cellText';
import type { DateOrder } from '../cells/parseDate';
import type { StoneNotation } from '../cells/parseDottedStones';
import { parseUnit } from '../cells/parseQuantity';
import type { Column } from '../table/columns';
import type { MassUnit, Unit } from '../vocabulary/unitNames';

export type MappedField =
  | 'date'
  | 'time'
  | 'utcOffset'
  | 'weight'
  | 'unit'
  | 'bodyFat'
  | 'leanMass'
  | 'note'
  | 'profile'
  | 'drug'
  | 'dose'
  | 'doseUnit'
  | 'site'
  /** Set only if injections have a date column of their own. */
  | 'injectionDate'
  | 'injectionTime'
  | 'injectionNote'
  /** Marks the injections that were taken. */
  | 'isTaken'
  /** Marks only the injections that were not taken, with a value such as `Missed`. */
  | 'status'
  | 'isSkipped'
  | 'isDeleted'
  /** Marks the rows that hold no measured weight, with a value such as `Goal`. */
  | 'rowType'
  | 'isWeightEstimated'
  | 'isFatEstimated';

export type MappedColumns = Partial<Record<MappedField, Column>>;

/** How to read a table. An undefined choice is one that the file does not settle. */
export interface Mapping {
  columns: MappedColumns;
  /** A column may hold the weight, and the user has neither chosen nor declined one. */
  isWeightUndecided: boolean;
  /** The unit of the weights that have none in their own row. */
  unit: MassUnit | undefined;
  stoneNotation: StoneNotation | undefined;
  dateOrder: DateOrder | undefined;
  /** The value of the profile column whose rows are read. */
  profileName: string | undefined;
}

/** Returns the unit of a weight that has none in its own cell. */
export function getDefaultUnit(unitCell: string, mapping: Mapping): Unit | undefined {
  return isBlankCell(unitCell) ? mapping.unit : parseUnit(unitCell);
}
