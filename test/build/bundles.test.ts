import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './helpers/runExpo';

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let outputDirectory: string;
  /** Relative to the repository, with a leading slash. */
  let sourcePaths: string[];

  beforeAll(() => {
    outputDirectory = createTemporaryDirectory();
    // Hermes ships no bytecode compiler for Linux on Arm.
    const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    runExpo('expo', ['export', '--platform', platform, ...options], REPOSITORY_ROOT);
    sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.map'))
      .flatMap((filePath) => {
        return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources;
      });
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('contains the real adapters', () => {
    expect(sourcePaths).toContain('/src/adapters/audio/createMicrophone.ts');
    expect(sourcePaths).toContain(`/src/adapters/commands/createLockScreen.${platform}.ts`);
  });

  test('contains nothing from dev/, test/ or bench/, and no test file', () => {
    const pattern = /^\/(dev|test|bench)\/|^\/(app|src|modules)\/.*\.test\.tsx?$/;

    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });
});
