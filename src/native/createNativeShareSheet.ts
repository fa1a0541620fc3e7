import Share, { type ShareOptions } from 'react-native-share';
import type { CachedFile } from '../services/FileStore';
import type { ShareSheet } from '../services/ShareSheet';

/** On Android, `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept. */
function toShareOptions(files: readonly CachedFile[]): ShareOptions {
  const [firstFile] = files;
  return firstFile && files.length === 1
    ? { url: firstFile.uri, type: firstFile.mimeType }
    : { urls: files.map(({ uri }) => uri) };
}

export function createNativeShareSheet(): ShareSheet {
  return {
    shareFiles: async (files) => {
      const { success } = await Share.open({ ...toShareOptions(files), failOnCancel: false });
      return success ? 'completed' : 'cancelled';
    },
  };
}
