import { parseFlag, parseText } from './cellText';
import { parseQuantity } from './parseQuantity';

/** Does not match a concentration such as `10 mg/ml`. */
const DOSE_PATTERN = /\(?((?:\d{1,6}(?:[.,]\d{1,6})?|\.\d{1,6}) ?(?:mg|mcg))\b(?! ?\/)\)?/i;

/** Splits `Mounjaro® 2.5 mg` into `Mounjaro` and `2.5 mg`. Either part can be empty. */
export function splitDrugCell(cell: string): { drug: string; doseText: string } {
  const text = parseDrugName(cell);
  const match = DOSE_PATTERN.exec(text);
  if (!match) {
    return { drug: text, doseText: '' };
  }
  const drug = text
    .replace(DOSE_PATTERN, '')
    .trim()
    .replace(/^[-–,:]|[-–,:]$/g, '');
  return { drug: drug.trim(), doseText: match[1] ?? '' };
}

/** A column titled `Shot` can also hold a counter or a check mark. */
export function isDrugCell(cell: string): boolean {
  return parseQuantity(cell) === undefined && parseFlag(cell) === undefined;
}

export function parseDrugName(cell: string): string {
  return parseText(cell)
    .replace(/[®™]|\.$/g, '')
    .trim();
}
