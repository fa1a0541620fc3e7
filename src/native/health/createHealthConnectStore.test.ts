import * as healthConnect from 'react-native-health-connect';
import { createNamedTimeZone } from '../../../dev/fakes/createNamedTimeZone';
import { toEpochDay } from '../../domain/dates/epochDay';
import { createHealthConnectStore } from './createHealthConnectStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  aggregateGroupByPeriod: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(healthConnect);
const RECORD_TYPES = ['Weight', 'BodyFat', 'LeanBodyMass', 'RestingHeartRate', 'HeartRate'];
const RECORD_TIME = '2027-01-08T07:00:00.250Z';
const INTERVAL = { startEpochMs: 0, endEpochMs: 1000 };
const DAY_RANGE = { startDay: toEpochDay('2027-01-07'), endDay: toEpochDay('2027-01-08') };

let store: ReturnType<typeof createHealthConnectStore>;

function buildReadPermissions(recordTypes: string[]) {
  return recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

function buildRecord(id: string, fields: object = { weight: { inKilograms: 80.5 } }) {
  return { time: RECORD_TIME, zoneOffset: null, metadata: { id }, ...fields };
}

function buildChanges(overrides = {}) {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'next',
    changesTokenExpired: false,
    hasMore: false,
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  store = createHealthConnectStore(createNamedTimeZone('Asia/Tokyo'));
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockResolvedValue(buildReadPermissions(RECORD_TYPES));
  library.getChanges.mockResolvedValue(buildChanges());
  library.readRecords.mockResolvedValue({ records: [], pageToken: null });
});

describe('permission', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'unavailable'],
    [3, 'granted'],
  ])('maps SDK status %i to %s', async (status, expectedPermission) => {
    library.getSdkStatus.mockResolvedValue(status);

    await expect(store.getPermission()).resolves.toBe(expectedPermission);
  });

  it('is undetermined without a grant before the prompt', async () => {
    library.getGrantedPermissions.mockResolvedValue([]);

    await expect(store.getPermission()).resolves.toBe('undetermined');
  });

  it('is denied when the prompt grants everything but weight', async () => {
    library.getGrantedPermissions.mockResolvedValue(buildReadPermissions(RECORD_TYPES.slice(1)));

    await store.requestPermission();

    await expect(store.getPermission()).resolves.toBe('denied');
  });

  it('requests read access only, including the history', async () => {
    await store.requestPermission();

    expect(library.requestPermission).toHaveBeenCalledWith(
      buildReadPermissions([...RECORD_TYPES, 'ReadHealthDataHistory']),
    );
  });
});

describe('readChanges without an anchor', () => {
  it.each([null, ''])('reads every page up to the page token %j', async (lastPageToken) => {
    library.readRecords.mockImplementation(async (_, { pageToken }) =>
      pageToken === 'page-2'
        ? { records: [buildRecord('second')], pageToken: lastPageToken }
        : { records: [buildRecord('first')], pageToken: 'page-2' },
    );

    await expect(store.readChanges('weight', undefined)).resolves.toMatchObject({
      samples: [{ id: 'first' }, { id: 'second' }],
    });
  });

  it('returns a token from before the backfill', async () => {
    library.readRecords.mockImplementation(async () => {
      library.getChanges.mockResolvedValue(buildChanges({ nextChangesToken: 'after-backfill' }));
      return { records: [] };
    });

    await expect(store.readChanges('weight', undefined)).resolves.toMatchObject({
      nextAnchor: 'next',
    });
  });

  it('returns no anchor for a denied type', async () => {
    library.getGrantedPermissions.mockResolvedValue(buildReadPermissions(['Weight']));

    await expect(store.readChanges('bodyFat', undefined)).resolves.toMatchObject({
      nextAnchor: undefined,
      hasMore: false,
    });
  });
});

describe('readChanges with an anchor', () => {
  it('passes the anchor as the changes token', async () => {
    await store.readChanges('weight', 'previous');

    expect(library.getChanges).toHaveBeenCalledWith({ changesToken: 'previous' });
  });

  it('converts a page of changes', async () => {
    library.getChanges.mockResolvedValue(
      buildChanges({
        upsertionChanges: [{ record: { ...buildRecord('added'), recordType: 'Weight' } }],
        deletionChanges: [{ recordId: 'deleted' }],
        hasMore: true,
      }),
    );

    await expect(store.readChanges('weight', 'previous')).resolves.toEqual({
      status: 'read',
      samples: [{ id: 'added', epochMs: Date.parse(RECORD_TIME), value: 80.5 }],
      deletedIds: ['deleted'],
      nextAnchor: 'next',
      hasMore: true,
    });
  });

  it('reports an expired token', async () => {
    library.getChanges.mockResolvedValue(buildChanges({ changesTokenExpired: true }));

    await expect(store.readChanges('weight', 'old')).resolves.toEqual({ status: 'anchorExpired' });
  });
});

describe('readSamples', () => {
  it.each([
    ['bodyFat', { percentage: 25 }, { value: 25 }],
    ['leanMass', { mass: { inKilograms: 60 } }, { value: 60 }],
    [
      'bodyFat',
      { percentage: 25, zoneOffset: { id: '-03:30', totalSeconds: -12_600 } },
      { utcOffsetMinutes: -210 },
    ],
  ])('converts a %s record with %j', async (type, fields, expectedFields) => {
    library.readRecords.mockResolvedValue({ records: [buildRecord('record', fields)] });

    await expect(store.readSamples(type, INTERVAL)).resolves.toMatchObject([expectedFields]);
  });

  it('does not query a denied type', async () => {
    library.getGrantedPermissions.mockResolvedValue(buildReadPermissions(['Weight']));

    await store.readSamples('bodyFat', INTERVAL);

    expect(library.readRecords).not.toHaveBeenCalled();
  });
});

describe('readDailyHeartRates', () => {
  it('aggregates by day between local midnights', async () => {
    library.aggregateGroupByPeriod.mockResolvedValue([]);

    await store.readDailyHeartRates('resting', DAY_RANGE);

    expect(library.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'RestingHeartRate',
      timeRangeSlicer: { period: 'DAYS', length: 1 },
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-06T15:00:00.000Z',
        endTime: '2027-01-08T15:00:00.000Z',
      },
    });
  });

  it('omits a day that aggregates to 0', async () => {
    library.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-07T00:00', endTime: '2027-01-08T00:00', result: { BPM_AVG: 0 } },
      { startTime: '2027-01-08T00:00', endTime: '2027-01-09T00:00', result: { BPM_AVG: 72 } },
    ]);

    await expect(store.readDailyHeartRates('mean', DAY_RANGE)).resolves.toEqual([
      { day: DAY_RANGE.endDay, bpm: 72 },
    ]);
  });

  it('returns nothing for a denied type', async () => {
    library.getGrantedPermissions.mockResolvedValue(buildReadPermissions(['Weight']));

    await expect(store.readDailyHeartRates('mean', DAY_RANGE)).resolves.toEqual([]);
  });
});
