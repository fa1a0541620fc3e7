import {
  buildDailyWeighIns,
  buildInjection,
  getTimestampDaysAgo,
  NOW,
  TODAY,
} from '../../../test/builders';
import { EMPTY_JOURNAL } from '../records/journal';
import { isBackupDue } from './isBackupDue';

it.each([
  [29, false],
  [30, true],
])('with entries on %d dates and no backup returns %s', (dayCount, expected) => {
  const weighIns = buildDailyWeighIns({ dayCount, weightKg: 80 });

  expect(isBackupDue({ ...EMPTY_JOURNAL, weighIns }, undefined, TODAY)).toBe(expected);
});

it.each([
  [29, false],
  [30, true],
])(
  'with one entry that was saved %d days ago, after the backup, returns %s',
  (dayCount, expected) => {
    const injections = [buildInjection({ updatedAt: getTimestampDaysAgo(dayCount) })];

    expect(isBackupDue({ ...EMPTY_JOURNAL, injections }, getTimestampDaysAgo(90), TODAY)).toBe(
      expected,
    );
  },
);

it('counts old entries that were imported after the backup', () => {
  const weighIns = buildDailyWeighIns({ dayCount: 60, weightKg: 80 });

  expect(isBackupDue({ ...EMPTY_JOURNAL, weighIns }, getTimestampDaysAgo(1), TODAY)).toBe(true);
});

it('ignores the age of a backup that holds every entry', () => {
  const weighIns = buildDailyWeighIns({ dayCount: 60, weightKg: 80 });

  expect(isBackupDue({ ...EMPTY_JOURNAL, weighIns }, NOW, TODAY + 365)).toBe(false);
});
