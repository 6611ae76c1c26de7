import { getDocumentAsync } from 'expo-document-picker';

import type { ClipServices, PickedFile } from '../../../src/clips/ClipServices';
import type { MemoryFileStore } from '../MemoryFileStore';

/** The browser's file chooser supplies imports, and a download stands in for the share sheet. */
export function createDevClipServices(fileStore: MemoryFileStore): ClipServices {
  async function pickMediaFiles(): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({
      type: ['audio/*', 'video/*'],
      multiple: true,
      base64: false,
    });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name }) => {
        const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
        fileStore.externalFiles.set(uri, bytes);
        return { uri, name, sizeBytes: bytes.length };
      }),
    );
  }

  function releaseFile({ uri }: PickedFile): void {
    fileStore.externalFiles.delete(uri);
    URL.revokeObjectURL(uri);
  }

  async function shareFile(uri: string): Promise<void> {
    const path = fileStore.getPath(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([fileStore.getBytes(path) ?? '']));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  return { filePicker: { pickMediaFiles, releaseFile }, shareSheet: { shareFile } };
}
