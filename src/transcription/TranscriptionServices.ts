import type { Transcriber } from './Transcriber';

export type TranscriptionServices = {
  transcriber: Transcriber;
  copyToClipboard: (text: string) => Promise<void>;
};
