import { BackupError } from '../../domain/backup/BackupError';
import { describeRestoreError } from './describeRestoreError';

it.each([
  ['emptyFile', 'This file is empty'],
  ['oversizedFile', 'This file is too large'],
  ['newerFormat', 'This backup is from a newer version'],
  ['invalidIterationCount', 'This backup is damaged'],
] as const)('describes %s as "%s"', (code, expectedTitle) => {
  expect(describeRestoreError(new BackupError(code, '')).title).toBe(expectedTitle);
});

it('describes any other error as a failed read', () => {
  expect(describeRestoreError(new Error('ENOENT')).title).toBe('Couldn’t read this file');
});
