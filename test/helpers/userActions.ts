import { act, screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';

import type { TestServices } from './createTestServices';
import { flushUpdates } from './renderApp';

export async function pressElement(element: ReturnType<typeof screen.getByRole>): Promise<void> {
  await userEvent.press(element);
  await flushUpdates();
}

export function pressControl(role: Role, name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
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
