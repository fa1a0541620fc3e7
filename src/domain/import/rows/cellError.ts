import { abbreviateCell } from '../cells/cellText';

/** Why a record cannot be read, in the user's words. */
export interface CellError {
  message: string;
}

/** Returns the error `“cell” predicate`. */
export function createCellError(cell: string, predicate: string): CellError {
  return { message: `“${abbreviateCell(cell)}” ${predicate}` };
}
