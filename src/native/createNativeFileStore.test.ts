import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';
import { createNativeFileStore } from './createNativeFileStore';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app/cache' },
    ls: jest.fn(),
    readFile: jest.fn(),
    slice: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (base64) => new Uint8Array(Buffer.from(base64, 'base64')),
}));

const COPY_DIRECTORY_NAME = '0B9F4C1E-52A7-4D3B-9C60-7E1F2A3B4C5D';
/** Not valid UTF-8. */
const BYTES = new Uint8Array([0xff, 0xfe, 0x41, 0x00]);
const CONTENT = { name: 'Journal #1.csv', mimeType: 'text/csv', bytes: BYTES };
const CANCELLATION = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

const fileStore = createNativeFileStore();

function mockSelection(size) {
  pick.mockResolvedValue([{ uri: 'content://documents/42', name: 'weights.csv', size }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  const copyPath = `/app/cache/${COPY_DIRECTORY_NAME}/picked`;
  const base64ByPath = new Map([[copyPath, '//5BAA==']]);
  BlobUtil.fs.writeFile.mockImplementation(async (path, base64) => base64ByPath.set(path, base64));
  BlobUtil.fs.readFile.mockImplementation(async (path) => base64ByPath.get(path));
  BlobUtil.fs.slice.mockImplementation(async (path, outputPath, startOffset, endOffset) => {
    const bytes = Buffer.from(base64ByPath.get(path), 'base64');
    base64ByPath.set(outputPath, bytes.toString('base64', startOffset, endOffset));
    return outputPath;
  });
  BlobUtil.fs.stat.mockResolvedValue({ size: 4 });
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: `file://${copyPath}` }]);
  mockSelection(4);
});

describe('pickFile', () => {
  it('returns undefined on cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await fileStore.pickFile()).toBeUndefined();
  });

  it('rejects on any other picker error', async () => {
    pick.mockRejectedValue(Object.assign(new Error('busy'), { code: 'ASYNC_OP_IN_PROGRESS' }));

    await expect(fileStore.pickFile()).rejects.toThrow('busy');
  });

  it('rejects when keepLocalCopy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(fileStore.pickFile()).rejects.toThrow('No space left');
  });

  it('reads the exact bytes on iOS', async () => {
    expect(await (await fileStore.pickFile()).readBytes()).toEqual(BYTES);
  });

  it('reads the exact bytes on Android', async () => {
    mockAndroidPlatform();

    expect(await (await fileStore.pickFile()).readBytes()).toEqual(BYTES);
  });

  it('reads only the first maxByteCount bytes', async () => {
    expect(await (await fileStore.pickFile()).readBytes(2)).toEqual(new Uint8Array([0xff, 0xfe]));
  });

  it('copies a file once for two reads on Android', async () => {
    mockAndroidPlatform();
    const file = await fileStore.pickFile();

    await file.readBytes(2);
    await file.readBytes();

    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });

  it('moves the temporary copy of an unread file into the cache on iOS', async () => {
    await fileStore.pickFile();

    expect(keepLocalCopy.mock.lastCall[0].destination).toBe('cachesDirectory');
  });

  it('copies no unread file on Android', async () => {
    mockAndroidPlatform();

    await fileStore.pickFile();

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a file whose Android provider reports no size', async () => {
    mockAndroidPlatform();
    mockSelection(null);

    expect((await fileStore.pickFile()).sizeBytes).toBe(4);
  });

  it('reads an empty file on Android', async () => {
    mockAndroidPlatform();
    mockSelection(0);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    expect(await (await fileStore.pickFile()).readBytes()).toHaveLength(0);
  });
});

describe('a cached file', () => {
  it('has a percent-encoded URI', async () => {
    const { uri } = await fileStore.writeCacheFile(CONTENT);

    expect(uri).toBe('file:///app/cache/exports/Journal%20%231.csv');
  });

  it('returns the bytes that were written', async () => {
    const file = await fileStore.writeCacheFile(CONTENT);

    expect(await fileStore.readCacheFile(file)).toEqual(BYTES);
  });
});

describe('saveFileCopy', () => {
  const file = { name: 'a.csv', mimeType: 'text/csv', uri: 'file:///app/cache/exports/a.csv' };

  it('reports a saved copy', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://documents/7', error: null }]);

    expect(await fileStore.saveFileCopy(file)).toBe('completed');
  });

  it('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await fileStore.saveFileCopy(file)).toBe('cancelled');
  });

  it('rejects when saveDocuments resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://documents/7', error: 'No output stream' }]);

    await expect(fileStore.saveFileCopy(file)).rejects.toThrow('No output stream');
  });
});

describe('clearCache', () => {
  it.each([
    ['exported files', 'exports'],
    ['a picked file', COPY_DIRECTORY_NAME],
    ['an orphaned camera photo', 'rn_image_picker_lib_temp_0b9f4c1e.jpg'],
  ])('deletes %s', async (_description, entryName) => {
    BlobUtil.fs.ls.mockResolvedValue([entryName]);

    await fileStore.clearCache();

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(`/app/cache/${entryName}`);
  });

  it('keeps any other entry', async () => {
    BlobUtil.fs.ls.mockResolvedValue(['http-cache']);

    await fileStore.clearCache();

    expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
  });
});
