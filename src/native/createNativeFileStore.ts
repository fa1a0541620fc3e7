import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type {
  Bytes,
  CachedFile,
  ExportOutcome,
  FileContent,
  FileStore,
  PickedFile,
} from '../services/FileStore';
import { toFilePath, toFileUri } from './fileUri';

const EXPORT_DIRECTORY_NAME = 'exports';
/** keepLocalCopy puts each file in a new cache directory, named with a UUID. */
const PICKED_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** A camera photo stays in the cache if Android kills the process while the camera is open. */
const CAMERA_FILE_PREFIX = 'rn_image_picker_lib_temp_';

async function resolveUnlessCancelled<Result>(
  dialog: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

async function readFileBytes(path: string): Promise<Bytes> {
  return new Uint8Array(toByteArray(String(await BlobUtil.fs.readFile(path, 'base64'))));
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}

async function createPickedFile({ name, size, uri }: DocumentPickerResponse): Promise<PickedFile> {
  let copyPath: string | undefined;
  async function ensureCacheCopy(): Promise<string> {
    copyPath ??= await copyToCache(uri);
    return copyPath;
  }

  // Android copies on demand, so an oversized file is never copied. iOS has already made a
  // temporary copy, which keepLocalCopy moves to where clearCache deletes it.
  const sizeBytes =
    Platform.OS === 'android' && size !== null
      ? size
      : (await BlobUtil.fs.stat(await ensureCacheCopy())).size;

  async function readBytes(maxByteCount = sizeBytes): Promise<Bytes> {
    // keepLocalCopy refuses an empty file on Android.
    if (sizeBytes === 0) {
      return new Uint8Array();
    }
    const path = await ensureCacheCopy();
    if (maxByteCount >= sizeBytes) {
      return readFileBytes(path);
    }
    return readFileBytes(await BlobUtil.fs.slice(path, `${path}-prefix`, 0, maxByteCount));
  }
  return { name: name ?? 'Selected file', sizeBytes, readBytes };
}

async function pickFile(): Promise<PickedFile | undefined> {
  const responses = await resolveUnlessCancelled(pick());
  return responses && createPickedFile(responses[0]);
}

async function writeCacheFile({ name, mimeType, bytes }: FileContent): Promise<CachedFile> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${EXPORT_DIRECTORY_NAME}/${name}`;
  await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
  return { name, mimeType, uri: toFileUri(path) };
}

async function saveFileCopy({ name, mimeType, uri }: CachedFile): Promise<ExportOutcome> {
  const responses = await resolveUnlessCancelled(
    saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
  );
  // Android resolves, with `error` set, when it could not write the copy.
  if (responses?.[0].error) {
    throw new Error(`saveDocuments failed for ${name}: ${responses[0].error}`);
  }
  return responses ? 'completed' : 'cancelled';
}

function isUserContent(entryName: string): boolean {
  return (
    entryName === EXPORT_DIRECTORY_NAME ||
    PICKED_DIRECTORY_PATTERN.test(entryName) ||
    entryName.startsWith(CAMERA_FILE_PREFIX)
  );
}

async function clearCache(): Promise<void> {
  const { CacheDir } = BlobUtil.fs.dirs;
  const entryNames = (await BlobUtil.fs.ls(CacheDir)).filter(isUserContent);
  await Promise.all(entryNames.map((name) => BlobUtil.fs.unlink(`${CacheDir}/${name}`)));
}

export function createNativeFileStore(): FileStore {
  return {
    pickFile,
    writeCacheFile,
    readCacheFile: ({ uri }) => readFileBytes(toFilePath(uri)),
    saveFileCopy,
    clearCache,
  };
}
