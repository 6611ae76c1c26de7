import { act, screen, userEvent } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';
import { flushUpdates } from './renderApp';

export async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Emits microphone samples, and lets the camera start its next segment every few seconds. */
export async function recordSeconds({ microphone }: TestServices, durationSec: number) {
  await act(async () => {
    for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= 5) {
      microphone.emitSeconds(Math.min(remainingSec, 5));
      await jest.advanceTimersByTimeAsync(0);
    }
  });
  await flushUpdates();
}

export async function startRecordingFor(services: TestServices, durationSec: number) {
  await pressControl('button', 'Start recording');
  await recordSeconds(services, durationSec);
}

export async function enterCustomLength(text: string) {
  await pressControl('radio', 'Custom');
  await userEvent.type(screen.getByLabelText('Seconds, or minutes and seconds'), text);
  await pressControl('button', 'Set');
}
