import type { FileStore } from './FileStore';

/** Returns false after a failure. For cleanup that must not fail its caller. */
export function tryDeletePath(fileStore: FileStore, path: string): boolean {
  try {
    fileStore.deletePath(path);
    return true;
  } catch {
    return false;
  }
}
