import Share from 'react-native-share';
import { createNativeShareSheet } from './createNativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const IMAGE_FILE = { name: 'card.png', mimeType: 'image/png', uri: 'file:///cache/card.png' };
const CSV_FILE = { name: 'data.csv', mimeType: 'text/csv', uri: 'file:///cache/data.csv' };

const { shareFiles } = createNativeShareSheet();

beforeEach(() => Share.open.mockResolvedValue({ success: true, message: 'OK' }));

it('shares one file as a single URL with its type', async () => {
  await shareFiles([IMAGE_FILE]);

  expect(Share.open.mock.lastCall[0]).toEqual({
    url: 'file:///cache/card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('shares several files in one sheet', async () => {
  await shareFiles([IMAGE_FILE, CSV_FILE]);

  expect(Share.open.mock.lastCall[0].urls).toEqual([IMAGE_FILE.uri, CSV_FILE.uri]);
});

it('reports a completed share', async () => {
  expect(await shareFiles([IMAGE_FILE])).toBe('completed');
});

it('reports a dismissed sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ dismissedAction: true, success: false, message: '' });

  expect(await shareFiles([IMAGE_FILE])).toBe('cancelled');
});
