import { sumValues } from '../../src/media/planDuration';
import type { FileStore } from '../../src/storage/FileStore';
import { createEmitter, type Unsubscribe } from '../../src/utils/createEmitter';

const URI_PREFIX = 'memory:///';

export type MemoryFileStore = FileStore & {
  /** Returns null when the file does not exist. */
  getBytes: (path: string) => Uint8Array<ArrayBuffer> | null;
  /** The inverse of `getUri`. */
  getPath: (uri: string) => string;
  listAllPaths: () => string[];
  /** Files outside the document directory, by URI. */
  externalFiles: Map<string, Uint8Array>;
  /** Later writes consume this space, and throw when it is exhausted. */
  setFreeBytes: (freeBytes: number) => void;
  /** Reports each path that is written or deleted. */
  addChangeListener: (listener: (path: string) => void) => Unsubscribe;
};

type StoredFile = { chunks: Uint8Array[]; sizeBytes: number };

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, StoredFile>();
  const externalFiles = new Map<string, Uint8Array>();
  const changeEmitter = createEmitter<string>();
  let freeBytes = 38e9;

  function getBytes(path: string): Uint8Array<ArrayBuffer> | null {
    const file = files.get(path);
    if (!file) return null;
    const bytes = new Uint8Array(file.sizeBytes);
    let offset = 0;
    for (const chunk of file.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  function requireFile<Content>(content: Content | null | undefined, path: string): Content {
    if (!content) throw new Error(`No such file: path=${path}`);
    return content;
  }

  function appendBytes(path: string, bytes: Uint8Array): void {
    if (bytes.length > freeBytes) throw new Error(`No space left on device: path=${path}`);
    const file = files.get(path) ?? { chunks: [], sizeBytes: 0 };
    file.chunks.push(new Uint8Array(bytes));
    file.sizeBytes += bytes.length;
    freeBytes -= bytes.length;
    files.set(path, file);
    changeEmitter.emitEvent(path);
  }

  function deletePath(path: string): void {
    for (const [filePath, file] of files) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      freeBytes += file.sizeBytes;
      files.delete(filePath);
      changeEmitter.emitEvent(filePath);
    }
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    deletePath(path);
    appendBytes(path, bytes);
  }

  function listFiles(directory: string): [path: string, file: StoredFile][] {
    return [...files].filter(([path]) => path.startsWith(`${directory}/`));
  }

  function listDirectory(directory: string): string[] {
    const names = listFiles(directory).map(
      ([path]) => path.slice(directory.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  return {
    getUri: (path) => URI_PREFIX + path,
    getFileSize: (path) => files.get(path)?.sizeBytes ?? null,
    getDirectorySize: (path) => sumValues(listFiles(path).map(([, file]) => file.sizeBytes)),
    listDirectory,
    // A directory exists implicitly while it contains a file.
    createDirectory: () => undefined,
    readBytes: async (path) => requireFile(getBytes(path), path),
    readFirstBytes: (path, byteCount) => requireFile(getBytes(path), path).subarray(0, byteCount),
    writeBytes,
    openForAppend: (path) => {
      appendBytes(path, new Uint8Array());
      return { appendBytes: (bytes) => appendBytes(path, bytes), closeFile: () => undefined };
    },
    moveFile: async (sourcePath, destinationPath) => {
      const file = requireFile(files.get(sourcePath), sourcePath);
      deletePath(destinationPath);
      files.delete(sourcePath);
      files.set(destinationPath, file);
      changeEmitter.emitEvent(sourcePath);
      changeEmitter.emitEvent(destinationPath);
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeBytes(destinationPath, requireFile(getBytes(sourcePath), sourcePath)),
    moveExternalFile: async (sourceUri, destinationPath) => {
      writeBytes(destinationPath, requireFile(externalFiles.get(sourceUri), sourceUri));
      externalFiles.delete(sourceUri);
    },
    copyExternalFile: async (sourceUri, destinationPath) =>
      writeBytes(destinationPath, requireFile(externalFiles.get(sourceUri), sourceUri)),
    deletePath,
    getFreeBytes: () => freeBytes,
    getBytes,
    getPath: (uri) => uri.slice(URI_PREFIX.length),
    listAllPaths: () => [...files.keys()],
    externalFiles,
    setFreeBytes: (value) => {
      freeBytes = value;
    },
    addChangeListener: changeEmitter.addListener,
  };
}
