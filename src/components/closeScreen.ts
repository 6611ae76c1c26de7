import { router } from 'expo-router';

/** Goes back, or to `fallbackPath` when a link opened this screen first. */
export function closeScreen(fallbackPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
