import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../RuntimeContext';

import type { CommandEvent } from './CommandResults';

/** Call once, near the root, to present the results of every trigger. */
export function useCommandEvents(onEvent: (event: CommandEvent) => void): void {
  const { commands } = useRuntime();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => commands.addEventListener((event) => handleEvent(event)), [commands]);
}
