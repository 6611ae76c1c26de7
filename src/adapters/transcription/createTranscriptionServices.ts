import type { MediaEngine } from '../../media/MediaEngine';
import type { FileStore } from '../../storage/FileStore';
import type { TranscriptionServices } from '../../transcription/TranscriptionServices';

export function createTranscriptionServices(
  _fileStore: FileStore,
  _mediaEngine: MediaEngine,
): TranscriptionServices {
  return {};
}
