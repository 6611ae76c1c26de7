import { act, render } from '@testing-library/react-native';

import { startRecordingRuntime } from '../../test/helpers/recordingHelpers';
import { RuntimeContext } from '../RuntimeContext';

import { useBufferedSec, useOverviewWaveform, useRecentWaveform } from './useLiveBuffer';
import { useRecorderSession } from './useRecorderSession';

function HookConsumer({ useValue, onRender }: { useValue: () => unknown; onRender: () => void }) {
  useValue();
  onRender();
  return null;
}

it.each([
  { useValue: useRecorderSession, expectedCount: 0 },
  { useValue: useBufferedSec, expectedCount: 12 },
  { useValue: useOverviewWaveform, expectedCount: 12 },
  { useValue: useRecentWaveform, expectedCount: 120 },
])(
  '$useValue.name re-renders $expectedCount times in 12 seconds',
  async ({ useValue, expectedCount }) => {
    const runtime = await startRecordingRuntime(1);
    const onRender = jest.fn();
    render(
      <RuntimeContext value={runtime}>
        <HookConsumer useValue={useValue} onRender={onRender} />
      </RuntimeContext>,
    );
    onRender.mockClear();

    for (let index = 0; index < 120; index++)
      act(() => runtime.services.microphone.emitSeconds(0.1));

    expect(onRender).toHaveBeenCalledTimes(expectedCount);
  },
);
