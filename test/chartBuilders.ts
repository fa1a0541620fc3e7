import { buildChartModel } from '../src/domain/charts/chartModel';
import { computeWeightSeries } from '../src/domain/weight/weightSeries';
import { buildDailyWeighIns, buildProfile, TODAY } from './builders';

/** 94.0 kg falling 0.1 a day to 90.0 today. The average is 90.3, so a goal of 85 is 53 days away. */
export function buildFallingWeighIns() {
  return buildDailyWeighIns({ dayCount: 41, weightKg: 94, endWeightKg: 90 });
}

export function buildModel({
  weighIns = buildFallingWeighIns(),
  profile = {},
  injections = [],
  heartRateSamples = [],
  metric = 'weightKg',
} = {}) {
  const inputs = {
    profile: buildProfile(profile),
    weighIns,
    weightSeries: computeWeightSeries(weighIns),
    doseHistory: { injections, taperPlans: [] },
    heartRateSamples,
    today: TODAY,
  };
  return buildChartModel(inputs, metric);
}

/** The offsets are days after today. */
export function buildViewport(startOffset: number, endOffset: number) {
  return { startDay: TODAY + startOffset, endDay: TODAY + endOffset };
}
