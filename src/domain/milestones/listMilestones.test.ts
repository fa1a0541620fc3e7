import {
  buildFormatter,
  buildInjection,
  buildProfile,
  buildTaperPlan,
  buildWeighInSequence,
  getDateDaysAgo,
  getTimestampDaysAgo,
  TODAY,
} from '../../../test/builders';
import type { Profile } from '../records/profile';
import type { DoseHistory } from '../taper/taperStatus';
import { listMilestones } from './listMilestones';
import { formatMilestone } from './milestone';

const EMPTY_SOURCE = { profile: buildProfile(), weighIns: [], injections: [], taperPlans: [] };

function listWeightTitles(weightsKg: number[], overrides: Partial<Profile> = {}) {
  const profile = buildProfile(overrides);
  const source = { ...EMPTY_SOURCE, profile, weighIns: buildWeighInSequence(weightsKg, 7) };
  return listMilestones(source, TODAY).map((milestone) =>
    formatMilestone(milestone, buildFormatter(profile.unit)),
  );
}

function listMedicationTitles(history: Partial<DoseHistory>) {
  return listMilestones({ ...EMPTY_SOURCE, ...history }, TODAY).map((milestone) =>
    formatMilestone(milestone, buildFormatter()),
  );
}

function buildCompletedTaper(stopDaysAgo: number) {
  return buildTaperPlan({
    steps: [{ doseMg: 5, startDate: getDateDaysAgo(500), intervalDays: 7 }],
    stopDate: getDateDaysAgo(stopDaysAgo),
  });
}

describe('weight milestones', () => {
  it.each([
    ['kg', [100, 97.6], []],
    ['kg', [100, 97.5], ['2.5 kg down']],
    ['lb', [90.72, 88.5], []],
    ['lb', [90.72, 88.45], ['5 lb down']],
    // 200.1 lb to 195.1 lb: the stored values differ by 4.98 lb.
    ['lb', [90.76, 88.5], ['5 lb down']],
    ['st', [90.72, 87.59], []],
    ['st', [90.72, 87.54], ['½ st down']],
    ['st', [200, 190.4], ['½ st down', '1 st down', '1½ st down']],
  ] as const)('in %s, %j reaches %j', (unit, weightsKg, expectedTitles) => {
    expect(listWeightTitles([...weightsKg], { unit })).toEqual(expectedTitles);
  });

  it.each([
    [76.1, ['2.5 kg down']],
    [76, ['2.5 kg down', '5% down']],
  ])('from 80 kg, %d kg reaches %j', (weightKg, expectedTitles) => {
    expect(listWeightTitles([80, weightKg])).toEqual(expectedTitles);
  });

  it.each([
    [99.1, []],
    [99, ['Halfway to your goal']],
    [98.1, ['Halfway to your goal']],
    [98, ['Halfway to your goal', 'Goal reached']],
  ])('from 100 kg with a goal of 98 kg, %d kg reaches %j', (weightKg, expectedTitles) => {
    expect(listWeightTitles([100, weightKg], { goalKg: 98 })).toEqual(expectedTitles);
  });

  it('counts upward when the goal is above the start weight', () => {
    expect(listWeightTitles([70, 67, 72.5], { goalKg: 80 })).toEqual(['2.5 kg up']);
  });

  it('counts no step beyond the goal', () => {
    expect(listWeightTitles([100, 97], { goalKg: 98 })).not.toContain('2.5 kg down');
  });

  it('has no goal milestone when the goal is the start weight', () => {
    expect(listWeightTitles([80, 79], { goalKg: 80 })).toEqual([]);
  });

  it('counts from the first weigh-in on or after the start date', () => {
    const titles = listWeightTitles([108, 100, 97.5], { startDate: getDateDaysAgo(7) });

    expect(titles).toEqual(['2.5 kg down']);
  });

  it('ignores a weigh-in that is more than 10% from the one before it', () => {
    expect(listWeightTitles([90, 62, 90])).toEqual([]);
  });

  it('ignores a second implausible weigh-in in a row', () => {
    expect(listWeightTitles([90, 62, 62.1, 90])).toEqual([]);
  });

  it('counts the weigh-ins that follow an implausibly high one', () => {
    expect(listWeightTitles([120, 150, 117.5, 115])).toEqual(['2.5 kg down', '5 kg down']);
  });

  it('counts a new low after the return from an implausibly high weigh-in', () => {
    expect(listWeightTitles([120, 150, 120, 117.5])).toEqual(['2.5 kg down']);
  });

  it('dates a milestone by the first weigh-in that reached it', () => {
    const weighIns = buildWeighInSequence([100, 97.5, 99, 97]);

    const milestones = listMilestones({ ...EMPTY_SOURCE, weighIns }, TODAY);

    expect(milestones.map(({ range }) => range.endDay)).toEqual([TODAY - 2]);
  });
});

describe('medication milestones', () => {
  it.each([
    [0, []],
    [9, ['First shot']],
    [10, ['First shot', '10 shots']],
    [200, ['First shot', '10 shots', '25 shots', '50 shots', '100 shots']],
  ])('%d injections reach %j', (injectionCount, expectedTitles) => {
    const injections = Array.from({ length: injectionCount }, () => buildInjection());

    expect(listMedicationTitles({ injections })).toEqual(expectedTitles);
  });

  it.each([
    [28, []],
    [29, ['30 days off GLP-1']],
    [364, ['30 days off GLP-1', '100 days off GLP-1', '365 days off GLP-1']],
  ])('a stop date %d days ago reaches %j', (stopDaysAgo, expectedTitles) => {
    const taperPlans = [buildCompletedTaper(stopDaysAgo)];

    expect(listMedicationTitles({ taperPlans })).toEqual(expectedTitles);
  });

  it('counts no days off GLP-1 once injections have resumed', () => {
    const titles = listMedicationTitles({
      taperPlans: [buildCompletedTaper(40)],
      injections: [buildInjection({ injectedAt: getTimestampDaysAgo(20) })],
    });

    expect(titles).toEqual(['First shot']);
  });
});
