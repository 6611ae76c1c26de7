import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ClipServices, FilePicker, ShareSheet } from '../../clips/ClipServices';

/** Both systems derive a file's type from its name, and use `octet-stream` without an extension. */
const PICKER_MIME_TYPES = ['audio/*', 'video/*', 'application/ogg', 'application/octet-stream'];

const filePicker: FilePicker = {
  pickMediaFiles: async () => {
    const { assets } = await getDocumentAsync({
      type: PICKER_MIME_TYPES,
      multiple: true,
      // The library's copy blocks the main thread, and precedes the check of the free space.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
  },

  releaseFile: ({ uri }) => {
    // iOS copies each picked file into the app's tmp directory. Android's URI is the original.
    if (Platform.OS !== 'ios') return;
    try {
      new File(uri).delete();
    } catch {
      // iOS purges that directory by itself, possibly before this call.
    }
  },
};

const shareSheet: ShareSheet = {
  shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
};

export function createClipServices(): ClipServices {
  return { filePicker, shareSheet };
}
