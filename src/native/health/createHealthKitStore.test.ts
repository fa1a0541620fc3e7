import * as healthKit from '@kingstinct/react-native-healthkit';
import { createNamedTimeZone } from '../../../dev/fakes/createNamedTimeZone';
import { toEpochDay } from '../../domain/dates/epochDay';
import { createHealthKitStore } from './createHealthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(healthKit);
const store = createHealthKitStore(createNamedTimeZone('Asia/Tokyo'));
const SAMPLE_DATE = new Date('2027-01-08T07:00:00Z');
const DAY_RANGE = { startDay: toEpochDay('2027-01-07'), endDay: toEpochDay('2027-01-08') };

function buildQuantitySample(quantity: number) {
  return { uuid: 'sample-uuid', startDate: SAMPLE_DATE, endDate: SAMPLE_DATE, quantity };
}

function mockAnchoredReply(reply) {
  library.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples: [],
    deletedSamples: [],
    newAnchor: 'next',
    ...reply,
  });
}

afterEach(() => jest.resetAllMocks());

describe('permission', () => {
  it.each([
    [false, 2, 'unavailable'],
    [true, 0, 'undetermined'],
    [true, 1, 'undetermined'],
    [true, 2, 'granted'],
  ])('maps availability %s with request status %i to %s', async (isAvailable, status, expected) => {
    library.isHealthDataAvailable.mockReturnValue(isAvailable);
    library.getRequestStatusForAuthorization.mockResolvedValue(status);

    await expect(store.getPermission()).resolves.toBe(expected);
  });

  it('requests read access only', async () => {
    await store.requestPermission();

    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKQuantityTypeIdentifierBodyMass',
        'HKQuantityTypeIdentifierBodyFatPercentage',
        'HKQuantityTypeIdentifierLeanBodyMass',
        'HKQuantityTypeIdentifierRestingHeartRate',
        'HKQuantityTypeIdentifierHeartRate',
      ],
    });
  });
});

describe('readChanges', () => {
  it('queries weight in kilograms from the anchor', async () => {
    mockAnchoredReply({});

    await store.readChanges('weight', 'previous');

    expect(library.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierBodyMass',
      { anchor: 'previous', unit: 'kg', limit: 1000 },
    );
  });

  it('converts a page of samples', async () => {
    mockAnchoredReply({ samples: [buildQuantitySample(80.5)] });

    await expect(store.readChanges('weight', undefined)).resolves.toEqual({
      status: 'read',
      samples: [{ id: 'sample-uuid', epochMs: SAMPLE_DATE.getTime(), value: 80.5 }],
      deletedIds: [],
      nextAnchor: 'next',
      hasMore: true,
    });
  });

  it('reads a body fat of 0.25 as 25%', async () => {
    mockAnchoredReply({ samples: [buildQuantitySample(0.25)] });

    await expect(store.readChanges('bodyFat', undefined)).resolves.toMatchObject({
      samples: [{ value: 25 }],
    });
  });

  it('continues after a page that holds only deletions', async () => {
    mockAnchoredReply({ deletedSamples: [{ uuid: 'deleted-uuid' }] });

    await expect(store.readChanges('weight', 'previous')).resolves.toMatchObject({
      deletedIds: ['deleted-uuid'],
      hasMore: true,
    });
  });

  it.each([undefined, 'previous'])('stays at anchor %s after an empty page', async (anchor) => {
    mockAnchoredReply({});

    await expect(store.readChanges('weight', anchor)).resolves.toMatchObject({
      nextAnchor: anchor,
      hasMore: false,
    });
  });

  it.each([
    'Invalid base64 string: ???',
    'Error recreating HKQueryAnchor object: archive held a different type',
  ])('reports an expired anchor for "%s"', async (message) => {
    library.queryQuantitySamplesWithAnchor.mockRejectedValue(new Error(message));

    await expect(store.readChanges('weight', '???')).resolves.toEqual({ status: 'anchorExpired' });
  });

  it('propagates any other error', async () => {
    const error = new Error('Protected health data is inaccessible');
    library.queryQuantitySamplesWithAnchor.mockRejectedValue(error);

    await expect(store.readChanges('weight', 'previous')).rejects.toBe(error);
  });
});

describe('readSamples', () => {
  it('queries the whole interval without a limit', async () => {
    library.queryQuantitySamples.mockResolvedValue([]);

    await store.readSamples('leanMass', { startEpochMs: 1000, endEpochMs: 2000 });

    expect(library.queryQuantitySamples).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierLeanBodyMass',
      {
        unit: 'kg',
        limit: 0,
        filter: { date: { startDate: new Date(1000), endDate: new Date(2000) } },
      },
    );
  });

  it('reads a body fat of 0.25 as 25%', async () => {
    library.queryQuantitySamples.mockResolvedValue([buildQuantitySample(0.25)]);

    const samples = await store.readSamples('bodyFat', { startEpochMs: 1000, endEpochMs: 2000 });

    expect(samples).toMatchObject([{ value: 25 }]);
  });
});

describe('readDailyHeartRates', () => {
  it('queries daily averages between local midnights', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
    const startDate = new Date('2027-01-07T00:00:00+09:00');
    const endDate = new Date('2027-01-09T00:00:00+09:00');

    await store.readDailyHeartRates('resting', DAY_RANGE);

    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierRestingHeartRate',
      ['discreteAverage'],
      startDate,
      { day: 1 },
      {
        unit: 'count/min',
        filter: { date: { startDate, endDate, strictStartDate: true } },
      },
    );
  });

  it('returns the local days that have an average', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([
      { startDate: new Date('2027-01-07T00:00:00+09:00'), sources: [] },
      {
        startDate: new Date('2027-01-08T00:00:00+09:00'),
        sources: [],
        averageQuantity: { unit: 'count/min', quantity: 71.5 },
      },
    ]);

    await expect(store.readDailyHeartRates('mean', DAY_RANGE)).resolves.toEqual([
      { day: DAY_RANGE.endDay, bpm: 71.5 },
    ]);
  });
});
