import { toEpochMs } from '../../dates/timestamp';
import { includesPhoto } from '../../photos/photoLists';
import { getCaptureKey } from '../../photos/photoMatching';
import type { HealthSyncState } from '../../records/healthSyncState';
import type { Injection } from '../../records/injection';
import type { Profile } from '../../records/profile';
import type { SideEffectLog } from '../../records/sideEffectLog';
import type { TaperCheckIn } from '../../records/taperCheckIn';
import { isManagedBySync, type PhotoReference, type WeighIn } from '../../records/weighIn';
import { orderByRecency, selectLaterRecord } from './mergeRecords';
import { mergeTexts } from './mergeTexts';

function mergeIds(firstIds: readonly string[], secondIds: readonly string[]): string[] {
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

/** A new phone syncs a sample later than the user entered or corrected it, and must not undo that. */
function orderWeighInsByPrecedence(stored: WeighIn, incoming: WeighIn): [WeighIn, WeighIn] {
  const [later, earlier] = orderByRecency(stored, incoming);
  return isManagedBySync(later) && !isManagedBySync(earlier) ? [earlier, later] : [later, earlier];
}

/** Of two duplicates, a date-only one has no time to keep. */
function selectTimedRecord<Item extends WeighIn | Injection>(primary: Item, secondary: Item): Item {
  return primary.isDateOnly && !secondary.isDateOnly ? secondary : primary;
}

/** A sample that is synced again in another time zone keeps the local date of its first sync. */
function selectWeighInTime(
  primary: WeighIn,
  secondary: WeighIn,
): Pick<WeighIn, 'measuredAt' | 'isDateOnly'> {
  const isSyncedAgain =
    toEpochMs(primary.measuredAt) === toEpochMs(secondary.measuredAt) && isManagedBySync(primary);
  const { measuredAt, isDateOnly } = isSyncedAgain
    ? secondary
    : selectTimedRecord(primary, secondary);
  return { measuredAt, isDateOnly };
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
    ...selectWeighInTime(primary, secondary),
    bodyFatPct: primary.bodyFatPct ?? secondary.bodyFatPct,
    leanKg: primary.leanKg ?? secondary.leanKg,
    externalId: primary.externalId ?? secondary.externalId,
    tagIds: mergeIds(primary.tagIds, secondary.tagIds),
  };
}

export function mergeInjectionPair(stored: Injection, incoming: Injection): Injection {
  const [later, earlier] = orderByRecency(stored, incoming);
  const injection = { ...later, note: mergeTexts(later.note, earlier.note) };
  if (stored.id === incoming.id) {
    return injection;
  }
  const { injectedAt, isDateOnly } = selectTimedRecord(later, earlier);
  return { ...injection, injectedAt, isDateOnly, site: later.site ?? earlier.site };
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

/** The profile that was created first wins, so a freshly onboarded phone replaces no setting. */
export function mergeProfilePair(stored: Profile, incoming: Profile): Profile {
  if (stored.createdAt === incoming.createdAt) {
    return selectLaterRecord(stored, incoming);
  }
  return toEpochMs(stored.createdAt) < toEpochMs(incoming.createdAt) ? stored : incoming;
}

export function mergeHealthSyncStatePair(
  stored: HealthSyncState,
  incoming: HealthSyncState,
): HealthSyncState {
  return {
    ...stored,
    deletedExternalIds: mergeIds(stored.deletedExternalIds, incoming.deletedExternalIds),
    duplicateExternalIds: mergeIds(stored.duplicateExternalIds, incoming.duplicateExternalIds),
  };
}
