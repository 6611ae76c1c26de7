import { formatTimeOfDay } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { i18next } from '../../i18n/i18n';
import type { Recording } from '../../recording/startRecording';

import { describeResult } from './describeResult';
import { getIndicatorStatus } from './getIndicatorStatus';
import { INDICATOR_REFRESH_INTERVAL_MS, type RecordingIndicator } from './RecordingIndicator';
import type { RemoteResult } from './RemoteRequest';

export type IndicatorDependencies = {
  services: { recordingIndicator: RecordingIndicator };
  recording: Pick<Recording, 'sessionStore' | 'liveStore'>;
};

/** A confirmation carries its time and stays until the next one, so that no timer must clear it. */
function formatResult(result: RemoteResult): string | null {
  const time = formatTimeOfDay(new Date());
  if (result.status === 'added') return i18next.t('handsFree:indicator.markerAdded', { time });
  if (result.status === 'saved') {
    const length = formatDuration(result.clip.durationMs);
    return i18next.t('handsFree:indicator.clipSaved', { length, time });
  }
  const { isSuccess, message } = describeResult(result);
  return isSuccess ? null : message;
}

function getRefreshIndex({ elapsedMs }: { elapsedMs: number }): number {
  return Math.floor(elapsedMs / INDICATOR_REFRESH_INTERVAL_MS);
}

/** Mirrors the session on the lock screen. */
export function startIndicator({ services, recording }: IndicatorDependencies) {
  const { sessionStore, liveStore } = recording;
  let lastResultText: string | null = null;

  function publishStatus(): void {
    const { bufferedMs } = liveStore.getState();
    const status = getIndicatorStatus(sessionStore.getState(), bufferedMs, lastResultText);
    if (status) services.recordingIndicator.showStatus(status);
    else services.recordingIndicator.hideStatus();
  }

  sessionStore.subscribe((session, previous) => {
    if (session.isStarting || session.interruptionReason !== previous.interruptionReason) {
      lastResultText = null;
    }
    publishStatus();
  });
  // The buffer's capacity is a multiple of the interval, so a refresh also stops the timer there.
  liveStore.subscribe((live, previous) => {
    if (getRefreshIndex(live) > getRefreshIndex(previous)) publishStatus();
  });
  publishStatus();

  return {
    showResult: (result: RemoteResult) => {
      lastResultText = formatResult(result);
      publishStatus();
    },
  };
}
