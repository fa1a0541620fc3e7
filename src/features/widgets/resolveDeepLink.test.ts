import { resolveDeepLink } from './resolveDeepLink';

it.each([
  ['weightjournal://weigh-in', 'weighInEditor'],
  ['weightjournal://injection', 'injectionEditor'],
  ['weightjournal://taper-check-in', 'taperCheckInEditor'],
])('resolves %s to %s', (url, expectedName) => {
  expect(resolveDeepLink(url, { glp1Mode: true })).toEqual({ name: expectedName });
});

it.each(['weightjournal://injection', 'weightjournal://taper-check-in'])(
  'ignores %s while GLP-1 mode is off',
  (url) => {
    expect(resolveDeepLink(url, { glp1Mode: false })).toBeUndefined();
  },
);

it.each(['', 'weightjournal://', 'weightjournal://erase', 'other://weigh-in'])(
  'ignores the unknown link "%s"',
  (url) => {
    expect(resolveDeepLink(url, { glp1Mode: true })).toBeUndefined();
  },
);
