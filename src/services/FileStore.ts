export type Bytes = Uint8Array<ArrayBuffer>;

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused at once. */
  sizeBytes: number;
  /** Reads the whole file, or its first `maxByteCount` bytes. */
  readBytes: (maxByteCount?: number) => Promise<Bytes>;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

export interface CachedFile {
  name: string;
  mimeType: string;
  uri: string;
}

export type ExportOutcome = 'completed' | 'cancelled';

export interface FileStore {
  /** Opens the system file picker. Resolves to undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  writeCacheFile: (content: FileContent) => Promise<CachedFile>;
  readCacheFile: (file: CachedFile) => Promise<Bytes>;
  /** Opens the system dialog that saves a copy of `file` to a location that the user chooses. */
  saveFileCopy: (file: CachedFile) => Promise<ExportOutcome>;
  /** Deletes every exported file, picked file and camera photo from the cache. */
  clearCache: () => Promise<void>;
}
