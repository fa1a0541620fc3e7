import { toEpochDay, toLocalDate } from '../src/domain/dates/epochDay';
import { createFormatter } from '../src/domain/format/createFormatter';
import { resolveRegion, type RegionSettings } from '../src/domain/format/region';
import type { Chapter } from '../src/domain/records/chapter';
import type { Injection } from '../src/domain/records/injection';
import { createProfile, type Profile } from '../src/domain/records/profile';
import type { Tag } from '../src/domain/records/tag';
import type { TaperPlan } from '../src/domain/records/taperPlan';
import type { PhotoReference, WeighIn } from '../src/domain/records/weighIn';
import type { WeightUnit } from '../src/domain/weight/units';

/** A Friday. Every test runs at this time unless it sets another. */
export const NOW = '2027-01-08T09:00:00+00:00';
export const TODAY = toEpochDay(NOW);

export const US_SETTINGS = { countryCode: 'US', decimalSeparator: '.', uses24HourClock: false };
export const GERMAN_SETTINGS = { countryCode: 'DE', decimalSeparator: ',', uses24HourClock: true };

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

export const WRITE_CONTEXT = { now: NOW, createId };

export function getDateDaysAgo(dayCount: number) {
  return toLocalDate(TODAY - dayCount);
}

export function getTimestampDaysAgo(dayCount: number, time = '07:00') {
  return `${getDateDaysAgo(dayCount)}T${time}:00+00:00`;
}

export function buildFormatter(unit: WeightUnit = 'kg', settings: RegionSettings = US_SETTINGS) {
  return createFormatter(resolveRegion(settings), unit, TODAY);
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...createProfile('kg', NOW), isOnboarded: true, ...overrides };
}

export function buildWeighIn(overrides: Partial<WeighIn> = {}): WeighIn {
  return {
    id: createId(),
    measuredAt: getTimestampDaysAgo(0),
    weightKg: 80,
    source: 'manual',
    note: '',
    tagIds: [],
    photos: [],
    updatedAt: NOW,
    ...overrides,
  };
}

/** Builds one weigh-in per weight, `intervalDays` apart, ending today. undefined leaves a gap. */
export function buildWeighInSequence(weightsKg: (number | undefined)[], intervalDays = 1) {
  return weightsKg.flatMap((weightKg, index) => {
    const measuredAt = getTimestampDaysAgo((weightsKg.length - 1 - index) * intervalDays);
    return weightKg === undefined ? [] : [buildWeighIn({ measuredAt, weightKg })];
  });
}

/** Builds daily weigh-ins that end today and change linearly from `weightKg` to `endWeightKg`. */
export function buildDailyWeighIns({
  dayCount,
  weightKg,
  endWeightKg = weightKg,
}: {
  dayCount: number;
  weightKg: number;
  endWeightKg?: number;
}) {
  const dailyChangeKg = (endWeightKg - weightKg) / Math.max(dayCount - 1, 1);
  return buildWeighInSequence(
    Array.from({ length: dayCount }, (_, index) => weightKg + dailyChangeKg * index),
  );
}

export function buildPhoto(overrides: Partial<PhotoReference> = {}): PhotoReference {
  return {
    assetId: `fake://progress-1/${createId()}`,
    takenAt: getTimestampDaysAgo(0),
    width: 900,
    height: 1200,
    ...overrides,
  };
}

export function buildChapter(overrides: Partial<Chapter> = {}): Chapter {
  return {
    id: createId(),
    title: 'A new start',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    reflection: '',
    isAutomatic: false,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: createId(),
    category: 'training',
    label: 'Rowing',
    builtIn: false,
    isArchived: false,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildInjection(overrides: Partial<Injection> = {}): Injection {
  return {
    id: createId(),
    injectedAt: getTimestampDaysAgo(0, '08:00'),
    drug: 'Zepbound',
    doseMg: 5,
    note: '',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildTaperPlan(overrides: Partial<TaperPlan> = {}): TaperPlan {
  return {
    id: createId(),
    drug: 'Zepbound',
    steps: [{ doseMg: 5, startDate: getDateDaysAgo(60), intervalDays: 7 }],
    stopDate: getDateDaysAgo(-30),
    createdAt: getTimestampDaysAgo(60),
    updatedAt: NOW,
    ...overrides,
  };
}
