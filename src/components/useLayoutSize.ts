import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives `onLayout`; zero before its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}
