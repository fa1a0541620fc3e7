import { buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { buildModel, buildViewport } from '../../../test/chartBuilders';
import { computeMetricChange, listMetricPoints } from './metricSeries';

function computeDifference(metric, firstValue: number, lastValue: number) {
  const weighIns = [
    buildWeighIn({ measuredAt: getTimestampDaysAgo(7), [metric]: firstValue }),
    buildWeighIn({ [metric]: lastValue }),
  ];
  return computeMetricChange(buildModel({ weighIns, metric }), buildViewport(-7, 0), 'lb')
    .difference;
}

describe('listMetricPoints', () => {
  it('skips a weigh-in without the metric', () => {
    const weighIns = [buildWeighIn(), buildWeighIn({ bodyFatPct: 30 })];

    expect(listMetricPoints(weighIns, 'bodyFatPct')).toMatchObject([{ value: 30 }]);
  });
});

describe('computeMetricChange with pounds as the unit', () => {
  it('subtracts body fat as displayed, 29.1% minus 30.0%', () => {
    expect(computeDifference('bodyFatPct', 30.04, 29.06)).toBe(-0.9);
  });

  it('subtracts lean mass as displayed, 132.4 lb minus 132.3 lb, in kilograms', () => {
    expect(computeDifference('leanKg', 60, 60.04)).toBeCloseTo(0.0454, 4);
  });
});
