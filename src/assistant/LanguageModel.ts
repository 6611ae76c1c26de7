import type { AssistantAvailability } from './Assistant';

/** `instructions` never contains the user's text. */
export type Prompt = { instructions: string; input: string };

/** A platform's on-device model, with a context of about 4,000 tokens. */
export type LanguageModel = {
  getAvailability: () => Promise<AssistantAvailability>;
  downloadModel: () => Promise<void>;
  generateText: (prompt: Prompt) => Promise<string>;
  generateList: (prompt: Prompt) => Promise<string[]>;
};
