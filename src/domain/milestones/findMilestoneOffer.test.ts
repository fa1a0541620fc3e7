import {
  buildInjection,
  buildProfile,
  buildWeighIn,
  getTimestampDaysAgo,
  NOW,
  TODAY,
} from '../../../test/builders';
import type { AlertState } from '../records/alertState';
import type { Injection } from '../records/injection';
import { findMilestoneOffer } from './findMilestoneOffer';
import { listMilestones } from './listMilestones';

const WEIGHT_DISMISSAL: AlertState = {
  id: 'milestone:weight-2027-01-08',
  kind: 'milestone',
  shownAt: NOW,
  updatedAt: NOW,
};

/** From 120 kg, the journal reaches 2.5 kg down one day before it reaches 5 kg down. */
function findOfferedId({
  daysAgo = 0,
  profile = buildProfile(),
  injections = [] as Injection[],
  alertStates = [] as AlertState[],
} = {}) {
  const weighIns = [
    buildWeighIn({ measuredAt: getTimestampDaysAgo(90), weightKg: 120 }),
    buildWeighIn({ measuredAt: getTimestampDaysAgo(daysAgo + 1), weightKg: 117 }),
    buildWeighIn({ measuredAt: getTimestampDaysAgo(daysAgo), weightKg: 115 }),
  ];
  const milestones = listMilestones({ profile, weighIns, injections, taperPlans: [] }, TODAY);
  return findMilestoneOffer(milestones, profile, alertStates, TODAY)?.id;
}

describe('findMilestoneOffer', () => {
  it.each([
    [6, 'change-5'],
    [7, undefined],
  ])('for a milestone reached %d days ago offers %s', (daysAgo, expectedId) => {
    expect(findOfferedId({ daysAgo })).toBe(expectedId);
  });

  it('offers the most significant milestone of a day', () => {
    expect(findOfferedId({ profile: buildProfile({ goalKg: 115 }) })).toBe('goal');
  });

  it('offers no weight milestone after a switch to maintaining the latest weight', () => {
    const profile = buildProfile({ goalKg: 115, goalMode: 'maintain' });

    expect(findOfferedId({ profile })).toBeUndefined();
  });

  it('offers no earlier milestone after a dismissal', () => {
    expect(findOfferedId({ alertStates: [WEIGHT_DISMISSAL] })).toBeUndefined();
  });

  it('does not repeat a dismissed offer in another unit', () => {
    const profile = buildProfile({ unit: 'lb' });

    expect(findOfferedId({ profile, alertStates: [WEIGHT_DISMISSAL] })).toBeUndefined();
  });

  it('offers a medication milestone from the day of a dismissed weight milestone', () => {
    const id = findOfferedId({ injections: [buildInjection()], alertStates: [WEIGHT_DISMISSAL] });

    expect(id).toBe('injectionCount-1');
  });
});
