import type { AssistantServices } from '../../assistant/AssistantServices';

export function createAssistantServices(): AssistantServices {
  return {};
}
