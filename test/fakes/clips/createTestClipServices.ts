import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import type { FileType, PickedFile } from '../../../src/clips/ClipServices';

type SharedFile = FileType & { name: string; bytes: Uint8Array };

export function createTestClipServices(fileStore: MemoryFileStore) {
  return {
    filePicker: createFakeFilePicker(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
  };
}

function createFakeFilePicker(fileStore: MemoryFileStore) {
  let selection: PickedFile[] = [];
  return {
    pickMediaFiles: async () => selection.splice(0),
    releaseFile: ({ uri }: PickedFile) => void fileStore.externalFiles.delete(uri),
    /** Sets the result of the next pick, as content by file name. Without it, the user cancels. */
    selectFiles: (files: Record<string, Uint8Array>) => {
      selection = Object.entries(files).map(([name, bytes]) => {
        const uri = `content://documents/${encodeURIComponent(name)}`;
        fileStore.externalFiles.set(uri, bytes);
        return { uri, name, sizeBytes: bytes.length };
      });
    },
  };
}

function createFakeShareSheet(fileStore: MemoryFileStore) {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (uri: string, fileType: FileType) => {
      const path = fileStore.getPath(uri);
      const name = path.slice(path.lastIndexOf('/') + 1);
      sharedFiles.push({ ...fileType, name, bytes: await fileStore.readBytes(path) });
    },
  };
}
