import fc from 'fast-check';
import { journalArbitrary } from '../../../../test/backup/journalArbitrary';
import { NOW, WRITE_CONTEXT } from '../../../../test/builders';
import { findChapter } from '../../chapters/findChapter';
import type { Journal } from '../../records/journal';
import { getWeighInDay } from '../../records/weighIn';
import { encodeBackupPayload, parseBackupPayload } from '../backupPayload';
import { mergeJournals } from './mergeJournals';

const MERGES = fc
  .sample(fc.tuple(journalArbitrary, journalArbitrary), { seed: 6, numRuns: 300 })
  .map(([stored, incoming]) => ({
    stored,
    incoming,
    merged: mergeJournals(stored, incoming, WRITE_CONTEXT),
  }));

function listTexts({ chapters, injections, sideEffectLogs, taperCheckIns, weighIns }: Journal) {
  return [
    ...[...weighIns, ...injections, ...sideEffectLogs, ...taperCheckIns].map(({ note }) => note),
    ...chapters.map(({ reflection }) => reflection),
  ];
}

function listAssetIds({ weighIns }: Journal) {
  return weighIns.flatMap(({ photos }) => photos.map(({ assetId }) => assetId));
}

describe('mergeJournals on generated journals', () => {
  it('changes nothing when the same backup is merged again', () => {
    for (const { incoming, merged } of MERGES) {
      expect(mergeJournals(merged, incoming, WRITE_CONTEXT)).toEqual(merged);
    }
  });

  it('changes nothing when a journal is merged with itself', () => {
    for (const { stored } of MERGES) {
      expect(mergeJournals(stored, stored, WRITE_CONTEXT)).toEqual(stored);
    }
  });

  it('returns a journal that passes the validation of a backup', () => {
    for (const { merged } of MERGES) {
      const backup = { createdAt: NOW, journal: merged };
      expect(parseBackupPayload(encodeBackupPayload(backup))).toEqual(backup);
    }
  });

  it('keeps every note and reflection', () => {
    for (const { stored, incoming, merged } of MERGES) {
      const mergedText = listTexts(merged).join('\n');
      const inputTexts = [stored, incoming].flatMap(listTexts);
      expect(inputTexts.filter((text) => !mergedText.includes(text))).toEqual([]);
    }
  });

  it('keeps every photo', () => {
    for (const { stored, incoming, merged } of MERGES) {
      expect(new Set(listAssetIds(merged))).toEqual(
        new Set([stored, incoming].flatMap(listAssetIds)),
      );
    }
  });

  it('leaves no dangling tag id', () => {
    for (const { merged } of MERGES) {
      const usedIds = [
        ...merged.weighIns.flatMap(({ tagIds }) => tagIds),
        ...merged.sideEffectLogs.flatMap(({ symptoms }) => symptoms.map(({ key }) => key)),
      ];
      expect(merged.tags.map(({ id }) => id)).toEqual(expect.arrayContaining(usedIds));
    }
  });

  it('keeps every weigh-in in a chapter', () => {
    for (const { merged } of MERGES) {
      const days = merged.weighIns.map(getWeighInDay);
      expect(days.filter((day) => !findChapter(merged.chapters, day))).toEqual([]);
    }
  });
});
