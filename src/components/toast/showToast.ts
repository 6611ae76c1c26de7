import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18next } from '../../i18n/i18n';
import { playHaptic } from '../playHaptic';

export type ToastContent = {
  tone: 'success' | 'error' | 'info';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function showToast(content: ToastContent): void {
  const { tone, title, message, action } = content;
  if (tone !== 'info') playHaptic(tone);
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  const visibilityTime = action || tone === 'error' ? 6000 : 3000;
  Toast.show({ type: 'card', props: content, visibilityTime });
}

export function showWriteFailureToast(): void {
  showToast({
    tone: 'error',
    title: i18next.t('writeFailed.title'),
    message: i18next.t('writeFailed.message'),
  });
}

/** Shows the standard error toast when a database write fails. Resolves true on success. */
export async function reportWriteFailure(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showWriteFailureToast();
    return false;
  }
}
