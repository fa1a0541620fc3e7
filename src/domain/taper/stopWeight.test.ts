import { buildFormatter, getTimestampDaysAgo, TODAY } from '../../../test/builders';
import { computeWeightSeries } from '../weight/weightSeries';
import {
  compareWithStopWeight,
  formatStopWeightChange,
  formatStopWeightLabel,
  isRegain,
} from './stopWeight';

const STOP_DAYS_AGO = 30;
const STOP_DAY = TODAY - STOP_DAYS_AGO;

/** The keys of `weightsKg` are days relative to the stop date. */
function compareWeights(weightsKg: Record<number, number>, unit = 'kg') {
  const weighIns = Object.entries(weightsKg).map(([dayOffset, weightKg]) => ({
    measuredAt: getTimestampDaysAgo(STOP_DAYS_AGO - Number(dayOffset)),
    weightKg,
  }));
  return compareWithStopWeight(computeWeightSeries(weighIns), STOP_DAY, unit);
}

describe('compareWithStopWeight', () => {
  it.each([
    [{ '-3': 81, 0: 80, 1: 79 }, 80],
    [{ '-14': 81, 1: 79 }, 81],
    [{ '-15': 81, 14: 79 }, 79],
    [{ '-15': 81, 15: 79 }, undefined],
  ])('takes from %j the stop weight %s', (weightsKg, expectedKg) => {
    expect(compareWeights(weightsKg)?.stopWeight.weightKg).toBe(expectedKg);
  });

  it('subtracts the stop weight from the latest weight', () => {
    expect(compareWeights({ '-9': 85, '-2': 80, 10: 81, 30: 82.5 }).change.changeKg).toBe(2.5);
  });

  it('has no change without a later weigh-in', () => {
    expect(compareWeights({ '-9': 85, 0: 80 }).change).toBeUndefined();
  });
});

it.each([
  [-1, 'Before stopping · Dec 8'],
  [0, 'At stopping · Dec 9'],
  [1, 'After stopping · Dec 10'],
])('labels a stop weight %i days from the stop date "%s"', (dayOffset, expectedLabel) => {
  const { stopWeight } = compareWeights({ [dayOffset]: 80 });

  expect(formatStopWeightLabel(stopWeight, STOP_DAY, buildFormatter())).toBe(expectedLabel);
});

it.each([
  [0.04, 'Right at your stop weight'],
  [-0.4, 'Within 0.4 kg of your stop weight'],
  [1, 'Within 1.0 kg of your stop weight'],
  [1.1, '1.1 kg above your stop weight'],
  [-1.1, '1.1 kg below your stop weight'],
])('formats a change of %d kg as "%s"', (changeKg, expectedText) => {
  const { change } = compareWeights({ 0: 80, 10: 80 + changeKg });

  expect(formatStopWeightChange(change, buildFormatter())).toBe(expectedText);
});

it('formats the difference of the displayed weights, 172.6 and 170.9 lb', () => {
  const { change } = compareWeights({ 0: 78.31, 10: 77.5 }, 'lb');

  expect(formatStopWeightChange(change, buildFormatter('lb'))).toBe(
    'Within 1.7 lb of your stop weight',
  );
});

it.each([
  [-3, false],
  [1, false],
  [1.01, true],
])('treats a change of %d kg as regain: %s', (changeKg, expected) => {
  expect(isRegain(changeKg)).toBe(expected);
});
