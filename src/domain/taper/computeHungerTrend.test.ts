import { TODAY } from '../../../test/builders';
import { buildCheckIn } from '../../../test/doseBuilders';
import { computeHungerTrend } from './computeHungerTrend';

function listLastMeans({ buckets }) {
  return buckets.slice(-3).map(({ meanHunger }) => meanHunger);
}

it('averages the check-ins of the last 14 days', () => {
  const checkIns = [buildCheckIn(14, 5), buildCheckIn(13, 1), buildCheckIn(0, 4)];

  expect(computeHungerTrend(checkIns, 1, TODAY).meanHunger).toBe(2.5);
});

it('leaves a day without a check-in undefined', () => {
  const checkIns = [buildCheckIn(2, 3), buildCheckIn(0, 4)];

  expect(listLastMeans(computeHungerTrend(checkIns, 1, TODAY))).toEqual([3, undefined, 4]);
});

it('averages each week', () => {
  const checkIns = [buildCheckIn(7, 5), buildCheckIn(6, 1), buildCheckIn(0, 2)];

  expect(listLastMeans(computeHungerTrend(checkIns, 7, TODAY))).toEqual([undefined, 5, 1.5]);
});
