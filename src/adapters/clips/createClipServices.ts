import type { ClipServices } from '../../clips/ClipServices';
import type { FileStore } from '../../storage/FileStore';

export function createClipServices(_fileStore: FileStore): ClipServices {
  return {};
}
