import type { CommandDependencies } from './CommandDependencies';
import { createCaptureCommands } from './createCaptureCommands';
import { createCommandEvents } from './createCommandEvents';
import { createSaveCommands } from './createSaveCommands';

export type Commands = ReturnType<typeof createCommands>;

/** The operations of the recorder, for the screens and every hands-free trigger. */
export function createCommands(dependencies: CommandDependencies) {
  const events = createCommandEvents();
  const saveCommands = createSaveCommands(dependencies, events.emitEvent);
  return {
    ...saveCommands,
    ...createCaptureCommands(dependencies, saveCommands, events.emitEvent),
    addEventListener: events.addListener,
  };
}
