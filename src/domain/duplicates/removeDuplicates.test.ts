import { buildInjection, buildWeighIn } from '../../../test/builders';
import { createInjectionIndex } from './createInjectionIndex';
import { createWeighInIndex } from './createWeighInIndex';
import { removeDuplicates } from './removeDuplicates';

const NO_RECORDS = { weighIns: [], injections: [] };

describe('a stored weigh-in of 80 kg at 07:00 UTC', () => {
  const storedWeighIn = buildWeighIn({ externalId: 'sample-1' });
  const { findDuplicate } = createWeighInIndex([storedWeighIn]);

  it.each([
    { weightKg: 80.05 },
    { weightKg: 79.95 },
    { measuredAt: '2027-01-08T07:00:59+00:00' },
    { measuredAt: '2027-01-07T23:00:00-08:00' },
    { measuredAt: '2027-01-08T07:00:00+13:00' },
    { measuredAt: '2027-01-08T00:00:00+00:00' },
    { measuredAt: '2027-01-08T23:59:59-05:00' },
    { measuredAt: '2027-01-08T12:00:00+00:00', isDateOnly: true },
    { measuredAt: '2026-01-01T09:00:00+00:00', weightKg: 99, externalId: 'sample-1' },
  ])('is the duplicate of %j', (overrides) => {
    expect(findDuplicate(buildWeighIn(overrides))).toBe(storedWeighIn);
  });

  it.each([
    { weightKg: 80.06 },
    { weightKg: 79.94 },
    { weightKg: 80.06, isDateOnly: true },
    { measuredAt: '2027-01-08T07:01:00+00:00' },
    { measuredAt: '2027-01-08T06:59:59+00:00' },
    { measuredAt: '2027-01-07T12:00:00+00:00', isDateOnly: true },
  ])('is not the duplicate of %j', (overrides) => {
    expect(findDuplicate(buildWeighIn(overrides))).toBeUndefined();
  });
});

it('matches every pair of weights that are 0.05 kg apart', () => {
  const unmatchedHundredths = Array.from({ length: 2000 }, (_, index) => 7000 + index).filter(
    (hundredths) => {
      const { findDuplicate } = createWeighInIndex([buildWeighIn({ weightKg: hundredths / 100 })]);
      return !findDuplicate(buildWeighIn({ weightKg: (hundredths + 5) / 100 }));
    },
  );

  expect(unmatchedHundredths).toEqual([]);
});

it('returns the next weigh-in when the externalId match is ineligible', () => {
  const weighIns = [buildWeighIn({ externalId: 'sample-1' }), buildWeighIn()];
  const { findDuplicate } = createWeighInIndex(weighIns);

  expect(findDuplicate(weighIns[0], (weighIn) => weighIn !== weighIns[0])).toBe(weighIns[1]);
});

it('returns the next injection when the first match is ineligible', () => {
  const injections = [buildInjection(), buildInjection()];
  const { findDuplicate } = createInjectionIndex(injections);

  expect(findDuplicate(injections[0], (item) => item !== injections[0])).toBe(injections[1]);
});

it('keeps the first of two equal weigh-ins', () => {
  const weighIns = [buildWeighIn(), buildWeighIn()];

  expect(removeDuplicates({ ...NO_RECORDS, weighIns }, NO_RECORDS).weighIns).toEqual([weighIns[0]]);
});

it('keeps both of two equal injections', () => {
  const injections = [buildInjection(), buildInjection()];

  expect(removeDuplicates({ ...NO_RECORDS, injections }, NO_RECORDS).injections).toEqual(
    injections,
  );
});

it.each([
  [1, { drug: 'zepbound' }],
  [1, { drug: 'Zépbound' }],
  [1, { injectedAt: '2027-01-08T12:00:00+00:00', isDateOnly: true }],
  [0, { injectedAt: '2027-01-08T08:01:00+00:00' }],
  [0, { drug: 'Mounjaro' }],
  [0, { doseMg: 7.5 }],
])('finds %i duplicates of 5 mg of Zepbound at 08:00 in %j', (expectedCount, overrides) => {
  const { duplicateCount } = removeDuplicates(
    { ...NO_RECORDS, injections: [buildInjection(overrides)] },
    { ...NO_RECORDS, injections: [buildInjection()] },
  );

  expect(duplicateCount).toBe(expectedCount);
});
