import type { RecordingIndicator } from './remote/RecordingIndicator';
import type { RemoteRequestSource } from './remote/RemoteRequest';

export type CommandServices = {
  /** The voice assistant, shortcuts and the lock screen's buttons. */
  remoteRequestSource: RemoteRequestSource;
  recordingIndicator: RecordingIndicator;
};
