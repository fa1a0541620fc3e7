import { POUNDS_PER_STONE } from '../../weight/units';
import type { Unit } from '../vocabulary/unitNames';
import { parseQuantity } from './parseQuantity';

const DECIMAL_PATTERN = /^(\d+)[.,](\d+)/;

/** `13.5` stones is 13 st 7 lb as `decimal`, and 13 st 5 lb as `pounds`. */
export const STONE_NOTATIONS = ['pounds', 'decimal'] as const;
export type StoneNotation = (typeof STONE_NOTATIONS)[number];

export interface DottedStones {
  stones: number;
  /** Text, because `13.1` and `13.10` differ as pounds. */
  decimals: string;
}

/** Reads a weight such as `13.5` stones, whose meaning depends on the StoneNotation. */
export function parseDottedStones(cell: string, defaultUnit?: Unit): DottedStones | undefined {
  const match = parseQuantity(cell, defaultUnit)?.unit === 'st' && DECIMAL_PATTERN.exec(cell);
  return match ? { stones: Number(match[1]), decimals: match[2] ?? '' } : undefined;
}

/** Returns the pounds above the whole stones. */
export function getRemainderPounds({ decimals }: DottedStones, notation: StoneNotation): number {
  return notation === 'pounds' ? Number(decimals) : Number(`0.${decimals}`) * POUNDS_PER_STONE;
}
