import { buildFormatter, buildPhoto, buildTag } from '../../../test/builders';
import { buildCardSource, buildWeighInOn } from '../../../test/storyBuilders';
import type { Tag } from '../records/tag';
import { buildCardContent, DEFAULT_CARD_OPTIONS } from './buildCardContent';
import type { CardOptions, CardSource, CardSubject, CardTheme } from './cardTypes';
import { summarizeSubject } from './summarizeSubject';

const FIRST = buildWeighInOn('2026-03-01', 100);
const MIDDLE = buildWeighInOn('2026-05-01', 98);
const LAST = buildWeighInOn('2026-06-09', 93.6);
const WEIGH_INS = [FIRST, MIDDLE, LAST];
const YEAR_SUBJECT: CardSubject = { kind: 'year', year: 2026 };

function buildContent(subject: CardSubject, source: CardSource, options?: Partial<CardOptions>) {
  const formatter = buildFormatter(source.profile.unit);
  const summary = summarizeSubject(subject, source, formatter);
  return (
    summary && buildCardContent(summary, { ...DEFAULT_CARD_OPTIONS, ...options }, source, formatter)
  );
}

function selectWeighIn({ id }: { id: string }): CardSubject {
  return { kind: 'weighIn', selection: { weighInId: id } };
}

function selectMilestone(milestoneId: string): CardSubject {
  return { kind: 'milestone', milestoneId };
}

describe('a weigh-in card', () => {
  const source = buildCardSource({ weighIns: WEIGH_INS }, { startDate: '2026-04-01' });

  it('counts the change from the start date', () => {
    const content = buildContent(selectWeighIn(LAST), source);

    expect(content?.headline).toEqual([{ value: '−4.4', unit: 'kg' }]);
  });

  it('shows Day 1 for the first weigh-in after the start date', () => {
    expect(buildContent(selectWeighIn(MIDDLE), source)?.headline).toEqual([{ value: 'Day 1' }]);
  });

  it('counts from the first weigh-in when it precedes the start date', () => {
    const lateStartSource = buildCardSource({ weighIns: WEIGH_INS }, { startDate: '2026-06-01' });

    const content = buildContent(selectWeighIn(MIDDLE), lateStartSource);

    expect(content?.headline).toEqual([{ value: '−2.0', unit: 'kg' }]);
  });

  it('does not exist for a deleted weigh-in', () => {
    expect(buildContent(selectWeighIn({ id: 'deleted' }), source)).toBeUndefined();
  });
});

describe('a milestone card', () => {
  const source = buildCardSource({ weighIns: WEIGH_INS }, { unit: 'st' });

  it.each([
    ['change-0.5', '−½'],
    ['change-1', '−1'],
  ])('shows %s in stones as %s', (milestoneId, expectedValue) => {
    const content = buildContent(selectMilestone(milestoneId), source);

    expect(content?.headline).toEqual([{ value: expectedValue, unit: 'st' }]);
  });

  it('shows the exact weights in the profile’s unit', () => {
    const content = buildContent(selectMilestone('percent-5'), source, { hasExactWeight: true });

    expect(content?.exactWeightLabel).toBe('15 st 10.5 lb to 14 st 10.4 lb');
  });

  it.each([
    ['2026-06-02', 1],
    ['2026-06-01', 0],
  ])('reached on June 9 with a photo from %s has %d photos', (date, expectedCount) => {
    const weighIns = [FIRST, buildWeighInOn(date, 96, { photos: [buildPhoto()] }), LAST];

    const content = buildContent(selectMilestone('percent-5'), buildCardSource({ weighIns }), {
      hasPhoto: true,
    });

    expect(content?.photos).toHaveLength(expectedCount);
  });
});

describe('a year card', () => {
  function listTagLabels(tag: Tag, theme: CardTheme) {
    const source = buildCardSource({ tags: [tag], weighIns: [{ ...FIRST, tagIds: [tag.id] }] });
    return buildContent(YEAR_SUBJECT, source, { theme })?.tagLabels;
  }

  it.each([
    ['wellness', []],
    ['journal', []],
    ['glp1', ['Nausea']],
  ] as const)('in the %s theme shows a symptom tag as %j', (theme, expectedLabels) => {
    const tag = buildTag({ category: 'glp1', label: 'Nausea', builtIn: true });

    expect(listTagLabels(tag, theme)).toEqual(expectedLabels);
  });

  it('omits a tag that the user created', () => {
    expect(listTagLabels(buildTag({ label: 'Under 95 kg' }), 'glp1')).toEqual([]);
  });

  it('omits a built-in tag that the user renamed', () => {
    const tag = buildTag({ id: 'training-walk', label: 'Shot day walk', builtIn: true });

    expect(listTagLabels(tag, 'wellness')).toEqual([]);
  });

  it('leads with the year when it has one day of data', () => {
    const content = buildContent(YEAR_SUBJECT, buildCardSource({ weighIns: [FIRST] }));

    expect(content?.headline).toEqual([{ value: '2026' }]);
  });
});
