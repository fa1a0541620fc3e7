import {
  buildWeighIn,
  buildWeighInSequence,
  getTimestampDaysAgo,
  TODAY,
} from '../../../test/builders';
import { findImplausibleNeighbor } from './findImplausibleNeighbor';

it.each([
  { weightKg: 88, daysAgo: 1, isFound: false },
  { weightKg: 88.01, daysAgo: 1, isFound: true },
  { weightKg: 71.99, daysAgo: 14, isFound: true },
  { weightKg: 71.99, daysAgo: 15, isFound: false },
])(
  'for $weightKg kg, $daysAgo days after 80 kg, finds a neighbor: $isFound',
  ({ weightKg, daysAgo, isFound }) => {
    const weighIns = [buildWeighIn({ measuredAt: getTimestampDaysAgo(daysAgo), weightKg: 80 })];

    expect(
      findImplausibleNeighbor(weighIns, { id: 'new', day: TODAY, weightKg }) !== undefined,
    ).toBe(isFound);
  },
);

it('ignores the stored version of the edited weigh-in', () => {
  const weighIn = buildWeighIn({ weightKg: 180 });

  expect(
    findImplausibleNeighbor([weighIn], { id: weighIn.id, day: TODAY, weightKg: 80 }),
  ).toBeUndefined();
});

it('compares only with the nearest weigh-in', () => {
  const weighIns = buildWeighInSequence([62, 90, undefined]);

  expect(
    findImplausibleNeighbor(weighIns, { id: 'new', day: TODAY, weightKg: 90 }),
  ).toBeUndefined();
});
