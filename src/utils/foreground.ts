import type { AppLifecycle } from './AppLifecycle';
import { waitUntil } from './waitUntil';

export function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  return waitUntil(() => appLifecycle.getState() === 'active', appLifecycle.addStateListener);
}

/** The returned function ends the tracking, and tells whether the app was in the background. */
export function trackBackground(appLifecycle: AppLifecycle): () => boolean {
  let wasInBackground = appLifecycle.getState() === 'background';
  const unsubscribe = appLifecycle.addStateListener((state) => {
    wasInBackground ||= state === 'background';
  });
  return () => {
    unsubscribe();
    return wasInBackground;
  };
}
