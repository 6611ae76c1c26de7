import type { RemoteCommand } from './RemoteRequest';

/** While recording, the status is sent again at this interval even if nothing changed. */
export const INDICATOR_REFRESH_INTERVAL_MS = 60_000;

/** Every text is localized. */
export type IndicatorStatus = {
  title: string;
  /** A running save, the result of the last command, or a hint. */
  detail: string;
  isRecording: boolean;
  /** The epoch time that the system's timer counts up from, or null to show `elapsedText`. */
  timerStartMs: number | null;
  elapsedText: string;
  buttons: { command: RemoteCommand; label: string }[];
};

/** The Live Activity or the Android notification. The user can turn it off, so it never throws. */
export type RecordingIndicator = {
  showStatus: (status: IndicatorStatus) => void;
  /** Also removes an indicator that an earlier launch left behind. */
  hideStatus: () => void;
};
