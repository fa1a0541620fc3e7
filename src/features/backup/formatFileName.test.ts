import { formatFileName } from './formatFileName';

it('replaces only the hyphens inside the date', () => {
  expect(formatFileName('weight-journal-2027-01-08.wjbackup')).toBe(
    'weight-journal-2027\u201101\u201108.wjbackup',
  );
});
