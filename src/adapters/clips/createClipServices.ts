import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { ClipServices } from '../../clips/ClipServices';

export function createClipServices(): ClipServices {
  return {
    filePicker: {
      pickMediaFiles: async () => {
        const { assets } = await getDocumentAsync({
          type: ['audio/*', 'video/*'],
          multiple: true,
          copyToCacheDirectory: false,
        });
        return (assets ?? []).map(({ uri, name, size }) => ({
          uri,
          name,
          sizeBytes: size ?? null,
        }));
      },
    },
    shareSheet: { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) },
  };
}
