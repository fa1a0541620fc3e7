const FILE_SCHEME = 'file://';

/** blob-util takes plain paths. The pickers and the share sheet use percent-encoded URIs. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
