import { z } from 'zod';
import { doRangesOverlap } from '../dates/epochDay';
import type { Timestamp } from '../dates/timestamp';
import { getChapterRange } from '../records/chapter';
import { timestampSchema } from '../records/fields';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type Journal,
} from '../records/journal';
import { areJsonValuesEqual } from './areJsonValuesEqual';
import { BackupError } from './BackupError';
import { sortRecords } from './sortRecords';

export interface Backup {
  createdAt: Timestamp;
  journal: Journal;
}

/** Object.fromEntries loses the relation between each collection's name and its value's type. */
function mapCollections<Result extends Record<CollectionName, unknown>>(
  getValue: (collectionName: CollectionName) => unknown,
): Result {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Result;
}

const backupSchema = z.object({
  createdAt: timestampSchema,
  journal: z.object(
    mapCollections<{ [Name in CollectionName]: z.ZodType<Journal[Name]> }>((name) =>
      z.array(RECORD_SCHEMAS[name]),
    ),
  ),
});

/** Health anchors are left out, and the profile names this backup as its last one. */
export function createBackup(journal: Journal, createdAt: Timestamp): Backup {
  return {
    createdAt,
    journal: {
      ...journal,
      profiles: journal.profiles.map((profile) => ({ ...profile, lastBackupAt: createdAt })),
      healthSyncStates: journal.healthSyncStates.map((state) => ({ ...state, anchors: {} })),
    },
  };
}

export function encodeBackupPayload(backup: Backup): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(JSON.stringify(backup));
}

function decodeJson(payload: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(payload));
  } catch {
    // The original error is dropped because its message can quote the plaintext.
    throw new BackupError('invalidContent', 'payload must be JSON in UTF-8');
  }
}

function assertJournalInvariants(journal: Journal): void {
  const { chapters, profiles } = journal;
  if (profiles.length !== 1) {
    throw new BackupError('invalidContent', `profiles.length must be 1, got ${profiles.length}`);
  }
  for (const name of COLLECTION_NAMES) {
    if (new Set(journal[name].map(({ id }) => id)).size < journal[name].length) {
      throw new BackupError('invalidContent', `The ids in ${name} must be unique`);
    }
  }
  chapters.forEach((chapter, index) => {
    const nextChapter = chapters[index + 1];
    if (nextChapter && doRangesOverlap(getChapterRange(chapter), getChapterRange(nextChapter))) {
      throw new BackupError('invalidContent', `Chapter ${chapter.id} overlaps ${nextChapter.id}`);
    }
  });
}

/** Throws a BackupError unless every value in `payload` can be stored exactly as it is. */
export function parseBackupPayload(payload: Uint8Array): Backup {
  const input = decodeJson(payload);
  const { data, error } = backupSchema.safeParse(input);
  if (error) {
    throw new BackupError('invalidContent', z.prettifyError(error));
  }
  // zod strips unknown fields. A later release can add one without changing the format version.
  if (!areJsonValuesEqual(input, data)) {
    throw new BackupError('newerFormat', 'payload has a field that no record schema declares');
  }

  const journal = mapCollections<Journal>((name) => sortRecords(name, data.journal[name]));
  assertJournalInvariants(journal);
  return { createdAt: data.createdAt, journal };
}
