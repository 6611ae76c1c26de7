import { useEffect } from 'react';

import { showToast } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

/** Confirms a hands-free start, stop or marker. Saves and refused starts are command events. */
export function useHandsFreeToasts(): void {
  const { remoteControl } = useRuntime();
  useEffect(
    () =>
      remoteControl.addNoticeListener(({ isSuccess, message }) =>
        showToast({ tone: isSuccess ? 'success' : 'info', title: message }),
      ),
    [remoteControl],
  );
}
