import { buildFormatter, buildWeighInSequence } from '../../../test/builders';
import { buildModel, buildViewport } from '../../../test/chartBuilders';
import { describeViewport } from './chartText';

const FORMATTER = buildFormatter();

describe('describeViewport', () => {
  it.each([
    [[80], 'Jan 8'],
    [[81, 80.5, 80], 'Jan 6 to today'],
  ])('starts the title at the first of the daily weights %j', (weightsKg, expectedTitle) => {
    const model = buildModel({ weighIns: buildWeighInSequence(weightsKg) });

    expect(describeViewport(buildViewport(-7, 0), model, FORMATTER).title).toBe(expectedTitle);
  });

  it('ends the title today when the viewport includes the projection', () => {
    expect(describeViewport(buildViewport(-7, 7), buildModel(), FORMATTER).title).toBe(
      'Jan 1 to today',
    );
  });

  it('reports no data for a past viewport without a weigh-in', () => {
    const model = buildModel({ weighIns: buildWeighInSequence([81, 80], 100) });

    expect(describeViewport(buildViewport(-60, -50), model, FORMATTER).detail).toBe(
      'Nothing logged on these days',
    );
  });

  it('describes a viewport after today as projected', () => {
    expect(describeViewport(buildViewport(1, 8), buildModel(), FORMATTER)).toEqual({
      title: 'Jan 9 to Jan 16',
      detail: 'Projected at your current pace',
    });
  });
});
