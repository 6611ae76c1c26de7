import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';

import fixtures from '../../fixtures/watchMessages.json';

// Each runner reads one line of tab-separated `name=value` fields and prints another. The input's
// `operation` selects the codec function. An empty line stands for a rejected reply.

type Fields = Record<string, unknown>;
type Command = [executable: string, ...commandArguments: string[]];

const SWIFT_FRONTEND = process.env.SWIFT_FRONTEND ?? 'swift-frontend';
const KOTLINC = process.env.KOTLINC ?? 'kotlinc';
const SWIFT_PATHS = ['targets/watch/WatchMessages.swift', 'test/native/watch/CodecRunner.swift'];
const KOTLIN_PATHS = [
  'targets/wear/app/src/main/java/app/aftertake/wear/WatchMessages.kt',
  'test/native/watch/CodecRunner.kt',
];

function buildSwiftRunner(outputDirectory: string): Command {
  // The interpreter takes one file.
  const scriptPath = join(outputDirectory, 'main.swift');
  writeFileSync(scriptPath, SWIFT_PATHS.map((path) => readFileSync(path, 'utf8')).join('\n'));
  const resourceDirectory = process.env.SWIFT_RESOURCE_DIRECTORY;
  const resourceArguments = resourceDirectory ? ['-resource-dir', resourceDirectory] : [];
  return [SWIFT_FRONTEND, '-frontend', '-interpret', scriptPath, ...resourceArguments];
}

function buildKotlinRunner(outputDirectory: string): Command {
  const jarPath = join(outputDirectory, 'runner.jar');
  execFileSync(KOTLINC, [...KOTLIN_PATHS, '-include-runtime', '-d', jarPath], { stdio: 'pipe' });
  return ['java', '-jar', jarPath];
}

function runOperation([executable, ...commandArguments]: Command, fields: Fields): Fields {
  const input = Object.entries(fields)
    .map(([name, value]) => `${name}=${value}`)
    .join('\t');
  const output = execFileSync(executable, commandArguments, { input, encoding: 'utf8' });
  const entries = [...output.matchAll(/(\w+)=([^\t\n]*)/g)].map(([, name, value]) => [
    name,
    /^[\d.]+$/.test(value) ? Number(value) : value,
  ]);
  return Object.fromEntries(entries);
}

const LANGUAGES = [
  { language: 'Swift', compiler: SWIFT_FRONTEND, buildRunner: buildSwiftRunner },
  { language: 'Kotlin', compiler: KOTLINC, buildRunner: buildKotlinRunner },
];

for (const { language, compiler, buildRunner } of LANGUAGES) {
  // CI installs both compilers, so a missing one fails there.
  const isSkipped = !process.env.CI && which.sync(compiler, { nothrow: true }) === null;

  (isSkipped ? describe.skip : describe)(`the ${language} codec`, () => {
    let outputDirectory: string;
    let runner: Command;

    beforeAll(() => {
      outputDirectory = mkdtempSync(join(tmpdir(), 'watch-codec-'));
      runner = buildRunner(outputDirectory);
    });
    afterAll(() => rmSync(outputDirectory, { recursive: true }));

    const decodeReply = (fields: Fields, command: string) =>
      runOperation(runner, { operation: 'decodeReply', command, ...fields });

    it.each(fixtures.requests)('encodes a $command request', (fields) => {
      expect(runOperation(runner, { operation: 'encodeRequest', ...fields })).toEqual(fields);
    });

    it.each(fixtures.replies)('decodes the reply to $name', ({ command, fields }) => {
      expect(decodeReply(fields, command)).toEqual(fields);
    });

    it.each(fixtures.appNotRunning.outcomes)(
      'reports $outcome for $command while JavaScript is not running',
      ({ command, outcome }) => {
        const reply = decodeReply(fixtures.appNotRunning.fields, command);

        expect(reply).toEqual({ outcome, message: '', state: 'idle', bufferedMs: 0 });
      },
    );

    it.each(fixtures.malformedReplies)('rejects a reply with $name', ({ fields }) => {
      expect(decodeReply(fields, 'saveClip')).toEqual({});
    });

    it.each(fixtures.bufferEstimates)(
      'advances $bufferedMs ms to $expectedMs ms while $state',
      ({ expectedMs, ...fields }) => {
        const estimate = runOperation(runner, { operation: 'estimateBufferedMs', ...fields });

        expect(estimate).toEqual({ bufferedMs: expectedMs });
      },
    );
  });
}
