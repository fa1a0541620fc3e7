import { buildInjection, NOW, TODAY } from '../../../test/builders';
import { buildDoseHistory } from '../../../test/doseBuilders';
import { getDayCounter, getDoseSchedule } from './doseSchedule';

describe('getDayCounter', () => {
  it.each([
    ['the day of an injection', { injectionDaysAgo: 0 }, 1],
    ['an injection dated tomorrow after westward travel', { injectionDaysAgo: -1 }, 1],
    ['an active taper', { injectionDaysAgo: 2, stopDaysAgo: -10 }, 3],
    ['the stop date', { injectionDaysAgo: 9, stopDaysAgo: 0 }, 10],
    ['an injection after the stop date', { injectionDaysAgo: 2, stopDaysAgo: 3 }, 3],
    ['a cancelled taper', { injectionDaysAgo: 9, stopDaysAgo: 3, cancelledAt: NOW }, 10],
  ])('counts from the last injection for %s', (_, options, dayNumber) => {
    expect(getDayCounter(buildDoseHistory(options), TODAY)).toMatchObject({
      kind: 'sinceLastShot',
      dayNumber,
    });
  });

  it.each([
    ['the day after the stop date', { injectionDaysAgo: 9, stopDaysAgo: 1 }, 2],
    ['an injection on the stop date', { injectionDaysAgo: 3, stopDaysAgo: 3 }, 4],
    ['a taper without injections', { stopDaysAgo: 3 }, 4],
  ])('counts from the stop date for %s', (_, options, dayNumber) => {
    expect(getDayCounter(buildDoseHistory(options), TODAY)).toMatchObject({
      kind: 'offGlp1',
      dayNumber,
    });
  });

  it('counts calendar days from the local date of the injection', () => {
    const injections = [buildInjection({ injectedAt: '2027-01-07T23:55:00-08:00' })];

    expect(getDayCounter({ injections, taperPlans: [] }, TODAY)?.dayNumber).toBe(2);
  });

  it('returns no counter for an empty history', () => {
    expect(getDayCounter(buildDoseHistory({}), TODAY)).toBeUndefined();
  });
});

describe('getDoseSchedule', () => {
  it.each([
    ['no plan', {}, 7],
    ['a plan that starts tomorrow', { stopDaysAgo: -61 }, 7],
    ['the first step', { stopDaysAgo: -60 }, 10],
    ['the second step', { stopDaysAgo: -30 }, 14],
    ['a cancelled plan', { stopDaysAgo: -3, cancelledAt: NOW }, 7],
    ['a resumed plan', { stopDaysAgo: 3 }, 7],
  ])('adds the interval that applies with %s', (_, options, intervalDays) => {
    const history = buildDoseHistory({ injectionDaysAgo: 0, ...options });

    expect(getDoseSchedule(history, 7, TODAY)).toEqual({
      intervalDays,
      nextInjectionDay: TODAY + intervalDays,
    });
  });

  it('keeps the last step’s interval on the stop date', () => {
    const history = buildDoseHistory({ injectionDaysAgo: 14, stopDaysAgo: 0 });

    expect(getDoseSchedule(history, 7, TODAY).nextInjectionDay).toBe(TODAY);
  });

  it.each([
    ['without an injection', {}],
    ['after the stop date', { injectionDaysAgo: 0, stopDaysAgo: -13 }],
    ['once the stop date has passed', { injectionDaysAgo: 20, stopDaysAgo: 1 }],
  ])('schedules nothing %s', (_, options) => {
    expect(getDoseSchedule(buildDoseHistory(options), 7, TODAY).nextInjectionDay).toBeUndefined();
  });
});
