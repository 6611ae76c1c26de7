import { Mutex } from 'async-mutex';

import { rejectOnAbort, throwIfAborted } from '../utils/abortSignal';

import {
  AssistantError,
  type Assistant,
  type AssistantOptions,
  type Transcript,
} from './Assistant';
import { createPrompt } from './createPrompt';
import type { LanguageModel } from './LanguageModel';
import { parseActionItems, parseSummary, parseTitle } from './parseOutput';
import { splitText } from './splitText';

/** Leaves room in the model's context for the instructions and the output. */
export const MAXIMUM_INPUT_TOKEN_COUNT = 2_600;
/** At least two summaries fit into one input, so every merge round reduces the part count. */
const MAXIMUM_PART_SUMMARY_LENGTH = 1_200;

/** Handles a transcript beyond the model's context by processing it in parts and merging them. */
export function createDeviceAssistant(model: LanguageModel): Assistant {
  // The models reject concurrent requests, and cannot stop one that the user has cancelled.
  const mutex = new Mutex();

  function runRequest<Output>(request: () => Promise<Output>, signal: AbortSignal) {
    const output = mutex.runExclusive(() => {
      throwIfAborted(signal);
      return request();
    });
    return rejectOnAbort(output, signal);
  }

  async function ensureModel({ signal, onProgress }: AssistantOptions): Promise<void> {
    if ((await model.getAvailability()) !== 'downloadable') return;
    onProgress({ phase: 'downloadingModel' });
    await runRequest(model.downloadModel, signal).catch((cause) => {
      throw new AssistantError('modelDownload', 'The model download failed', { cause });
    });
  }

  /** Summarizes the parts of `transcript`, and then those summaries, until they fit into one input. */
  async function condenseTranscript(
    transcript: Transcript,
    options: AssistantOptions,
  ): Promise<Transcript> {
    const { language } = transcript;
    let parts = splitText(transcript.text, MAXIMUM_INPUT_TOKEN_COUNT);
    let completedCount = 0;
    while (parts.length > 1) {
      const summaries: string[] = [];
      // The count of later requests is not known yet, so they count as one.
      const requestCount = completedCount + parts.length + 1;
      for (const text of parts) {
        options.onProgress({ phase: 'generating', fraction: completedCount++ / requestCount });
        const prompt = createPrompt('summary', { text, language });
        const output = await runRequest(() => model.generateText(prompt), options.signal);
        summaries.push(parseSummary(output).slice(0, MAXIMUM_PART_SUMMARY_LENGTH));
      }
      parts = splitText(summaries.join('\n'), MAXIMUM_INPUT_TOKEN_COUNT);
    }
    return { text: parts[0], language };
  }

  async function generateText(
    task: 'title' | 'summary',
    transcript: Transcript,
    options: AssistantOptions,
  ): Promise<string> {
    await ensureModel(options);
    options.onProgress({ phase: 'generating', fraction: 0 });
    const prompt = createPrompt(task, await condenseTranscript(transcript, options));
    return runRequest(() => model.generateText(prompt), options.signal);
  }

  return {
    getAvailability: model.getAvailability,
    suggestTitle: async (transcript, options) =>
      parseTitle(await generateText('title', transcript, options)),
    summarizeTranscript: async (transcript, options) =>
      parseSummary(await generateText('summary', transcript, options)),
    listActionItems: async (transcript, options) => {
      await ensureModel(options);
      const parts = splitText(transcript.text, MAXIMUM_INPUT_TOKEN_COUNT);
      const items: string[] = [];
      for (const [index, text] of parts.entries()) {
        options.onProgress({ phase: 'generating', fraction: index / parts.length });
        const prompt = createPrompt('actionItems', { text, language: transcript.language });
        const output = await runRequest(() => model.generateList(prompt), options.signal);
        items.push(...parseActionItems(output));
      }
      return items;
    },
  };
}
