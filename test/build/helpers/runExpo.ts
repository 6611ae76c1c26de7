import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'aftertake-build-'));
}

/** Runs a command of the `expo` package offline and returns its output. Throws when it fails. */
export function runExpo(
  command: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
  projectRoot: string,
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', command), commandArguments, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
