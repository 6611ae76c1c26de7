export const ASSISTANT_TASKS = ['title', 'summary', 'actionItems'] as const;
export type AssistantTask = (typeof ASSISTANT_TASKS)[number];

/** A `downloadable` model is downloaded by the first request. */
export type AssistantAvailability = 'available' | 'downloadable' | 'unavailable';

/** `text` has one segment per line. `language` is a BCP 47 tag. */
export type Transcript = { text: string; language: string };

export type AssistantProgress =
  { phase: 'downloadingModel' } | { phase: 'generating'; fraction: number };

export type AssistantOptions = {
  signal: AbortSignal;
  onProgress: (progress: AssistantProgress) => void;
};

export type AssistantErrorCode =
  | 'locked'
  | 'unavailable'
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'refused'
  | 'invalidReply'
  | 'modelDownload'
  | 'generation'
  | 'noSpeech'
  | 'noTranscript'
  | 'storage';

export class AssistantError extends Error {
  constructor(
    readonly code: AssistantErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Results are validated plain text in the transcript's language. */
export type Assistant = {
  getAvailability: () => Promise<AssistantAvailability>;
  suggestTitle: (transcript: Transcript, options: AssistantOptions) => Promise<string>;
  summarizeTranscript: (transcript: Transcript, options: AssistantOptions) => Promise<string>;
  listActionItems: (transcript: Transcript, options: AssistantOptions) => Promise<string[]>;
};
