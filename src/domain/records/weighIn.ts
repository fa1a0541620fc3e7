import { z } from 'zod';
import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { baseRecordSchema, idSchema, timestampSchema } from './fields';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
export const MIN_BODY_FAT_PCT = 2;
export const MAX_BODY_FAT_PCT = 70;

export const weightKgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);
export const bodyFatPctSchema = z.number().min(MIN_BODY_FAT_PCT).max(MAX_BODY_FAT_PCT);

/** `takenAt` (at offset +00:00) and the size identify the photo when `assetId` has changed. */
const photoReferenceSchema = z.object({
  assetId: z.string().min(1),
  takenAt: timestampSchema,
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
});

export const weighInSchema = baseRecordSchema.extend({
  measuredAt: timestampSchema,
  /** The source gave no time, so the time in `measuredAt` is a placeholder. */
  isDateOnly: z.boolean().optional(),
  weightKg: weightKgSchema,
  bodyFatPct: bodyFatPctSchema.optional(),
  leanKg: z.number().positive().max(MAX_WEIGHT_KG).optional(),
  source: z.enum(['manual', 'health', 'import']),
  externalId: z.string().min(1).optional(),
  /** The user changed the record after it was created. Health sync then leaves it as it is. */
  isEdited: z.boolean().optional(),
  note: z.string(),
  tagIds: z.array(idSchema),
  photos: z.array(photoReferenceSchema),
});

export type PhotoReference = z.infer<typeof photoReferenceSchema>;
export type WeighIn = z.infer<typeof weighInSchema>;

export function getWeighInDay(weighIn: Pick<WeighIn, 'measuredAt'>): EpochDay {
  return toEpochDay(weighIn.measuredAt);
}

/** Health sync updates and removes only the weigh-ins that it added and the user never edited. */
export function isManagedBySync({
  source,
  isEdited,
}: Pick<WeighIn, 'source' | 'isEdited'>): boolean {
  return source === 'health' && !isEdited;
}
