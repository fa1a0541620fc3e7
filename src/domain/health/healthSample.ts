import type { EpochDay } from '../dates/epochDay';

export const SAMPLE_TYPES = ['weight', 'bodyFat', 'leanMass'] as const;

export type SampleType = (typeof SAMPLE_TYPES)[number];

export interface HealthSample {
  id: string;
  epochMs: number;
  /** Present if the source recorded where the sample was taken. */
  utcOffsetMinutes?: number;
  /** Kilograms, or for body fat a percentage from 0 to 100. */
  value: number;
}

export type SamplesByType = Record<SampleType, readonly HealthSample[]>;

/** `startEpochMs` is inclusive and `endEpochMs` is exclusive. */
export interface TimeInterval {
  startEpochMs: number;
  endEpochMs: number;
}

export type HeartRateType = 'resting' | 'mean';

export interface DailyHeartRate {
  day: EpochDay;
  bpm: number;
}
