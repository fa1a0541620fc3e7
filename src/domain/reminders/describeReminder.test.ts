import { buildFormatter, buildTaperPlan, NOW } from '../../../test/builders';
import { buildReminder, buildReminderHistory } from '../../../test/reminderBuilders';
import { describeReminder } from './describeReminder';

const INTERVAL_RULE = { kind: 'shot', schedule: { type: 'doseInterval' } };

function getDescription(rule, history) {
  return describeReminder(
    buildReminder(rule),
    buildReminderHistory(history),
    NOW,
    buildFormatter(),
  );
}

it.each([
  ['Every day', {}],
  ['Every Sunday', { schedule: { type: 'weekly', weekday: 0 } }],
  ['Every Saturday', { schedule: { type: 'weekly', weekday: 6 } }],
  ['Every 10 days', INTERVAL_RULE],
])('describes a schedule as "%s"', (expectedText, rule) => {
  expect(getDescription(rule, { doseIntervalDays: 10 }).scheduleText).toBe(expectedText);
});

it.each([
  ['Next: Today', { time: '09:01' }, {}],
  ['Next: Tomorrow', { time: '09:00' }, {}],
  ['Next: Jan 11', { schedule: { type: 'weekly', weekday: 1 } }, {}],
  ['Starts once you log a shot', INTERVAL_RULE, {}],
  ['Starts with your taper plan', { kind: 'taper' }, {}],
  [
    'None after your stop date',
    { kind: 'shot' },
    { taperPlans: [buildTaperPlan({ stopDate: '2027-01-07' })] },
  ],
])('describes a status as "%s"', (expectedText, rule, history) => {
  expect(getDescription(rule, history).statusText).toBe(expectedText);
});
