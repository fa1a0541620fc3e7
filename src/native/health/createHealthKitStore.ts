import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type QuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { toEpochDay } from '../../domain/dates/epochDay';
import { createTimestampAtInstant, type TimeZone } from '../../domain/dates/timestamp';
import type { HealthSample, SampleType } from '../../domain/health/healthSample';
import type { ChangePage, HealthStore } from '../../services/HealthStore';
import { getLocalDayBounds } from './getLocalDayBounds';

const PAGE_SIZE = 1000;
const NO_LIMIT = 0;

/** HealthKit's `%` unit is a fraction from 0 to 1. */
const QUANTITY_TYPES = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', factor: 100 },
  leanMass: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg', factor: 1 },
} as const;

const HEART_RATE_IDENTIFIERS = {
  resting: 'HKQuantityTypeIdentifierRestingHeartRate',
  mean: 'HKQuantityTypeIdentifierHeartRate',
} as const;

const AUTHORIZATION_REQUEST = {
  toRead: [
    ...Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier),
    ...Object.values(HEART_RATE_IDENTIFIERS),
  ],
};

/** The library's errors have no code. These are the messages of its Anchors.swift. */
const UNDECODABLE_ANCHOR_PATTERN = /Invalid base64 string|Error recreating HKQueryAnchor/;

function toHealthSample(
  type: SampleType,
  { uuid, startDate, quantity }: Pick<QuantitySample, 'uuid' | 'startDate' | 'quantity'>,
): HealthSample {
  return { id: uuid, epochMs: startDate.getTime(), value: quantity * QUANTITY_TYPES[type].factor };
}

async function readChangePage(type: SampleType, anchor: string | undefined): Promise<ChangePage> {
  const { identifier, unit } = QUANTITY_TYPES[type];
  const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(identifier, {
    anchor,
    unit,
    limit: PAGE_SIZE,
  });
  const hasMore = samples.length > 0 || deletedSamples.length > 0;
  return {
    status: 'read',
    samples: samples.map((sample) => toHealthSample(type, sample)),
    deletedIds: deletedSamples.map(({ uuid }) => uuid),
    // A denied type also returns an empty page, whose anchor could be past the hidden samples.
    nextAnchor: hasMore ? newAnchor : anchor,
    hasMore,
  };
}

export function createHealthKitStore(timeZone: TimeZone): HealthStore {
  return {
    displayName: 'Apple Health',
    permissionInstructions: 'In the Health app, tap your picture, then Apps, then Weight Journal.',

    getPermission: async () => {
      if (!isHealthDataAvailable()) {
        return 'unavailable';
      }
      const status = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
      return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
    },
    requestPermission: async () => {
      await requestAuthorization(AUTHORIZATION_REQUEST);
    },
    openPermissionSettings: () => Linking.openURL('x-apple-health://'),

    readChanges: async (type, anchor) => {
      try {
        return await readChangePage(type, anchor);
      } catch (error) {
        if (UNDECODABLE_ANCHOR_PATTERN.test(String(error))) {
          return { status: 'anchorExpired' };
        }
        throw error;
      }
    },
    readSamples: async (type, { startEpochMs, endEpochMs }) => {
      const { identifier, unit } = QUANTITY_TYPES[type];
      const samples = await queryQuantitySamples(identifier, {
        unit,
        limit: NO_LIMIT,
        filter: { date: { startDate: new Date(startEpochMs), endDate: new Date(endEpochMs) } },
      });
      return samples.map((sample) => toHealthSample(type, sample));
    },
    readDailyHeartRates: async (type, range) => {
      const bounds = getLocalDayBounds(range, timeZone);
      const statistics = await queryStatisticsCollectionForQuantity(
        HEART_RATE_IDENTIFIERS[type],
        ['discreteAverage'],
        bounds.startDate,
        { day: 1 },
        { unit: 'count/min', filter: { date: { ...bounds, strictStartDate: true } } },
      );
      return statistics.flatMap(({ startDate, averageQuantity }) =>
        startDate && averageQuantity
          ? {
              day: toEpochDay(createTimestampAtInstant(startDate.getTime(), timeZone)),
              bpm: averageQuantity.quantity,
            }
          : [],
      );
    },
  };
}
