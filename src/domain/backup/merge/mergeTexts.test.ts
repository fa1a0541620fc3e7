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
  ['No', 'Nothing hurts', 'No\n\nNothing hurts'],
  ['Ran 1', 'Ran 1.5 km', 'Ran 1\n\nRan 1.5 km'],
])('merges %j and %j into %j', (firstText, secondText, expectedText) => {
  expect(mergeTexts(firstText, secondText)).toBe(expectedText);
});
