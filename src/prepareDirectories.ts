import type { Services } from './services';
import {
  BUFFER_DIRECTORY,
  getTemporaryPath,
  TEMPORARY_DIRECTORY,
  TOMBSTONE_DIRECTORY,
} from './storage/paths';
import { tryDeletePath } from './storage/tryDeletePath';

/** Deletes the temporary files of the previous launch, and keeps unsaved audio out of backups. */
export function prepareDirectories({ fileStore, audioSession }: Services): void {
  for (const name of fileStore.listDirectory(TEMPORARY_DIRECTORY)) {
    tryDeletePath(fileStore, getTemporaryPath(name));
  }
  try {
    for (const directory of [TEMPORARY_DIRECTORY, BUFFER_DIRECTORY]) {
      fileStore.createDirectory(directory);
      audioSession.excludeFromBackup(fileStore.getUri(directory));
    }
    // It is needed only once the disk is too full to create it.
    fileStore.createDirectory(TOMBSTONE_DIRECTORY);
  } catch {
    // The app must open on a full disk. The next launch repeats these calls.
  }
}
