import { webcrypto } from 'node:crypto';
import { completeJournal, type JournalSeed } from '../../dev/scenarios/completeJournal';
import { parseBackupEnvelope } from '../../src/domain/backup/backupEnvelope';
import { createBackup } from '../../src/domain/backup/backupPayload';
import { mergeJournals } from '../../src/domain/backup/merge/mergeJournals';
import { sortRecords } from '../../src/domain/backup/sortRecords';
import { COLLECTION_NAMES, type Journal } from '../../src/domain/records/journal';
import { decryptBackup, encryptBackup } from '../../src/features/backup/backupCipher';
import { WRITE_CONTEXT } from '../builders';

export const PASSPHRASE = 'river lantern maple';

/** Earlier than NOW, which is the `updatedAt` of every built record. */
export const EARLIER = '2027-01-05T18:00:00+00:00';

export function sortJournal(journal: Journal) {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, sortRecords(name, journal[name])]),
  ) as Journal;
}

function buildJournal(seed: JournalSeed) {
  return sortJournal(completeJournal(seed, WRITE_CONTEXT));
}

export function buildBackup(seed: JournalSeed = {}) {
  return createBackup(buildJournal(seed), EARLIER);
}

export function buildBackupBytes(seed: JournalSeed = {}, passphrase = PASSPHRASE) {
  return encryptBackup(webcrypto, buildBackup(seed), passphrase);
}

export async function decryptBackupBytes(bytes: Uint8Array, passphrase = PASSPHRASE) {
  return decryptBackup(webcrypto, parseBackupEnvelope(bytes), passphrase);
}

export function mergeSeeds(storedSeed: JournalSeed, incomingSeed: JournalSeed) {
  return mergeJournals(buildJournal(storedSeed), buildJournal(incomingSeed), WRITE_CONTEXT);
}
