import { z } from 'zod';
import type { Timestamp } from '../dates/timestamp';
import { baseRecordSchema, timestampSchema } from './fields';

export const healthSyncStateSchema = baseRecordSchema.extend({
  id: z.literal('healthSync'),
  isEnabled: z.boolean(),
  /** Opaque read positions by sample type. They are valid only on the phone that issued them. */
  anchors: z.record(z.string(), z.string()),
  /** The `externalId` of each synced weigh-in that the user deleted. */
  deletedExternalIds: z.array(z.string()),
  /**
   * The id of each sample that was skipped as a duplicate. It stays skipped after the user edits
   * or deletes the weigh-in that it matched.
   */
  duplicateExternalIds: z.array(z.string()),
  lastSyncedAt: timestampSchema.optional(),
});

export type HealthSyncState = z.infer<typeof healthSyncStateSchema>;

export function createHealthSyncState(updatedAt: Timestamp): HealthSyncState {
  return {
    id: 'healthSync',
    isEnabled: false,
    anchors: {},
    deletedExternalIds: [],
    duplicateExternalIds: [],
    updatedAt,
  };
}
