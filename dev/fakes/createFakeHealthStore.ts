import { isDayInRange } from '../../src/domain/dates/epochDay';
import type {
  DailyHeartRate,
  HealthSample,
  HeartRateType,
  SampleType,
} from '../../src/domain/health/healthSample';
import type { Clock } from '../../src/services/Clock';
import type { HealthPermission, HealthStore } from '../../src/services/HealthStore';

export interface FakeHealthStore extends HealthStore {
  /** Mutable. */
  state: {
    permission: HealthPermission;
    /** The user's answer to the permission prompt. `failed` rejects. */
    promptAnswer: 'granted' | 'denied' | 'failed';
    pageSize: number;
    /** Every read rejects once this many more have succeeded. */
    remainingReadCount: number;
    heartRates: Record<HeartRateType, DailyHeartRate[]>;
  };
  /** Adds a sample, by default at the current time, or replaces the one with the same id. */
  upsertSample: (type: SampleType, sample: Partial<HealthSample> & { value: number }) => void;
  deleteSample: (type: SampleType, sampleId: string) => void;
  /** Removes every sample and heart rate, without reporting deletions. */
  clearSamples: () => void;
  expireAnchors: () => void;
  /** Keeps reads pending until the returned function is called. */
  pauseReads: () => () => void;
}

interface SampleTable {
  samplesById: Map<string, HealthSample>;
  /** The id of each upsert and deletion, in order. An anchor holds an index into it. */
  changedIds: string[];
}

function createSampleTables(): Record<SampleType, SampleTable> {
  const createTable = (): SampleTable => ({ samplesById: new Map(), changedIds: [] });
  return { weight: createTable(), bodyFat: createTable(), leanMass: createTable() };
}

export function createFakeHealthStore(clock: Clock): FakeHealthStore {
  const state: FakeHealthStore['state'] = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pageSize: 1000,
    remainingReadCount: Infinity,
    heartRates: { resting: [], mean: [] },
  };
  let tables = createSampleTables();
  let anchorGeneration = 0;
  let resumption = Promise.resolve();

  async function beginRead(): Promise<void> {
    await resumption;
    if (state.permission !== 'granted' || state.remainingReadCount <= 0) {
      throw new Error(`Health store read failed with permission ${state.permission}`);
    }
    state.remainingReadCount -= 1;
  }

  return {
    state,
    displayName: 'Apple Health',
    permissionInstructions: 'In the Health app, tap your picture, then Apps, then Weight Journal.',
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.promptAnswer === 'failed') {
        throw new Error('Injected permission request failure');
      }
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer;
      }
    },
    openPermissionSettings: async () => undefined,

    readChanges: async (type, anchor = `${anchorGeneration}:0`) => {
      await beginRead();
      const [generation, startIndex = 0] = anchor.split(':').map(Number);
      if (generation !== anchorGeneration) {
        return { status: 'anchorExpired' };
      }
      const { samplesById, changedIds } = tables[type];
      const pageIds = changedIds.slice(startIndex, startIndex + state.pageSize);
      const endIndex = startIndex + pageIds.length;
      return {
        status: 'read',
        samples: pageIds.flatMap((id) => samplesById.get(id) ?? []),
        deletedIds: pageIds.filter((id) => !samplesById.has(id)),
        nextAnchor: `${anchorGeneration}:${endIndex}`,
        hasMore: endIndex < changedIds.length,
      };
    },
    readSamples: async (type, { startEpochMs, endEpochMs }) => {
      await beginRead();
      return [...tables[type].samplesById.values()].filter(
        ({ epochMs }) => epochMs >= startEpochMs && epochMs < endEpochMs,
      );
    },
    readDailyHeartRates: async (type, range) => {
      await beginRead();
      return state.heartRates[type].filter(({ day }) => isDayInRange(day, range));
    },

    upsertSample: (type, fields) => {
      const { samplesById, changedIds } = tables[type];
      const sample = { id: `${type}-${changedIds.length}`, epochMs: clock.getEpochMs(), ...fields };
      samplesById.set(sample.id, sample);
      changedIds.push(sample.id);
    },
    deleteSample: (type, sampleId) => {
      tables[type].samplesById.delete(sampleId);
      tables[type].changedIds.push(sampleId);
    },
    clearSamples: () => {
      tables = createSampleTables();
      state.heartRates = { resting: [], mean: [] };
      anchorGeneration += 1;
    },
    expireAnchors: () => {
      anchorGeneration += 1;
    },
    pauseReads: () => {
      let resumeReads: () => void;
      resumption = new Promise((resolve) => {
        resumeReads = resolve;
      });
      return () => resumeReads();
    },
  };
}
