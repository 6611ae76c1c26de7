import { createStore } from 'zustand';

import type {
  IndicatorStatus,
  RecordingIndicator,
} from '../../../src/commands/remote/RecordingIndicator';

export function createFakeRecordingIndicator() {
  const store = createStore<{ status: IndicatorStatus | null }>(() => ({ status: null }));
  const indicator: RecordingIndicator = {
    showStatus: (status) => store.setState({ status }),
    hideStatus: () => store.setState({ status: null }),
  };
  return { ...indicator, store, getStatus: () => store.getState().status };
}
