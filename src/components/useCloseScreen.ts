import { router, useNavigation } from 'expo-router';

/**
 * Returns a function that goes back, or to `fallbackPath` when a link opened this screen first.
 * A repeated call does nothing, where `router.back()` would also close the screen below.
 */
export function useCloseScreen(fallbackPath = '/'): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(fallbackPath);
  };
}
