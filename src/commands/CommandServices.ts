import type { RecordingIndicator } from './remote/RecordingIndicator';
import type { RemoteRequestSource } from './remote/RemoteRequest';

export type HandsFreePlatform = 'ios' | 'android';

export type CommandServices = {
  /** Decides which triggers the help page explains. */
  handsFreePlatform: HandsFreePlatform;
  /** The voice assistant, shortcuts and the lock screen's buttons. */
  remoteRequestSource: RemoteRequestSource;
  recordingIndicator: RecordingIndicator;
};
