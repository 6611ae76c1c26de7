import type { TranscriptionServices } from '../../transcription/TranscriptionServices';
import type { FileStore } from '../../storage/FileStore';

export function createTranscriptionServices(_fileStore: FileStore): TranscriptionServices {
  return {};
}
