import { buildInjection, buildTaperPlan, buildWeighIn, NOW, TODAY } from '../../../test/builders';
import { buildReminder, buildReminderHistory } from '../../../test/reminderBuilders';
import { toLocalDate } from '../dates/epochDay';
import { listReminderDays } from './reminderDays';

const INTERVAL_RULE = { kind: 'shot', schedule: { type: 'doseInterval' } };

/** Returns the first three due dates as `MM-DD`. Today is Friday, 2027-01-08. */
function listFirstDates(rule, history = {}) {
  return listReminderDays(buildReminder(rule), buildReminderHistory(history), TODAY)
    .slice(0, 3)
    .map((day) => toLocalDate(day).slice(5));
}

function buildInjectionsOn(date) {
  return [buildInjection({ injectedAt: `${date}T08:00:00+00:00` })];
}

describe('a weigh-in reminder', () => {
  it('is due every day on the daily schedule', () => {
    expect(listFirstDates({})).toEqual(['01-08', '01-09', '01-10']);
  });

  it.each([
    [0, ['01-10', '01-17', '01-24']],
    [5, ['01-08', '01-15', '01-22']],
  ])('is due on weekday %i on the weekly schedule', (weekday, expectedDates) => {
    expect(listFirstDates({ schedule: { type: 'weekly', weekday } })).toEqual(expectedDates);
  });

  it('skips a day that has a weigh-in', () => {
    expect(listFirstDates({}, { weighIns: [buildWeighIn()] })[0]).toBe('01-09');
  });

  it('remains due on a day that has only an injection', () => {
    expect(listFirstDates({}, { injections: [buildInjection()] })[0]).toBe('01-08');
  });
});

describe('a shot reminder', () => {
  it('skips a day that has an injection', () => {
    expect(listFirstDates({ kind: 'shot' }, { injections: [buildInjection()] })[0]).toBe('01-09');
  });

  it('ends on the stop date', () => {
    const taperPlans = [buildTaperPlan({ stopDate: '2027-01-09' })];

    expect(listFirstDates({ kind: 'shot' }, { taperPlans })).toEqual(['01-08', '01-09']);
  });

  it('ignores the stop date of a cancelled plan', () => {
    const taperPlans = [buildTaperPlan({ stopDate: '2027-01-01', cancelledAt: NOW })];

    expect(listFirstDates({ kind: 'shot' }, { taperPlans })[0]).toBe('01-08');
  });

  it('resumes with an injection after the stop date', () => {
    const taperPlans = [buildTaperPlan({ stopDate: '2026-12-01' })];
    const injections = buildInjectionsOn('2027-01-05');

    expect(listFirstDates(INTERVAL_RULE, { taperPlans, injections })[0]).toBe('01-12');
  });
});

describe('the dose interval schedule', () => {
  it('repeats at the interval of the profile from the last injection', () => {
    const history = { doseIntervalDays: 10, injections: buildInjectionsOn('2027-01-05') };

    expect(listFirstDates(INTERVAL_RULE, history)).toEqual(['01-15', '01-25', '02-04']);
  });

  it('is never due without an injection', () => {
    expect(listFirstDates(INTERVAL_RULE)).toEqual([]);
  });

  it('waits a full interval after a due day without an injection', () => {
    const injections = buildInjectionsOn('2026-12-31');

    expect(listFirstDates(INTERVAL_RULE, { injections })[0]).toBe('01-14');
  });

  it('is not due before an injection that is dated tomorrow after westward travel', () => {
    const history = { doseIntervalDays: 1, injections: buildInjectionsOn('2027-01-09') };

    expect(listFirstDates(INTERVAL_RULE, history)[0]).toBe('01-10');
  });

  it('uses the interval of a taper step that starts before the next due day', () => {
    const steps = [
      { doseMg: 5, startDate: '2026-12-01', intervalDays: 10 },
      { doseMg: 5, startDate: '2027-01-12', intervalDays: 14 },
    ];
    const taperPlans = [buildTaperPlan({ steps, stopDate: '2027-02-10' })];
    const injections = buildInjectionsOn('2027-01-05');

    expect(listFirstDates(INTERVAL_RULE, { taperPlans, injections })).toEqual(['01-19', '02-02']);
  });
});

describe('a taper reminder', () => {
  const futureSteps = [{ doseMg: 5, startDate: '2027-01-20', intervalDays: 7 }];

  it.each([
    ['no plan', [], undefined],
    ['a planned taper', [buildTaperPlan({ steps: futureSteps })], '01-20'],
    ['an active taper', [buildTaperPlan()], '01-08'],
    ['a completed taper', [buildTaperPlan({ stopDate: '2027-01-01' })], '01-08'],
    ['a cancelled taper', [buildTaperPlan({ cancelledAt: NOW })], undefined],
  ])('has the expected first due date with %s', (_description, taperPlans, expectedDate) => {
    expect(listFirstDates({ kind: 'taper' }, { taperPlans })[0]).toBe(expectedDate);
  });

  it('skips a day that has a check-in', () => {
    const history = { taperPlans: [buildTaperPlan()], taperCheckIns: [{ date: '2027-01-08' }] };

    expect(listFirstDates({ kind: 'taper' }, history)[0]).toBe('01-09');
  });
});
