import { buildWeighInSequence, getDateDaysAgo, TODAY } from '../../../test/builders';
import { buildModel, buildViewport } from '../../../test/chartBuilders';
import { buildChartFrame } from './chartFrame';
import { DEFAULT_LAYERS } from './chartLayers';
import { WHOLE_NUMBER_UNIT } from './valueAxis';

function buildFrame(modelOptions, viewport, layerChanges = {}) {
  const layers = { ...DEFAULT_LAYERS, ...layerChanges };
  return buildChartFrame(buildModel(modelOptions), {
    viewport,
    layers,
    axisUnit: WHOLE_NUMBER_UNIT,
  });
}

function listTickValues({ ticks }) {
  return ticks.map(({ value }) => value);
}

describe('buildChartFrame', () => {
  it('fits the axis to the visible weights', () => {
    expect(listTickValues(buildFrame({}, buildViewport(-40, -30)).valueAxis)).toEqual([
      92, 93, 94, 95,
    ]);
  });

  // Weights of 90 to 94 kg give an axis from 89.4 to 94.6. A quarter of its height below it is 88.1.
  it('leaves a distant goal outside the axis', () => {
    const { valueAxis } = buildFrame({ profile: { goalKg: 88 } }, buildViewport(-40, 0));

    expect(valueAxis.minValue).toBeCloseTo(89.4);
  });

  it('extends the axis to a nearby goal', () => {
    const { valueAxis } = buildFrame({ profile: { goalKg: 88.2 } }, buildViewport(-40, 0));

    expect(valueAxis.minValue).toBeLessThan(88.2);
  });

  it.each([
    [45, 1],
    [46, 2],
  ])('draws weigh-ins %d days apart with a segment count of %d', (gapDays, expectedCount) => {
    const weighIns = buildWeighInSequence([81, 80], gapDays);

    const { segments } = buildFrame({ weighIns }, buildViewport(-gapDays, 0)).weighIns;

    expect(segments).toHaveLength(expectedCount);
  });

  it('breaks the average where it is undefined', () => {
    const weighIns = buildWeighInSequence([80, 80, 80, ...Array(10), 81, 81, 81, 81]);

    const { segments } = buildFrame({ weighIns }, buildViewport(-16, 0)).average;

    expect(segments.map((segment) => segment.map(({ day }) => day - TODAY))).toEqual([
      [-14, -13, -12, -11, -10],
      [-1, 0],
    ]);
  });

  it('has no average line for a weigh-in every third day', () => {
    const weighIns = buildWeighInSequence([84, 83, 82, 81, 80], 3);

    expect(buildFrame({ weighIns }, buildViewport(-12, 0)).average.segments).toEqual([]);
  });

  it('takes the axis of an empty range from the weigh-ins around it', () => {
    const weighIns = buildWeighInSequence([80, 84], 200);

    expect(listTickValues(buildFrame({ weighIns }, buildViewport(-120, -100)).valueAxis)).toEqual([
      80, 81, 82, 83, 84,
    ]);
  });

  it('shows hidden weigh-ins in a range without an average', () => {
    const weighIns = buildWeighInSequence([82, 81, 80], 7);

    expect(
      buildFrame({ weighIns }, buildViewport(-14, 0), { weighIns: false }).weighIns.points,
    ).toHaveLength(3);
  });

  it('gives the heart rate its own axis', () => {
    const heartRateSamples = [
      { date: getDateDaysAgo(1), bpm: 58 },
      { date: getDateDaysAgo(0), bpm: 62 },
    ];

    const { heartRate } = buildFrame({ heartRateSamples }, buildViewport(-40, 0), {
      heartRate: true,
    });

    expect(listTickValues(heartRate.axis)).toEqual([50, 55, 60, 65, 70]);
  });
});
