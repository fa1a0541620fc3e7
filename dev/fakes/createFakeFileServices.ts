import type {
  CachedFile,
  ExportOutcome,
  FileContent,
  FileStore,
  PickedFile,
} from '../../src/services/FileStore';
import type { ShareSheet } from '../../src/services/ShareSheet';

export interface FakeFileStore extends FileStore {
  /** Mutable. */
  state: {
    /** What the picker returns. Undefined is a cancellation. */
    pickedFile: PickedFile | undefined;
    /** The result of the save dialog and of the share sheet. `failed` rejects. */
    exportOutcome: ExportOutcome | 'failed';
    cachedFilesByUri: Map<string, FileContent>;
    /** Every file that has left the app through the save dialog or the share sheet. */
    exportedFiles: FileContent[];
  };
}

export function createPickedFile({ name, bytes }: Pick<FileContent, 'name' | 'bytes'>): PickedFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (maxByteCount) => bytes.subarray(0, maxByteCount),
  };
}

export function createFakeFileServices(onExport?: (file: FileContent) => void): {
  fileStore: FakeFileStore;
  shareSheet: ShareSheet;
} {
  const state: FakeFileStore['state'] = {
    pickedFile: undefined,
    exportOutcome: 'completed',
    cachedFilesByUri: new Map(),
    exportedFiles: [],
  };

  function getContent({ uri }: CachedFile): FileContent {
    const content = state.cachedFilesByUri.get(uri);
    if (!content) {
      throw new Error(`ENOENT: ${uri}`);
    }
    return content;
  }

  async function exportFiles(files: readonly CachedFile[]): Promise<ExportOutcome> {
    if (state.exportOutcome === 'failed') {
      throw new Error('Injected export failure');
    }
    if (state.exportOutcome === 'completed') {
      for (const content of files.map(getContent)) {
        state.exportedFiles.push(content);
        onExport?.(content);
      }
    }
    return state.exportOutcome;
  }

  return {
    shareSheet: { shareFiles: exportFiles },
    fileStore: {
      state,
      pickFile: async () => state.pickedFile,
      writeCacheFile: async (content) => {
        const uri = `file:///cache/${content.name}`;
        state.cachedFilesByUri.set(uri, content);
        return { name: content.name, mimeType: content.mimeType, uri };
      },
      readCacheFile: async (file) => getContent(file).bytes,
      saveFileCopy: (file) => exportFiles([file]),
      clearCache: async () => state.cachedFilesByUri.clear(),
    },
  };
}
