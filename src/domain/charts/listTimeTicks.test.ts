import fc from 'fast-check';
import { buildFormatter } from '../../../test/builders';
import { buildViewport } from '../../../test/chartBuilders';
import { listTimeTicks } from './listTimeTicks';

const MAX_CHARACTER_WIDTH_EM = 0.68;
const OPTIONS = {
  axisWidthEm: 22,
  firstWeekday: 1,
  formatDay: buildFormatter().formatDateWithoutYear,
};

describe('listTimeTicks', () => {
  it.each([
    [7, ['Jan 1', 'Jan 3', 'Jan 5', 'Jan 7']],
    [30, ['Dec 14', 'Dec 21', 'Dec 28', 'Jan 4']],
    [92, ['Nov', 'Dec', '2027']],
    [365, ['Mar', 'May', 'Jul', 'Sep', 'Nov', '2027']],
    [3650, ['2018', '2020', '2022', '2024', '2026']],
  ])('labels the last %d days', (spanDays, expectedLabels) => {
    const ticks = listTimeTicks(buildViewport(-spanDays, 0), OPTIONS);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('leaves more than a label width between ticks at any zoom', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 7, max: 8000 }),
        fc.integer({ min: 8, max: 60 }),
        (spanDays, axisWidthEm) => {
          const ticks = listTimeTicks(buildViewport(-spanDays, 0), { ...OPTIONS, axisWidthEm });

          const overlappingTicks = ticks.slice(1).filter(({ value, label }, index) => {
            const distanceEm = ((value - ticks[index].value) / spanDays) * axisWidthEm;
            return distanceEm < label.length * MAX_CHARACTER_WIDTH_EM;
          });
          expect(overlappingTicks).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
