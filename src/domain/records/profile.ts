import { z } from 'zod';
import type { Timestamp } from '../dates/timestamp';
import { WEIGHT_UNITS, type WeightUnit } from '../weight/units';
import { baseRecordSchema, localDateSchema, timestampSchema } from './fields';
import { intervalDaysSchema } from './injection';
import { weightKgSchema } from './weighIn';

export const MIN_HEIGHT_CM = 90;
export const MAX_HEIGHT_CM = 250;
export const MIN_MAINTENANCE_RANGE_KG = 0.4;
export const MAX_MAINTENANCE_RANGE_KG = 10;

const DEFAULT_MAINTENANCE_RANGE_KG = 2;
const DEFAULT_DOSE_INTERVAL_DAYS = 7;

export const profileSchema = baseRecordSchema.extend({
  id: z.literal('profile'),
  unit: z.enum(WEIGHT_UNITS),
  heightCm: z.number().min(MIN_HEIGHT_CM).max(MAX_HEIGHT_CM).optional(),
  goalKg: weightKgSchema.optional(),
  goalMode: z.enum(['reach', 'maintain']),
  /** The distance from `goalKg` to each end of the maintenance range. */
  maintenanceRangeKg: z.number().min(MIN_MAINTENANCE_RANGE_KG).max(MAX_MAINTENANCE_RANGE_KG),
  /** Progress and milestones count from the first weigh-in on or after this date. */
  startDate: localDateSchema.optional(),
  glp1Mode: z.boolean(),
  doseIntervalDays: intervalDaysSchema,
  blurPhotos: z.boolean(),
  hideWeightInWidgets: z.boolean(),
  isOnboarded: z.boolean(),
  lastBackupAt: timestampSchema.optional(),
  disclaimerAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export function createProfile(unit: WeightUnit, createdAt: Timestamp): Profile {
  return {
    id: 'profile',
    unit,
    goalMode: 'reach',
    maintenanceRangeKg: DEFAULT_MAINTENANCE_RANGE_KG,
    glp1Mode: false,
    doseIntervalDays: DEFAULT_DOSE_INTERVAL_DAYS,
    blurPhotos: false,
    hideWeightInWidgets: false,
    isOnboarded: false,
    disclaimerAcceptedAt: createdAt,
    createdAt,
    updatedAt: createdAt,
  };
}
