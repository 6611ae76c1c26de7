import { spawnSync } from 'node:child_process';

/** Arguments are passed to Jest. */
const COMMANDS = [
  ['npm', 'run', 'build:native'],
  ['bash', 'scripts/test-cpp.sh'],
  ['npx', 'jest', '--config', 'test/native/jest.config.js', ...process.argv.slice(2)],
];

for (const [command, ...args] of COMMANDS) {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
