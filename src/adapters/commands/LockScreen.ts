import type { RecordingIndicator } from '../../commands/remote/RecordingIndicator';

export type LockScreen = {
  recordingIndicator: RecordingIndicator;
  /** Absent where the buttons arrive as requests of modules/remote-commands. */
  addButtonListener?: (listener: (requestPayload: unknown) => void) => void;
};
