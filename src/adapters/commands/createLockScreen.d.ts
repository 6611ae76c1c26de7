import type { LockScreen } from './LockScreen';

export function createLockScreen(): LockScreen;
