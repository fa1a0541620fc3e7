import { WEIGHT_UNITS } from '../../weight/units';
import { isDateCell } from '../cells/parseDate';
import { parseQuantity } from '../cells/parseQuantity';
import { getNameRank, hasRole, hasWordFrom, type Column, type Label } from '../table/columns';
import { findColumn, sampleColumn, type Table } from '../table/table';
import { MASS_UNITS, toMassUnit } from '../vocabulary/unitNames';
import {
  ACTUAL_WORDS,
  DAY_PART_WORDS,
  DERIVED_WEIGHT_WORDS,
  FILLER_WORDS,
  MEASUREMENT_WORDS,
  NON_MEASUREMENT_WORDS,
  WEIGHT_WORDS,
} from '../vocabulary/words';

/** Ranks for titles that are not in the vocabulary, which all rank below those that are. */
const UNIT_ONLY_RANK = 1000;
const QUALIFIED_RANK = 1001;
const AVERAGE_RANK = 1002;

const NEUTRAL_WORD_SETS = [WEIGHT_WORDS, FILLER_WORDS, DAY_PART_WORDS, MEASUREMENT_WORDS];

/** True for `Wedding weight` and `Goal weight`, but not for `Morning weight`. */
export function hasQualifier({ words }: Label): boolean {
  return words.some((word) => !NEUTRAL_WORD_SETS.some((wordSet) => wordSet.has(word)));
}

/** True for `Goal weight`, `Weight change` and the like. */
function isOtherWeight(label: Label): boolean {
  return hasWordFrom(label, NON_MEASUREMENT_WORDS) || hasWordFrom(label, DERIVED_WEIGHT_WORDS);
}

/** Lower is better. -1 is not a weight. */
function getWeightRank(label: Label): number {
  if (label.unit && !toMassUnit(label.unit)) {
    return -1;
  }
  if (label.coreName === '' && WEIGHT_UNITS.some((unit) => label.unit?.startsWith(unit))) {
    return UNIT_ONLY_RANK;
  }
  if (hasRole(label, 'weight')) {
    return getNameRank(label, 'weight');
  }
  if (hasRole(label, 'averageWeight')) {
    return AVERAGE_RANK;
  }
  return hasWordFrom(label, WEIGHT_WORDS) && !isOtherWeight(label) ? QUALIFIED_RANK : -1;
}

function getUnitRank(label: Label): number {
  const unit = toMassUnit(label.unit);
  return unit ? MASS_UNITS.indexOf(unit) : MASS_UNITS.length;
}

function compareWeightColumns(first: Column, second: Column): number {
  return getWeightRank(first) - getWeightRank(second) || getUnitRank(first) - getUnitRank(second);
}

/** Returns the columns that have values and are named as a body weight, best first. */
export function listWeightColumns(table: Table): Column[] {
  const isWorkoutLog = findColumn(table, 'repetitions') !== undefined;
  return table.columns
    .filter((column) => getWeightRank(column) >= 0 && sampleColumn(table, column).length > 0)
    .filter((column) => !isWorkoutLog || column.coreName === 'bodyweight')
    .filter((column) => !hasRole(column, 'value'))
    .sort(compareWeightColumns);
}

/** Returns the only numeric column, if its title and the other columns say nothing about it. */
function findUnnamedWeightColumn(table: Table): Column | undefined {
  const [column, otherColumn] = table.columns.filter(
    (candidate) =>
      (hasRole(candidate, 'value') || !(candidate.name || candidate.unit)) &&
      sampleColumn(table, candidate).some((cell) => parseQuantity(cell) && !isDateCell(cell)),
  );
  const isDescribedByRow = findColumn(table, 'metric') ?? findColumn(table, 'drug');
  return otherColumn || isDescribedByRow ? undefined : column;
}

/** Returns undefined unless the titles settle it, so that the user chooses. */
export function findWeightColumn(table: Table): Column | undefined {
  const candidates = listWeightColumns(table);
  const [best, secondBest] = candidates;
  if (!best) {
    return findUnnamedWeightColumn(table);
  }
  const isTied =
    secondBest &&
    getWeightRank(best) === getWeightRank(secondBest) &&
    (best.unit === secondBest.unit || best.coreName !== secondBest.coreName);
  const hasUnknownQualifier = getWeightRank(best) === QUALIFIED_RANK && hasQualifier(best);
  const actualColumn = candidates.find((column) => hasWordFrom(column, ACTUAL_WORDS)) ?? best;
  return isTied || hasUnknownQualifier || actualColumn !== best ? undefined : best;
}
