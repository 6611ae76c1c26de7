import { setStringAsync } from 'expo-clipboard';

import type { MediaEngine } from '../../media/MediaEngine';
import type { FileStore } from '../../storage/FileStore';
import { createTranscriber } from '../../transcription/createTranscriber';
import type { TranscriptionServices } from '../../transcription/TranscriptionServices';

import { createRecognizers } from './createRecognizers';

export function createTranscriptionServices(
  fileStore: FileStore,
  mediaEngine: MediaEngine,
): TranscriptionServices {
  const recognizers = createRecognizers(fileStore);
  return {
    transcriber: createTranscriber({ recognizers, mediaEngine, fileStore }),
    copyToClipboard: async (text) => void (await setStringAsync(text)),
  };
}
