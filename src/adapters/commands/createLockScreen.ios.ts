import { Mutex } from 'async-mutex';
import { addUserInteractionListener } from 'expo-widgets';
import { Platform } from 'react-native';

import {
  INDICATOR_REFRESH_INTERVAL_MS,
  type IndicatorStatus,
} from '../../commands/remote/RecordingIndicator';
import { i18next } from '../../i18n/i18n';
import { BUFFER_CAPACITY_MS } from '../../recording/buffer/frames';
import { recordingActivity } from '../../widgets/RecordingActivity';

import type { LockScreen } from './LockScreen';

const RECORD_SCREEN_URL = 'aftertake:///';

/** After a crash, the activity stops claiming to record once two refreshes are overdue. */
const STALE_AFTER_MS = 2.5 * INDICATOR_REFRESH_INTERVAL_MS;

const MINIMUM_BUTTON_IOS_VERSION = 17;

async function showActivity(status: IndicatorStatus): Promise<void> {
  const hasButtons = parseInt(String(Platform.Version), 10) >= MINIMUM_BUTTON_IOS_VERSION;
  const props = {
    status: hasButtons ? status : { ...status, buttons: [] },
    timerLimitMs: BUFFER_CAPACITY_MS,
    staleTitle: i18next.t('handsFree:indicator.stale'),
  };
  const staleDate = status.isRecording ? new Date(Date.now() + STALE_AFTER_MS) : undefined;
  // The system ends an activity after eight hours, so no instance is kept between calls.
  const [activity] = recordingActivity.getInstances();
  if (activity) await activity.update(props, staleDate);
  else if (status.isRecording) recordingActivity.start(props, RECORD_SCREEN_URL, staleDate);
}

async function endActivities(): Promise<void> {
  await Promise.all(recordingActivity.getInstances().map((activity) => activity.end('immediate')));
}

export function createLockScreen(): LockScreen {
  const mutex = new Mutex();

  function queueChange(applyChange: () => Promise<void>): void {
    // Starting fails in the background, or with Live Activities off. The next status tries again.
    mutex.runExclusive(applyChange).catch(() => {});
  }

  return {
    recordingIndicator: {
      showStatus: (status) => queueChange(() => showActivity(status)),
      hideStatus: () => queueChange(endActivities),
    },
    addButtonListener: (listener) => {
      addUserInteractionListener(({ target, timestamp }) =>
        listener({ requestId: `${target}-${timestamp}`, sentAt: timestamp, command: target }),
      );
    },
  };
}
