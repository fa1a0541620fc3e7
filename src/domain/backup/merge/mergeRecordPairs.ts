import { toEpochMs } from '../../dates/timestamp';
import { includesPhoto } from '../../photos/photoLists';
import { getCaptureKey } from '../../photos/photoMatching';
import type { HealthSyncState } from '../../records/healthSyncState';
import type { Injection } from '../../records/injection';
import type { Profile } from '../../records/profile';
import type { SideEffectLog } from '../../records/sideEffectLog';
import type { TaperCheckIn } from '../../records/taperCheckIn';
import type { PhotoReference, WeighIn } from '../../records/weighIn';
import { orderByRecency, selectLaterRecord } from './mergeRecords';
import { mergeTexts } from './mergeTexts';

function mergeIds(firstIds: readonly string[], secondIds: readonly string[] = []): string[] {
  return [...new Set([...firstIds, ...secondIds])];
}

/** A photo that was rematched has another asset id in the backup. The stored id is the valid one. */
function mergePhotos(
  storedPhotos: readonly PhotoReference[],
  incomingPhotos: readonly PhotoReference[],
): PhotoReference[] {
  const photos = [...storedPhotos];
  const unpairedKeys = storedPhotos
    .filter((photo) => !includesPhoto(incomingPhotos, photo))
    .map(getCaptureKey);
  for (const photo of incomingPhotos.filter(
    (candidate) => !includesPhoto(storedPhotos, candidate),
  )) {
    const keyIndex = unpairedKeys.indexOf(getCaptureKey(photo));
    if (keyIndex === -1) {
      photos.push(photo);
    } else {
      unpairedKeys.splice(keyIndex, 1);
    }
  }
  return photos;
}

/** A new phone syncs a sample later than the user corrected it, and must not undo the correction. */
function orderWeighInsByPrecedence(stored: WeighIn, incoming: WeighIn): [WeighIn, WeighIn] {
  const [later, earlier] = orderByRecency(stored, incoming);
  const isLaterUneditedSample = later.source === 'health' && !later.isEdited;
  return isLaterUneditedSample && earlier.isEdited ? [earlier, later] : [later, earlier];
}

export function mergeWeighInPair(stored: WeighIn, incoming: WeighIn): WeighIn {
  const [primary, secondary] = orderWeighInsByPrecedence(stored, incoming);
  const weighIn = {
    ...primary,
    note: mergeTexts(primary.note, secondary.note),
    photos: mergePhotos(stored.photos, incoming.photos),
  };
  // A value that only the earlier version of one record has was removed by the user.
  if (stored.id === incoming.id) {
    return weighIn;
  }
  return {
    ...weighIn,
    bodyFatPct: primary.bodyFatPct ?? secondary.bodyFatPct,
    leanKg: primary.leanKg ?? secondary.leanKg,
    externalId: primary.externalId ?? secondary.externalId,
    // Health sync may overwrite or delete an unedited weigh-in, with the text that it gains here.
    isEdited: secondary.source === 'health' ? (primary.isEdited ?? secondary.isEdited) : true,
    tagIds: mergeIds(primary.tagIds, secondary.tagIds),
  };
}

export function mergeInjectionPair(stored: Injection, incoming: Injection): Injection {
  const [later, earlier] = orderByRecency(stored, incoming);
  const site = stored.id === incoming.id ? later.site : (later.site ?? earlier.site);
  return { ...later, site, note: mergeTexts(later.note, earlier.note) };
}

export function mergeSideEffectLogPair(
  stored: SideEffectLog,
  incoming: SideEffectLog,
): SideEffectLog {
  const [later, earlier] = orderByRecency(stored, incoming);
  const laterKeys = later.symptoms.map(({ key }) => key);
  return {
    ...later,
    symptoms: [
      ...later.symptoms,
      ...earlier.symptoms.filter(({ key }) => !laterKeys.includes(key)),
    ],
    note: mergeTexts(later.note, earlier.note),
  };
}

export function mergeCheckInPair(stored: TaperCheckIn, incoming: TaperCheckIn): TaperCheckIn {
  const [later, earlier] = orderByRecency(stored, incoming);
  return { ...later, note: mergeTexts(later.note, earlier.note) };
}

function selectOriginalProfile(stored: Profile, incoming: Profile): Profile {
  if (stored.createdAt === incoming.createdAt) {
    return selectLaterRecord(stored, incoming);
  }
  return toEpochMs(stored.createdAt) < toEpochMs(incoming.createdAt) ? stored : incoming;
}

/** The profile that was created first wins, so a freshly onboarded phone replaces no setting. */
export function mergeProfilePair(stored: Profile, incoming: Profile): Profile {
  const [lastBackupAt] = [stored.lastBackupAt, incoming.lastBackupAt]
    .filter((timestamp) => timestamp !== undefined)
    .sort((first, second) => toEpochMs(second) - toEpochMs(first));
  return { ...selectOriginalProfile(stored, incoming), lastBackupAt };
}

export function mergeHealthSyncStatePair(
  stored: HealthSyncState,
  incoming: HealthSyncState,
): HealthSyncState {
  return {
    ...stored,
    deletedExternalIds: mergeIds(stored.deletedExternalIds, incoming.deletedExternalIds),
    duplicateExternalIds: stored.duplicateExternalIds
      ? mergeIds(stored.duplicateExternalIds, incoming.duplicateExternalIds)
      : incoming.duplicateExternalIds,
  };
}
