import {
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecordResult,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { toEpochDay } from '../../domain/dates/epochDay';
import type { TimeZone } from '../../domain/dates/timestamp';
import type { HealthSample, SampleType } from '../../domain/health/healthSample';
import type { ChangePage, HealthStore } from '../../services/HealthStore';
import { getLocalDayBounds } from './getLocalDayBounds';

const RECORD_TYPES = {
  weight: 'Weight',
  bodyFat: 'BodyFat',
  leanMass: 'LeanBodyMass',
  resting: 'RestingHeartRate',
  mean: 'HeartRate',
} as const;

type BodyRecord = RecordResult<'Weight'> | RecordResult<'BodyFat'> | RecordResult<'LeanBodyMass'>;
type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

const ALL_TIME: TimeRangeFilter = { operator: 'after', startTime: '1970-01-01T00:00:00.000Z' };

function createTimeRangeFilter(startDate: Date, endDate: Date): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: startDate.toISOString(),
    endTime: endDate.toISOString(),
  };
}

function getRecordValue(record: BodyRecord): number {
  if ('percentage' in record) {
    return record.percentage;
  }
  return 'weight' in record ? record.weight.inKilograms : record.mass.inKilograms;
}

/** The library's result types do not follow from a union of record types, hence the assertion. */
function toHealthSample(
  result: HealthConnectRecordResult | RecordResult<(typeof RECORD_TYPES)[SampleType]>,
): HealthSample {
  const record = result as BodyRecord;
  if (record.metadata?.id === undefined) {
    throw new TypeError('A Health Connect record has no metadata.id');
  }
  return {
    id: record.metadata.id,
    epochMs: Date.parse(record.time),
    utcOffsetMinutes: record.zoneOffset
      ? Math.round(record.zoneOffset.totalSeconds / 60)
      : undefined,
    value: getRecordValue(record),
  };
}

/** The user grants each record type separately, and reading a denied one rejects. */
async function canReadRecords(recordType: RecordType): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some((permission) => permission.recordType === recordType);
}

async function readAllPages(
  type: SampleType,
  timeRangeFilter: TimeRangeFilter,
): Promise<HealthSample[]> {
  const samples: HealthSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPES[type], { timeRangeFilter, pageToken });
    samples.push(...page.records.map(toHealthSample));
    pageToken = page.pageToken;
  } while (pageToken);
  return samples;
}

/** Takes the changes token first, so that a record written during the backfill is not missed. */
async function readBackfill(type: SampleType): Promise<ChangePage> {
  const { nextChangesToken } = await getChanges({ recordTypes: [RECORD_TYPES[type]] });
  const samples = await readAllPages(type, ALL_TIME);
  return { status: 'read', samples, deletedIds: [], nextAnchor: nextChangesToken, hasMore: true };
}

export function createHealthConnectStore(timeZone: TimeZone): HealthStore {
  // Health Connect reports only grants, so a denial is known only after a prompt in this process.
  let hasPrompted = false;

  return {
    displayName: 'Health Connect',
    permissionInstructions: 'In Health Connect, tap App permissions, then Weight Journal.',

    getPermission: async () => {
      if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
        return 'unavailable';
      }
      await initialize();
      if (await canReadRecords(RECORD_TYPES.weight)) {
        return 'granted';
      }
      return hasPrompted ? 'denied' : 'undetermined';
    },
    requestPermission: async () => {
      await initialize();
      await requestPermission([
        ...Object.values(RECORD_TYPES).map((recordType) => ({
          accessType: 'read' as const,
          recordType,
        })),
        // Without it, reads stop 30 days before the grant. The library never reports this grant.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      hasPrompted = true;
    },
    openPermissionSettings: async () => openHealthConnectSettings(),

    readChanges: async (type, anchor) => {
      if (!(await canReadRecords(RECORD_TYPES[type]))) {
        return { status: 'read', samples: [], deletedIds: [], nextAnchor: anchor, hasMore: false };
      }
      if (anchor === undefined) {
        return readBackfill(type);
      }
      const changes = await getChanges({ changesToken: anchor });
      if (changes.changesTokenExpired) {
        return { status: 'anchorExpired' };
      }
      return {
        status: 'read',
        samples: changes.upsertionChanges.map(({ record }) => toHealthSample(record)),
        deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
        nextAnchor: changes.nextChangesToken,
        hasMore: changes.hasMore,
      };
    },
    readSamples: async (type, { startEpochMs, endEpochMs }) => {
      if (!(await canReadRecords(RECORD_TYPES[type]))) {
        return [];
      }
      return readAllPages(
        type,
        createTimeRangeFilter(new Date(startEpochMs), new Date(endEpochMs)),
      );
    },
    readDailyHeartRates: async (type, range) => {
      if (!(await canReadRecords(RECORD_TYPES[type]))) {
        return [];
      }
      const { startDate, endDate } = getLocalDayBounds(range, timeZone);
      const groups = await aggregateGroupByPeriod({
        recordType: RECORD_TYPES[type],
        timeRangeFilter: createTimeRangeFilter(startDate, endDate),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      // `startTime` is a local date and time. A day without records aggregates to 0.
      return groups
        .map(({ startTime, result }) => ({ day: toEpochDay(startTime), bpm: result.BPM_AVG }))
        .filter(({ bpm }) => bpm > 0);
    },
  };
}
