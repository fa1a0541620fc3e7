import { createNamedTimeZone } from '../../../dev/fakes/createNamedTimeZone';
import { NOW } from '../../../test/builders';
import { UTC } from '../dates/timestamp';
import type { HealthSample, SamplesByType } from './healthSample';
import { joinSamples } from './joinSamples';

const MEASURED_AT_MS = Date.parse('2027-01-08T07:00:00Z');

function buildSample(value: number, overrides: Partial<HealthSample> = {}): HealthSample {
  return { id: `sample-${value}`, epochMs: MEASURED_AT_MS, value, ...overrides };
}

function joinWithDefaults(samples: Partial<SamplesByType>, timeZone = UTC) {
  const defaultSamples = { weight: [buildSample(80)], bodyFat: [], leanMass: [] };
  return joinSamples({ ...defaultSamples, ...samples }, Date.parse(NOW), timeZone);
}

describe('joinSamples', () => {
  it('makes one weigh-in of the samples of one measurement', () => {
    const weighIns = joinWithDefaults({ bodyFat: [buildSample(25)], leanMass: [buildSample(60)] });

    expect(weighIns).toEqual([
      {
        externalId: 'sample-80',
        source: 'health',
        measuredAt: '2027-01-08T07:00:00+00:00',
        weightKg: 80,
        bodyFatPct: 25,
        leanKg: 60,
        note: '',
      },
    ]);
  });

  it('rounds values to their stored precision', () => {
    const [weighIn] = joinWithDefaults({
      weight: [buildSample(90.718474)],
      bodyFat: [buildSample(28.999999999999996)],
    });

    expect(weighIn).toMatchObject({ weightKg: 90.72, bodyFatPct: 29 });
  });

  it.each([
    [-60_001, undefined],
    [-60_000, 25],
    [60_000, 25],
    [60_001, undefined],
  ])('joins body fat %i ms from the weight as %s', (distanceMs, expectedPct) => {
    const bodyFat = [buildSample(25, { epochMs: MEASURED_AT_MS + distanceMs })];

    expect(joinWithDefaults({ bodyFat })[0].bodyFatPct).toBe(expectedPct);
  });

  it('prefers the nearer of two body fat samples', () => {
    const bodyFat = [
      buildSample(26, { epochMs: MEASURED_AT_MS + 2000 }),
      buildSample(24, { epochMs: MEASURED_AT_MS - 30_000 }),
    ];

    expect(joinWithDefaults({ bodyFat })[0].bodyFatPct).toBe(26);
  });

  it('makes no weigh-in of body fat alone', () => {
    expect(joinWithDefaults({ weight: [], bodyFat: [buildSample(25)] })).toEqual([]);
  });

  it.each([
    [0, 0],
    [NaN, 0],
    [19.99, 0],
    [20, 1],
    [400, 1],
    [400.01, 0],
  ])('reads %s kg as %i weigh-ins', (weightKg, expectedCount) => {
    expect(joinWithDefaults({ weight: [buildSample(weightKg)] })).toHaveLength(expectedCount);
  });

  it.each([
    ['1970-01-01T00:00:00Z', 0],
    ['2027-01-08T23:59:59Z', 1],
    ['2027-01-09T09:00:01Z', 0],
  ])('reads a sample dated %s as %i weigh-ins', (dateText, expectedCount) => {
    const weight = [buildSample(80, { epochMs: Date.parse(dateText) })];

    expect(joinWithDefaults({ weight })).toHaveLength(expectedCount);
  });

  it.each([
    ['bodyFat', 1.9],
    ['bodyFat', 70.1],
    ['leanMass', 0],
    ['leanMass', 80.01],
  ])('keeps only the weight when %s is %s', (type, value) => {
    expect(joinWithDefaults({ [type]: [buildSample(value)] })).toMatchObject([
      { weightKg: 80, bodyFatPct: undefined, leanKg: undefined },
    ]);
  });

  it('applies the offset of the phone at the instant of the sample', () => {
    const weight = [buildSample(80, { epochMs: Date.parse('2026-07-01T02:00:00Z') })];

    const [weighIn] = joinWithDefaults({ weight }, createNamedTimeZone('America/New_York'));

    expect(weighIn.measuredAt).toBe('2026-06-30T22:00:00-04:00');
  });

  it('prefers the offset that the sample recorded', () => {
    const [weighIn] = joinWithDefaults({ weight: [buildSample(80, { utcOffsetMinutes: 330 })] });

    expect(weighIn.measuredAt).toBe('2027-01-08T12:30:00+05:30');
  });
});
