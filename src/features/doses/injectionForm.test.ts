import { buildFormatter, GERMAN_SETTINGS, NOW, TODAY } from '../../../test/builders';
import { buildInjectionDaysAgo, buildTwoStepPlan } from '../../../test/doseBuilders';
import { UTC } from '../../domain/dates/timestamp';
import {
  applyInjectionValues,
  createInjectionValues,
  getIntervalInput,
  getUsualDose,
  validateInjectionValues,
} from './injectionForm';

const LAST_INJECTION = buildInjectionDaysAgo(7, { drug: 'Wegovy', doseMg: 1.7 });

function buildContext(overrides = {}) {
  return {
    initialInjection: buildInjectionDaysAgo(0, { drug: 'Wegovy', doseMg: 1.7 }),
    injections: [LAST_INJECTION],
    doseIntervalDays: 7,
    formatter: buildFormatter(),
    timeZone: UTC,
    ...overrides,
  };
}

function buildValues(changes = {}) {
  return { ...createInjectionValues(buildContext()), ...changes };
}

describe('getUsualDose', () => {
  it.each([
    ['no plan', [], 'Wegovy', 1.7],
    ['a plan that has not started', [buildTwoStepPlan(-61)], 'Wegovy', 1.7],
    ['an active plan', [buildTwoStepPlan(-10)], 'Zepbound', 2.5],
    ['a plan that ends today', [buildTwoStepPlan(0)], 'Zepbound', 2.5],
    ['a cancelled plan', [buildTwoStepPlan(-10, { cancelledAt: NOW })], 'Wegovy', 1.7],
  ])('returns the dose that applies with %s', (_, taperPlans, drug, doseMg) => {
    expect(getUsualDose({ injections: [LAST_INJECTION], taperPlans }, TODAY)).toEqual({
      drug,
      doseMg,
    });
  });

  it.each([
    [7, 1.7],
    [8, 1],
    [30, 1],
  ])('returns for a date %i days ago the dose of that time, %d mg', (daysAgo, expectedDoseMg) => {
    const injections = [buildInjectionDaysAgo(14, { doseMg: 1 }), LAST_INJECTION];

    const { doseMg } = getUsualDose({ injections, taperPlans: [] }, TODAY - daysAgo);

    expect(doseMg).toBe(expectedDoseMg);
  });
});

describe('the interval field', () => {
  const earlierDate = { day: TODAY - 8, time: '08:00', isDateOnly: false };
  const earlierTime = { day: TODAY - 7, time: '07:59', isDateOnly: false };

  it.each([
    ['the latest drug', {}],
    ['a name that is not typed yet', { drug: '' }],
    ['another drug on an earlier date', { drug: 'Saxenda', dateTime: earlierDate }],
    ['another drug earlier on the latest date', { drug: 'Saxenda', dateTime: earlierTime }],
  ])('is hidden for %s', (_, changes) => {
    expect(getIntervalInput(buildValues(changes), buildContext())).toBeUndefined();
  });

  it('is hidden while a taper step sets the interval', () => {
    const context = buildContext({ doseIntervalDays: undefined });

    expect(getIntervalInput(buildValues({ drug: 'Saxenda' }), context)).toBeUndefined();
  });

  it('shows the usual interval of a new drug', () => {
    expect(getIntervalInput(buildValues({ drug: 'Saxenda' }), buildContext())).toBe('1');
  });

  it('shows for a new drug in the latest injection at an earlier time', () => {
    const values = buildValues({ drug: 'Saxenda', dateTime: earlierTime });

    expect(getIntervalInput(values, buildContext({ initialInjection: LAST_INJECTION }))).toBe('1');
  });

  it('is validated while it shows', () => {
    const values = buildValues({ drug: 'Saxenda', typedInterval: '' });

    expect(validateInjectionValues(values, buildContext()).typedInterval).toMatch(/1 to 90/);
  });

  it('is not validated while it is hidden', () => {
    const values = buildValues({ typedInterval: '' });

    expect(validateInjectionValues(values, buildContext()).typedInterval).toBeUndefined();
  });
});

it('fills in the dose with the decimal mark of the region', () => {
  const context = buildContext({ formatter: buildFormatter('kg', GERMAN_SETTINGS) });

  expect(createInjectionValues(context).dose).toBe('1,7');
});

it('rewrites no untouched field of an imported injection', () => {
  const initialInjection = buildInjectionDaysAgo(0, {
    injectedAt: '2026-11-01T23:59:30-08:00',
    isDateOnly: true,
    doseMg: 0.3333,
    site: 'Stomach - Upper Left',
  });
  const context = buildContext({ initialInjection });

  expect(applyInjectionValues(createInjectionValues(context), context)).toEqual(initialInjection);
});

it('requires a drug', () => {
  expect(validateInjectionValues(buildValues({ drug: '' }), buildContext())).toEqual({
    drug: 'Choose a medication, or type its name.',
  });
});
