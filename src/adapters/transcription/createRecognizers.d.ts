import type { FileStore } from '../../storage/FileStore';
import type { SpeechRecognizer } from '../../transcription/SpeechRecognizer';

/** The platform's recognizers, in order of preference. Each platform has its own file. */
export function createRecognizers(fileStore: FileStore): SpeechRecognizer[];
