import { z } from 'zod';
import type { LocalDate } from '../dates/epochDay';

export const MIN_DATE: LocalDate = '1900-01-01';

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;

export const idSchema = z.string().min(1).max(200);
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso
  .datetime({ offset: true, precision: 0 })
  .regex(SUPPORTED_YEAR_PATTERN)
  .length('YYYY-MM-DDTHH:mm:ss+00:00'.length);

/** The fields of every stored record. `updatedAt` decides which version a merge keeps. */
export const baseRecordSchema = z.object({ id: idSchema, updatedAt: timestampSchema });

/** A record as an editor submits it. The write operation sets `updatedAt`. */
export type Draft<StoredRecord> = Omit<StoredRecord, 'updatedAt'>;
