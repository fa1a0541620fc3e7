import { buildBackup } from '../../../test/backup/backupBuilders';
import {
  buildChapter,
  buildPhoto,
  buildWeighIn,
  buildWeighInSequence,
  NOW,
} from '../../../test/builders';
import { createHealthSyncState } from '../records/healthSyncState';
import { encodeBackupPayload, parseBackupPayload } from './backupPayload';

function parseWithCollections(collections: object) {
  const backup = buildBackup();
  return parseBackupPayload(
    encodeBackupPayload({ ...backup, journal: { ...backup.journal, ...collections } }),
  );
}

describe('createBackup', () => {
  it('removes only the anchors from the health sync state', () => {
    const state = {
      ...createHealthSyncState(NOW),
      isEnabled: true,
      deletedExternalIds: ['sample'],
    };

    const { journal } = buildBackup({
      healthSyncStates: [{ ...state, anchors: { weight: '0:12' } }],
    });

    expect(journal.healthSyncStates).toEqual([state]);
  });
});

describe('parseBackupPayload', () => {
  it('sorts each collection', () => {
    const weighIns = buildWeighInSequence([82, 81, 80]);

    expect(parseWithCollections({ weighIns: [...weighIns].reverse() }).journal.weighIns).toEqual(
      weighIns,
    );
  });

  it.each([
    ['a weight out of range', { weighIns: [buildWeighIn({ weightKg: 401 })] }],
    ['a weight as text', { weighIns: [{ ...buildWeighIn(), weightKg: '80' }] }],
    [
      'an impossible date',
      { weighIns: [buildWeighIn({ measuredAt: '2026-02-30T07:00:00+00:00' })] },
    ],
    ['a repeated id', { weighIns: [buildWeighIn({ id: 'a' }), buildWeighIn({ id: 'a' })] }],
    [
      'overlapping chapters',
      { chapters: [buildChapter(), buildChapter({ startDate: '2027-01-31' })] },
    ],
    ['no profile', { profiles: [] }],
    ['a missing collection', { injections: undefined }],
  ])('rejects %s', (_, collections) => {
    expect(() => parseWithCollections(collections)).toThrow(
      expect.objectContaining({ code: 'invalidContent' }),
    );
  });

  it.each([
    ['collection', { meals: [] }],
    ['field', { weighIns: [{ ...buildWeighIn(), waistCm: 90 }] }],
    [
      'nested field',
      { weighIns: [buildWeighIn({ photos: [{ ...buildPhoto(), caption: 'Front' }] })] },
    ],
  ])('reports an unknown %s as a newer format', (_, collections) => {
    expect(() => parseWithCollections(collections)).toThrow(
      expect.objectContaining({ code: 'newerFormat' }),
    );
  });

  it('rejects invalid UTF-8 inside a note', () => {
    const payload = encodeBackupPayload(buildBackup({ weighIns: [buildWeighIn({ note: '~' })] }));
    payload[payload.indexOf(0x7e)] = 0xff;

    expect(() => parseBackupPayload(payload)).toThrow(
      expect.objectContaining({ code: 'invalidContent' }),
    );
  });
});
