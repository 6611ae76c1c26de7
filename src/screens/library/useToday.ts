import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '../../RuntimeContext';

/** The start of the current local day, read again at each render and each return to the app. */
export function useToday(): Date {
  const { appLifecycle } = useRuntime().services;
  const [, setLifecycleState] = useState(appLifecycle.getState);
  useEffect(() => appLifecycle.addStateListener(setLifecycleState), [appLifecycle]);

  const dayStartMs = new Date().setHours(0, 0, 0, 0);
  return useMemo(() => new Date(dayStartMs), [dayStartMs]);
}
