import { buildInjection, buildPhoto } from '../../../test/builders';
import { buildCardSource, buildWeighInOn } from '../../../test/storyBuilders';
import { toEpochDay } from '../dates/epochDay';
import type { WeighIn } from '../records/weighIn';
import { computeRecap } from './computeRecap';
import { formatChapterCount } from './formatChapterCount';
import { listRecapYears } from './listRecapYears';

const WEIGH_INS = [
  buildWeighInOn('2024-12-31', 104),
  buildWeighInOn('2026-01-01', 100),
  buildWeighInOn('2026-01-31', 99),
  buildWeighInOn('2026-06-01', 98),
  buildWeighInOn('2026-06-30', 95),
  buildWeighInOn('2026-12-01', 92),
  buildWeighInOn('2026-12-31', 94),
  buildWeighInOn('2027-01-01', 90),
];

function computeRecapOf2026(weighIns: WeighIn[], goalKg?: number) {
  return computeRecap(buildCardSource({ weighIns }, { goalKg }), 2026);
}

describe('computeRecap', () => {
  it('measures the change within the calendar year', () => {
    expect(computeRecapOf2026(WEIGH_INS).change?.changeKg).toBe(-6);
  });

  it('has no change with one day of data', () => {
    expect(computeRecapOf2026([buildWeighInOn('2026-03-01', 80)]).change).toBeUndefined();
  });

  it.each([
    [undefined, '2026-06-01', -3],
    [80, '2026-06-01', -3],
    [110, '2026-12-01', 2],
  ])('with goalKg %s the best month starts on %s', (goalKg, expectedDate, expectedChangeKg) => {
    expect(computeRecapOf2026(WEIGH_INS, goalKg).bestMonth).toEqual({
      startDay: toEpochDay(expectedDate),
      changeKg: expectedChangeKg,
    });
  });

  it.each([82, 80, 79.96])('has no best month from 80 kg to %d kg', (endKg) => {
    const weighIns = [buildWeighInOn('2026-03-01', 80), buildWeighInOn('2026-03-20', endKg)];

    expect(computeRecapOf2026(weighIns).bestMonth).toBeUndefined();
  });

  it.each([
    [78.9, 'towardGoal'],
    [79, 'steady'],
    [81, 'steady'],
    [81.1, 'awayFromGoal'],
  ])('classifies 80 kg to %d kg as %s', (endKg, expectedTrend) => {
    const weighIns = [buildWeighInOn('2026-03-01', 80), buildWeighInOn('2026-09-01', endKg)];

    expect(computeRecapOf2026(weighIns).change?.trend).toBe(expectedTrend);
  });

  it.each([
    [79.7, 'towardGoal'],
    [79.8, 'steady'],
    [80.9, 'steady'],
  ])('classifies 80 kg to %d kg in two weeks as %s', (endKg, expectedTrend) => {
    const weighIns = [buildWeighInOn('2026-01-01', 80), buildWeighInOn('2026-01-15', endKg)];

    expect(computeRecapOf2026(weighIns).change?.trend).toBe(expectedTrend);
  });

  it('counts the chapters with a weigh-in in the year', () => {
    expect(computeRecapOf2026(WEIGH_INS).chapterCount).toBe(3);
  });

  it('assigns an injection to the year of its local date', () => {
    const injections = [
      buildInjection({ injectedAt: '2026-12-31T23:00:00-08:00' }),
      buildInjection({ injectedAt: '2027-01-07T08:00:00-08:00' }),
    ];

    const { injectionDays } = computeRecap(buildCardSource({ injections }), 2026);

    expect(injectionDays).toEqual([toEpochDay('2026-12-31')]);
  });

  it('keeps the three most used tags', () => {
    const tagIds = ['mood-low', 'mood-calm', 'mood-proud', 'training-walk'];
    const weighIns = tagIds.map((_, index) =>
      buildWeighInOn('2026-03-01', 80, { tagIds: tagIds.slice(index) }),
    );

    const { topTags } = computeRecapOf2026(weighIns);

    expect(topTags).toMatchObject([
      { tag: { label: 'Walk' }, weighInCount: 4 },
      { tag: { label: 'Proud' }, weighInCount: 3 },
      { tag: { label: 'Calm' }, weighInCount: 2 },
    ]);
  });

  it.each([
    [['a'], ['a']],
    [
      ['a', 'b', 'c', 'd', 'e'],
      ['a', 'c', 'e'],
    ],
  ])('from the photos %j features %j', (assetIds, expectedIds) => {
    const weighIns = assetIds.map((assetId) =>
      buildWeighInOn('2026-03-01', 80, { photos: [buildPhoto({ assetId })] }),
    );

    const { featuredPhotos } = computeRecapOf2026(weighIns);

    expect(featuredPhotos.map(({ assetId }) => assetId)).toEqual(expectedIds);
  });
});

describe('listRecapYears', () => {
  it('lists the years that have a weigh-in, newest first', () => {
    expect(listRecapYears(WEIGH_INS)).toEqual([
      { year: 2027, weighInCount: 1 },
      { year: 2026, weighInCount: 6 },
      { year: 2024, weighInCount: 1 },
    ]);
  });
});

describe('formatChapterCount', () => {
  it.each([
    [1, 'one chapter'],
    [12, 'twelve chapters'],
    [13, '13 chapters'],
  ])('formats %d as "%s"', (count, expectedText) => {
    expect(formatChapterCount(count)).toBe(expectedText);
  });
});
