import type { CommandServices } from '../../commands/CommandServices';
import type { FileStore } from '../../storage/FileStore';

export function createCommandServices(_fileStore: FileStore): CommandServices {
  return {};
}
