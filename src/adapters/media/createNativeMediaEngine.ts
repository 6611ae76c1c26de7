import type { FileStore } from '../../storage/FileStore';
import type { MediaEngine } from '../../media/MediaEngine';

export function createNativeMediaEngine(
  _fileStore: FileStore,
  _createId: () => string,
): MediaEngine {
  return {} as MediaEngine;
}
