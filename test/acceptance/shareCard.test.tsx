import { BUILT_IN_TAGS } from '../../src/domain/tags/builtInTags';
import { buildChapter, buildInjection, buildTag, buildTaperPlan } from '../builders';
import { renderApp } from '../renderApp';
import { pressControl } from '../screenActions';
import { getCard, openShareCard } from '../shareCardActions';
import { buildWeighInOn } from '../storyBuilders';

const PRIVATE_TEXT = '88.2 kg on Zepbound';
const PRIVATE_TAG = buildTag({ label: PRIVATE_TEXT });
const PRIVATE_DETAILS = {
  note: PRIVATE_TEXT,
  bodyFatPct: 35,
  leanKg: 57,
  tagIds: [PRIVATE_TAG.id, 'training-walk', 'glp1-nausea'],
};

/** Every text that the user wrote names the weight and the drug. */
const JOURNAL = {
  profile: { glp1Mode: true, goalKg: 89, heightCm: 170 },
  tags: [...BUILT_IN_TAGS, PRIVATE_TAG],
  chapters: [
    buildChapter({ title: PRIVATE_TEXT, reflection: PRIVATE_TEXT, startDate: '2026-03-01' }),
  ],
  weighIns: [
    buildWeighInOn('2026-03-01', 97.4, PRIVATE_DETAILS),
    buildWeighInOn('2026-03-31', 93.1, PRIVATE_DETAILS),
    buildWeighInOn('2026-06-29', 88.2, PRIVATE_DETAILS),
  ],
  injections: [
    buildInjection({ injectedAt: '2026-03-01T08:00:00+00:00', note: PRIVATE_TEXT }),
    buildInjection({ injectedAt: '2026-03-08T08:00:00+00:00', note: PRIVATE_TEXT }),
  ],
  taperPlans: [buildTaperPlan({ stopDate: '2026-12-01' })],
};

const CARDS = [
  {
    kind: 'weigh-in',
    optionNames: [],
    expectedTexts: ['Weigh-in', '−9.2 kg', 'since I began in March 2026', 'Jun 29, 2026'],
  },
  {
    kind: 'change milestone',
    optionNames: [/^Milestone/, /^7.5 kg down/],
    expectedTexts: ['Milestone', '−7.5 kg', '120 days, one at a time', 'June 2026'],
  },
  {
    kind: 'percent milestone',
    optionNames: [/^Milestone/, /^5% down/],
    expectedTexts: ['Milestone', '−5%', 'from where I began, in 120 days', 'June 2026'],
  },
  {
    kind: 'halfway milestone',
    optionNames: [/^Milestone/, /^Halfway/],
    expectedTexts: ['Milestone', 'Halfway', 'to my goal, in 30 days', 'March 2026'],
  },
  {
    kind: 'goal milestone',
    optionNames: [/^Milestone/, /^Goal reached/],
    expectedTexts: ['Milestone', 'I did it', 'Goal reached in 120 days', 'June 2026'],
  },
  {
    kind: 'comparison',
    optionNames: [/^Comparison/],
    expectedTexts: ['Then and now', '−9.2 kg', 'in 120 days', 'Mar 1, 2026 to Jun 29, 2026'],
  },
];

const YEAR_TEXTS = [
  'Year in review',
  '−9.2 kg',
  'My 2026, in one chapter',
  'Best month',
  'March',
  'Weigh-ins',
  '3',
  '2026',
];

function joinText(node): string {
  return typeof node === 'string'
    ? node.replaceAll('\u00a0', ' ')
    : node.children.map(joinText).join('');
}

/** Returns every text and accessibility label in `node`, including hidden ones. */
function listTexts(node): string[] {
  const { 'aria-label': ariaLabel, accessibilityLabel, accessibilityHint } = node.props;
  const texts = node.type === 'Text' ? [joinText(node)] : node.children.flatMap(listTexts);
  return [ariaLabel, accessibilityLabel, accessibilityHint, ...texts].filter(Boolean);
}

function expectOnlyCardTexts(expectedTexts: string[]) {
  expect(listTexts(getCard()).sort()).toEqual([...expectedTexts, 'Weight Journal'].sort());
}

describe('Acceptance check 12: a share card without exact weight shows only the change', () => {
  describe.each([
    { theme: 'Wellness', medicationTexts: [], expectedTags: ['Walk'] },
    { theme: 'Journal', medicationTexts: [], expectedTags: ['Walk'] },
    { theme: 'GLP-1', medicationTexts: ['2 shots'], expectedTags: ['Walk', 'Nausea'] },
  ])('in the $theme theme', ({ theme, medicationTexts, expectedTags }) => {
    it.each(CARDS)('a $kind card reveals no weight', async ({ optionNames, expectedTexts }) => {
      await renderApp(JOURNAL);

      await openShareCard(...optionNames);
      await pressControl('radio', theme);

      expectOnlyCardTexts([...expectedTexts, ...medicationTexts]);
    });

    it('a year card reveals no weight', async () => {
      await renderApp(JOURNAL);

      await openShareCard(/^Year/);
      await pressControl('radio', theme);

      expectOnlyCardTexts([...YEAR_TEXTS, ...expectedTags, ...medicationTexts]);
    });
  });

  it.each([
    [/^First shot/, ['Shot 1', 'A new chapter begins', 'March 2026']],
    [/^30 days off/, ['Day 30', 'off GLP-1, one day at a time', 'December 2026']],
  ])('the medication milestone %s reveals no weight', async (optionName, expectedTexts) => {
    await renderApp(JOURNAL);

    await openShareCard(/^Milestone/, optionName);

    expectOnlyCardTexts(['Milestone', ...expectedTexts]);
  });
});
