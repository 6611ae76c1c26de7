export type TranscriptionServices = object;
