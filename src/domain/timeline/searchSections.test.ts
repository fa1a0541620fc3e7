import {
  buildChapter,
  buildInjection,
  buildWeighIn,
  getTimestampDaysAgo,
} from '../../../test/builders';
import { BUILT_IN_TAGS } from '../tags/builtInTags';
import { buildTimelineEntries } from './buildTimelineEntries';
import { searchSections } from './searchSections';
import { buildTimelineRows, groupIntoSections } from './timelineSections';

const WEIGH_INS = [
  buildWeighIn({
    id: 'noted',
    measuredAt: getTimestampDaysAgo(3),
    note: 'Didn’t skip the café (again)',
  }),
  buildWeighIn({ id: 'tagged', tagIds: ['meals-high-protein'] }),
];
const INJECTIONS = [
  buildInjection({ id: 'injection', injectedAt: getTimestampDaysAgo(1), note: 'New pen' }),
];
const CHAPTERS = [buildChapter({ id: 'chapter', title: 'Winter', reflection: 'A quiet month' })];

it.each([
  ['a note, in any case and without accents', 'CAFE', ['chapter', 'noted']],
  ['a note, with a straight apostrophe', "didn't", ['chapter', 'noted']],
  ['pattern characters, literally', '(again', ['chapter', 'noted']],
  ['a tag', 'protein', ['chapter', 'tagged']],
  ['the note of an injection', 'pen', ['chapter', 'injection']],
  ['a chapter title', 'winter', ['chapter', 'tagged', 'injection', 'noted']],
  ['a reflection', 'quiet', ['chapter']],
  ['nothing for other text', 'marathon', []],
])('finds %s', (_description, query, expectedKeys) => {
  const sections = groupIntoSections(buildTimelineEntries(WEIGH_INS, INJECTIONS), CHAPTERS);

  const rows = buildTimelineRows(searchSections(sections, BUILT_IN_TAGS, query));

  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});
