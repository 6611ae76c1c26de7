import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../storage/FileStore';

/** `Paths.join` leaves `[`, `]` and `|` unencoded, and Android's URI parser rejects them. */
function createUri(path: string): string {
  return Paths.join(Paths.document, path).replace(/[[\]|]/g, encodeURIComponent);
}

function getFile(path: string): File {
  return new File(createUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(createUri(path));
}

function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  createDirectory(file.parentDirectory);
  return file;
}

export function createFileStore(): FileStore {
  const replace = { overwrite: true };
  return {
    getUri: (path) => getFile(path).uri,
    getFileSize: (path) => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getDirectorySize: (path) => {
      const directory = getDirectory(path);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    listDirectory: (path) => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    createDirectory: (path) => createDirectory(getDirectory(path)),
    readBytes: (path) => getFile(path).bytes(),
    readFirstBytes: (path, byteCount) => {
      const file = getFile(path);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(Math.min(byteCount, file.size));
      } finally {
        handle.close();
      }
    },
    writeBytes: (path, bytes) => {
      const file = prepareDestination(path);
      file.create(replace);
      file.write(bytes);
    },
    openForAppend: (path) => {
      const file = prepareDestination(path);
      if (!file.exists) file.create();
      const handle = file.open(FileMode.Append);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), closeFile: () => handle.close() };
    },
    moveFile: async (sourcePath, path) =>
      getFile(sourcePath).move(prepareDestination(path), replace),
    copyFile: async (sourcePath, path) =>
      getFile(sourcePath).copy(prepareDestination(path), replace),
    moveExternalFile: async (uri, path) => new File(uri).move(prepareDestination(path), replace),
    copyExternalFile: async (uri, path) => new File(uri).copy(prepareDestination(path), replace),
    deletePath: (path) => {
      // `exists` is true only for the matching kind of entry.
      [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
    },
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
