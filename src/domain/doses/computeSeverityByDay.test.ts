import { buildInjectionDaysAgo, buildSideEffectLog } from '../../../test/doseBuilders';
import { BUILT_IN_TAGS } from '../tags/builtInTags';
import { computeSeverityByDay } from './computeSeverityByDay';

function computeTable(injectionDaysAgo: number[], sideEffectLogs, doseIntervalDays = 7) {
  const injections = injectionDaysAgo.map((dayCount) => buildInjectionDaysAgo(dayCount));
  return computeSeverityByDay(
    { injections, sideEffectLogs, tags: BUILT_IN_TAGS },
    doseIntervalDays,
  );
}

function buildNauseaLog(daysAgo: number, severity: number) {
  return buildSideEffectLog(daysAgo, { 'glp1-nausea': severity });
}

it('averages the logs at one distance from an injection, including severity 0', () => {
  const { rows } = computeTable([14, 7], [buildNauseaLog(13, 3), buildNauseaLog(6, 0)]);

  expect(rows[0].meanSeverities.slice(0, 3)).toEqual([undefined, 1.5, undefined]);
});

it('does not count a symptom that was not logged as 0', () => {
  const logs = [buildNauseaLog(13, 3), buildSideEffectLog(6, { 'glp1-fatigue': 1 })];

  expect(computeTable([14, 7], logs).rows[0].meanSeverities[1]).toBe(3);
});

it('assigns a log on an injection’s day to that injection only', () => {
  const { rows } = computeTable([3, 1], [buildNauseaLog(1, 2)]);

  expect(rows[0].meanSeverities.slice(0, 3)).toEqual([2, undefined, undefined]);
});

it('counts a log once after two injections on one day', () => {
  const { rows } = computeTable([14, 14, 7], [buildNauseaLog(14, 3), buildNauseaLog(7, 0)]);

  expect(rows[0].meanSeverities[0]).toBe(1.5);
});

it.each([
  [12, 1],
  [13, 0],
])(
  'with %d injections, a log after the first gives %d rows',
  (injectionCount, expectedRowCount) => {
    const daysAgo = Array.from({ length: injectionCount }, (_, index) => 100 - 7 * index);

    expect(computeTable(daysAgo, [buildNauseaLog(99, 2)]).rows).toHaveLength(expectedRowCount);
  },
);

it.each([
  [2, 7],
  [14, 14],
  [15, 7],
])('with a log on day %d has %d columns', (dayNumber, expectedDayCount) => {
  expect(computeTable([dayNumber - 1], [buildNauseaLog(0, 1)]).dayCount).toBe(expectedDayCount);
});

it.each([
  [1, 1],
  [10, 7],
])('with an interval of %d days has %d columns', (doseIntervalDays, expectedDayCount) => {
  const { dayCount } = computeTable([0], [buildNauseaLog(0, 1)], doseIntervalDays);

  expect(dayCount).toBe(expectedDayCount);
});
