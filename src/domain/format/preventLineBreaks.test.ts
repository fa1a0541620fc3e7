import { preventLineBreaksInValues } from './preventLineBreaks';

// An underscore stands for a no-break space.
it.each([
  ['from 226.0 lb on Jan 8, 2027.', 'from 226.0_lb on Jan_8,_2027.'],
  ['from 13 st 9,8 lb on 8 Jan 2027.', 'from 13_st_9,8_lb on 8_Jan_2027.'],
  ['Dec 1 to Dec 31', 'Dec_1 to Dec_31'],
  ['September 28, 2026', 'September_28, 2026'],
  ['28 September 2026', '28_September 2026'],
  ['September 2026', 'September 2026'],
  ['7.5 mg at 7:12 AM', '7.5_mg at 7:12_AM'],
  ['3 steps in 2 weeks', '3 steps in 2 weeks'],
])('converts "%s" to "%s"', (text, expectedText) => {
  expect(preventLineBreaksInValues(text).replaceAll('\u00a0', '_')).toBe(expectedText);
});
