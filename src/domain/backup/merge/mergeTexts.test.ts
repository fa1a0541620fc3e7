import { mergeTexts } from './mergeTexts';

it.each([
  ['', '', ''],
  ['Calm', '', 'Calm'],
  ['', 'Calm', 'Calm'],
  ['Calm', 'Calm', 'Calm'],
  ['Calm', 'Tired', 'Calm\n\nTired'],
  ['Calm\n\nTired', 'Tired', 'Calm\n\nTired'],
  ['Calm', 'Calm all day', 'Calm all day'],
  ['not hungry', 'hungry', 'not hungry\n\nhungry'],
])('merges %j and %j into %j', (firstText, secondText, expectedText) => {
  expect(mergeTexts(firstText, secondText)).toBe(expectedText);
});
