import type { AssistantServices } from '../../assistant/AssistantServices';
import type { FileStore } from '../../storage/FileStore';

export function createAssistantServices(_fileStore: FileStore): AssistantServices {
  return {};
}
