import { OnDeviceAssistantModule } from '../../../modules/on-device-assistant';
import { AssistantError } from '../../assistant/Assistant';
import type { LanguageModel, Prompt } from '../../assistant/LanguageModel';

const EMPTY_LIST_OUTPUT = 'NONE';
const LIST_INSTRUCTIONS = `Start each item on a new line with "- ". For an empty list, write only ${EMPTY_LIST_OUTPUT}.`;
const LIST_ITEM = /^\s*(?:[-*•]|\d+[.)])\s+(.+)$/gm;

/** The Prompt API has no system role. The instructions come last, so the user's text does not. */
function generateText({ instructions, input }: Prompt): Promise<string> {
  return OnDeviceAssistantModule.generateText(`${input}\n\n${instructions}`);
}

async function generateList({ instructions, input }: Prompt): Promise<string[]> {
  const output = await generateText({
    instructions: `${instructions}\n${LIST_INSTRUCTIONS}`,
    input,
  });
  if (output.replace(/[\s.*-]/g, '').toUpperCase() === EMPTY_LIST_OUTPUT) return [];
  const items = Array.from(output.matchAll(LIST_ITEM), (match) => match[1]);
  if (items.length === 0) throw new AssistantError('invalidReply', 'The output is not a list');
  return items;
}

/** Gemini Nano, through ML Kit. It runs only while the app is in the foreground. */
export const languageModel: LanguageModel = {
  getAvailability: () => OnDeviceAssistantModule.getAvailability(),
  downloadModel: () => OnDeviceAssistantModule.downloadModel(),
  generateText,
  generateList,
};
