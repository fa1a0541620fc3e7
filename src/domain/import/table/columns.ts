import { normalizeCell } from '../cells/cellText';
import { COLUMN_NAMES, type ColumnRole } from '../vocabulary/columnNames';
import { UNIT_BY_NAME, type Unit } from '../vocabulary/unitNames';
import { FILLER_WORDS, SYRINGE_UNIT_WORDS } from '../vocabulary/words';

const MAX_TITLE_LENGTH = 200;
const NAMESPACE_PATTERN = /^(?:hkquantitytypeidentifier|com\.[\w.]+\.)/i;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
/** A unit that a change of letter case has joined to its name, as in `WEIGHTKG`. */
const JOINED_UNIT_PATTERN = /(kg|lbs?|mg|pct|percent|percentage)$/;
/** Includes the symbols for a percentage, a difference and a goal. Others are decoration. */
const WORD_PATTERN = /[a-z\d\u00df-\u1fff\u3040-\ud7ff]+|\+ ?\/? ?-|[%±∆]|🎯|🏁/g;

/** A column title, a JSON key or a metric name, analyzed for vocabulary lookups. */
export interface Label {
  title: string;
  /** The normalized words of `title`, without units. */
  words: readonly string[];
  /** `words`, joined without spaces. */
  name: string;
  /** `name` without filler words. */
  coreName: string;
  unit: Unit | undefined;
}

export interface Column extends Label {
  index: number;
}

const NAMES_BY_ROLE = new Map(
  Object.entries(COLUMN_NAMES).map(([role, names]) => [role, names.replace(/\s/g, '').split(',')]),
);

function findUnit(words: readonly string[]): Unit | undefined {
  const units = [...new Set(words.flatMap((word) => UNIT_BY_NAME.get(word) ?? []))];
  if (units.join('+') === 'st+lb') {
    return 'st+lb';
  }
  return units.length === 1 ? units[0] : undefined;
}

export function parseLabel(text: string): Label {
  const title = text.slice(0, MAX_TITLE_LENGTH).trim();
  const spacedTitle = title.replace(NAMESPACE_PATTERN, '').replace(CAMEL_CASE_PATTERN, '$1 $2');
  const allWords =
    normalizeCell(spacedTitle).replace(JOINED_UNIT_PATTERN, ' $1').match(WORD_PATTERN) ?? [];
  const words = allWords.filter((word) => !UNIT_BY_NAME.has(word));
  return {
    title,
    words,
    name: words.join(''),
    coreName: words.filter((word) => !FILLER_WORDS.has(word)).join(''),
    unit: findUnit(allWords),
  };
}

/** Uses no spread, which gives each column its own hidden class in V8 and slows every getCell. */
export function createColumn(text: string, index: number): Column {
  const { title, words, name, coreName, unit } = parseLabel(text);
  return { index, title: title || `Column ${index + 1}`, words, name, coreName, unit };
}

/** Returns the position of `label` among the names of `role`, or -1. */
export function getNameRank({ name, coreName }: Label, role: ColumnRole): number {
  const names = NAMES_BY_ROLE.get(role) ?? [];
  return names.includes(name) ? names.indexOf(name) : names.indexOf(coreName);
}

export function hasRole(label: Label, ...roles: ColumnRole[]): boolean {
  return roles.some((role) => getNameRank(label, role) >= 0);
}

export function getDoseUnitName({ unit, words }: Label): string | undefined {
  return unit ?? words.find((word) => SYRINGE_UNIT_WORDS.has(word));
}

export function hasWordFrom({ words }: Label, wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}
