import { roundToDecimals } from '../math';
import type { Region } from './region';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const MINUS_SIGN = '−';

/** Number pads type Arabic, Persian or full-width digits in the regions that use them. */
function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

/** Parses a typed, unsigned number. A point and a comma are both decimal marks in every region. */
export function parseDecimal(text: string): number | undefined {
  const asciiText = DECIMAL_PATTERN.test(text) ? text : toAsciiDigits(text).trim();
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : undefined;
}

export interface NumberFormatter {
  /** `93.5`, with exactly `decimalCount` decimals. */
  formatDecimal: (value: number, decimalCount: number) => string;
  /** `+0.4`, `−1.2` or `0.0`. */
  formatSignedDecimal: (value: number, decimalCount: number) => string;
  /** `2.5` or `5`: up to three decimals, without trailing zeros. */
  formatNumber: (value: number) => string;
  /** `3,650`. */
  formatInteger: (value: number) => string;
  /** `1 weigh-in` or `3,650 weigh-ins`. */
  formatCount: (count: number, singularNoun: string, pluralNoun?: string) => string;
  /** `7.5 mg`. */
  formatDose: (doseMg: number) => string;
}

export function createNumberFormatter({ decimalSeparator }: Region): NumberFormatter {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';

  function localizeNumber(text: string): string {
    return text.replace('.', decimalSeparator).replace('-', MINUS_SIGN);
  }

  function formatDecimal(value: number, decimalCount: number): string {
    return localizeNumber(roundToDecimals(value, decimalCount).toFixed(decimalCount));
  }

  function formatNumber(value: number): string {
    return localizeNumber(String(roundToDecimals(value, 3)));
  }

  function formatInteger(value: number): string {
    return formatDecimal(value, 0).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  }

  return {
    formatDecimal,
    formatNumber,
    formatInteger,
    formatSignedDecimal: (value, decimalCount) =>
      (roundToDecimals(value, decimalCount) > 0 ? '+' : '') + formatDecimal(value, decimalCount),
    formatCount: (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
      `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`,
    formatDose: (doseMg) => `${formatNumber(doseMg)} mg`,
  };
}
