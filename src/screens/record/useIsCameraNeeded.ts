import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { CAMERA_TIMEOUT_MS } from '../../recording/video/VideoCapture';

/**
 * True while Record is in front or a capture runs, and for `CAMERA_TIMEOUT_MS` afterwards: the
 * camera finishes its last segment after a stop, and an unmount would lose it.
 */
export function useIsCameraNeeded(isCapturing: boolean): boolean {
  const isInUse = usePathname() === '/' || isCapturing;
  const [wasRecentlyInUse, setWasRecentlyInUse] = useState(isInUse);
  if (isInUse && !wasRecentlyInUse) setWasRecentlyInUse(true);

  useEffect(() => {
    if (isInUse) return;
    const timer = setTimeout(() => setWasRecentlyInUse(false), CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isInUse]);

  return wasRecentlyInUse;
}
