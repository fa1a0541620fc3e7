import fc from 'fast-check';
import {
  buildInjection,
  buildProfile,
  buildTaperPlan,
  buildWeighIn,
  buildWeighInSequence,
  GERMAN_SETTINGS,
  getDateDaysAgo,
  getTimestampDaysAgo,
  NOW,
  TODAY,
  US_SETTINGS,
} from '../../../test/builders';
import { resolveRegion } from '../format/region';
import { EMPTY_JOURNAL, type Journal } from '../records/journal';
import type { Profile } from '../records/profile';
import { computeWeightSeries } from '../weight/weightSeries';
import { buildWidgetContent, type WidgetSource } from './buildWidgetContent';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const weighIns = buildWeighInSequence([88.3, 87], 7);
const injections = [buildInjection({ injectedAt: getTimestampDaysAgo(2) })];

function buildSource(
  records: Partial<Journal>,
  profile?: Partial<Profile>,
  settings = US_SETTINGS,
) {
  const journal = { ...EMPTY_JOURNAL, profiles: [buildProfile(profile)], ...records };
  return {
    journal,
    series: computeWeightSeries(journal.weighIns),
    region: resolveRegion(settings),
  };
}

/** Selects from a snapshot that was written today, as the native widgets do on `day`. */
function getContent(source: WidgetSource, day = TODAY) {
  return buildWidgetSnapshot(source, TODAY).timeline.findLast(({ startDay }) => startDay <= day);
}

it('has an empty timeline without a profile', () => {
  expect(buildWidgetSnapshot(buildSource({ profiles: [] }), TODAY)).toEqual({ timeline: [] });
});

it('matches on every later day what the running app would write', () => {
  const dayCount = fc.integer({ min: -1, max: 20 });
  const property = fc.property(dayCount, dayCount, (weighInDaysAgo, daysUntilStop) => {
    const records = {
      weighIns: [7, 0].map((offset) =>
        buildWeighIn({ measuredAt: getTimestampDaysAgo(weighInDaysAgo + offset) }),
      ),
      taperPlans: [buildTaperPlan({ stopDate: getDateDaysAgo(-daysUntilStop) })],
    };
    const source = buildSource({ ...records, injections }, { glp1Mode: true });
    for (const day of [1, 2, 3, 8, 9, 16, 21, 365].map((offset) => TODAY + offset)) {
      const expectedContent = buildWidgetContent(source, source.journal.profiles[0], day);
      expect({ ...getContent(source, day), startDay: day }).toEqual(expectedContent);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});

describe('weight', () => {
  it('is absent without a weigh-in', () => {
    expect(getContent(buildSource({})).weight).toBeUndefined();
  });

  it('is in the unit of the profile', () => {
    const { headline } = getContent(buildSource({ weighIns }, { unit: 'st' })).weight;

    expect(headline).toEqual([
      { value: '13', unit: 'st' },
      { value: '9.8', unit: 'lb' },
    ]);
  });

  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [9, 'Jan 8'],
    [365, 'Jan 8, 2027'],
  ])('is captioned after %i days with "%s"', (dayCount, expectedCaption) => {
    const { weight } = getContent(buildSource({ weighIns }), TODAY + dayCount);

    expect(weight.caption).toBe(expectedCaption);
  });

  it('has a trend line across the unit square', () => {
    const { weight } = getContent(buildSource({ weighIns: buildWeighInSequence([90, 88]) }));

    expect(weight.trendCurves).toEqual([
      { control: { x: 0, y: 0 }, end: { x: 0.5, y: 0.5 } },
      { control: { x: 1, y: 1 }, end: { x: 1, y: 1 } },
    ]);
  });
});

describe('weekly change', () => {
  it.each([
    [1, '−1.3 kg this week'],
    [2, '−1.3 kg last week'],
    [8, '−1.3 kg last week'],
    [9, 'Tap to weigh in'],
  ])('reads %i days after a Friday in the US "%s"', (dayCount, expectedDetail) => {
    const { weight } = getContent(buildSource({ weighIns }), TODAY + dayCount);

    expect(weight.detail).toBe(expectedDetail);
  });

  it.each([
    [0, 'Latest weigh-in'],
    [1, 'Tap to weigh in'],
  ])('is replaced %i days after the only weigh-in by "%s"', (dayCount, expectedDetail) => {
    const { weight } = getContent(buildSource({ weighIns: [buildWeighIn()] }), TODAY + dayCount);

    expect(weight.detail).toBe(expectedDetail);
  });

  it('is still current on Sunday in Germany', () => {
    const { weight } = getContent(buildSource({ weighIns }, {}, GERMAN_SETTINGS), TODAY + 2);

    expect(weight.detail).toBe('−1,3 kg this week');
  });

  it.each([
    [[80, 79], undefined, true],
    [[80, 81], undefined, false],
    [[80, 79.96], undefined, false],
    [[80, 81], 85, true],
  ])('of %j toward the goal %s is highlighted: %s', (weightsKg, goalKg, isExpected) => {
    const source = buildSource({ weighIns: buildWeighInSequence(weightsKg, 7) }, { goalKg });

    expect(getContent(source).weight.isDetailHighlighted).toBe(isExpected);
  });
});

describe('hidden weight', () => {
  function buildHiddenSource(weightsKg: number[]) {
    const records = { weighIns: buildWeighInSequence(weightsKg, 7) };
    return buildSource(records, { hideWeightInWidgets: true });
  }

  it('gives two different weights with the same change the same snapshot', () => {
    const expectedSnapshot = buildWidgetSnapshot(buildHiddenSource([62, 60]), TODAY);

    expect(buildWidgetSnapshot(buildHiddenSource([122, 120]), TODAY)).toEqual(expectedSnapshot);
  });

  it.each([
    [[88, 87], { headline: [{ value: '−1.0', unit: 'kg' }], caption: 'This week' }],
    [[87], { headline: [{ value: 'Logged' }], detail: 'Weight hidden' }],
  ])('replaces the latest of %j with %j', (weightsKg, expectedText) => {
    expect(getContent(buildHiddenSource(weightsKg)).weight).toMatchObject(expectedText);
  });
});

describe('counter', () => {
  const taperPlan = buildTaperPlan({ stopDate: getDateDaysAgo(-5) });

  it.each([
    [5, { kind: 'sinceLastShot', startDay: TODAY - 2, label: 'since last shot' }],
    [6, { kind: 'offGlp1', startDay: TODAY + 5, label: 'off GLP-1' }],
  ])('with a stop date in 5 days is after %i days %j', (dayCount, expectedCounter) => {
    const source = buildSource({ injections, taperPlans: [taperPlan] }, { glp1Mode: true });

    expect(getContent(source, TODAY + dayCount).counter).toEqual(expectedCounter);
  });

  it('ignores the stop date of a cancelled taper', () => {
    const taperPlans = [{ ...taperPlan, cancelledAt: NOW }];
    const source = buildSource({ injections, taperPlans }, { glp1Mode: true });

    expect(getContent(source, TODAY + 9).counter.kind).toBe('sinceLastShot');
  });

  it('asks for the first shot without an injection', () => {
    const content = getContent(buildSource({}, { glp1Mode: true }));

    expect(content.emptyCounterText).toBe('Log your first shot');
  });

  it('leaves nothing in the snapshot while GLP-1 mode is off', () => {
    const source = buildSource({ injections, taperPlans: [taperPlan] });

    expect(buildWidgetSnapshot(source, TODAY)).toEqual({ timeline: [{ startDay: TODAY }] });
  });
});
