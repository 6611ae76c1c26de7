import { AppleFoundationModels } from '@react-native-ai/apple';
import { z } from 'zod';

import { AssistantError } from '../../assistant/Assistant';
import type { LanguageModel, Prompt } from '../../assistant/LanguageModel';

const MAXIMUM_OUTPUT_TOKEN_COUNT = 600;

/** A schema keeps introductions and refusals out of the output. The library accepts only flat ones. */
async function generateValue<Value>(prompt: Prompt, valueSchema: z.ZodType<Value>): Promise<Value> {
  const outputSchema = z.object({ result: valueSchema }).meta({ title: 'Output' });
  const parts = await AppleFoundationModels.generateText(
    [
      { role: 'system', content: prompt.instructions },
      { role: 'user', content: prompt.input },
    ],
    { schema: z.toJSONSchema(outputSchema), maxTokens: MAXIMUM_OUTPUT_TOKEN_COUNT },
  );
  try {
    const json = parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    return outputSchema.parse(JSON.parse(json)).result;
  } catch (cause) {
    throw new AssistantError('invalidReply', 'The output does not match its schema', { cause });
  }
}

/** Apple's Foundation Models, from iOS 26 with Apple Intelligence turned on. */
export const languageModel: LanguageModel = {
  getAvailability: async () => (AppleFoundationModels.isAvailable() ? 'available' : 'unavailable'),
  // iOS downloads the model by itself, and it is unavailable until then.
  downloadModel: async () => undefined,
  generateText: (prompt) => generateValue(prompt, z.string()),
  generateList: (prompt) => generateValue(prompt, z.array(z.string())),
};
