import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import which from 'which';

import { createHostMedia, type HostMedia } from '../helpers/createHostMedia';

const ANDROID_DIRECTORY = resolve(__dirname, '../../../modules/media-engine/android');
const BUILD_DIRECTORY = resolve(__dirname, '../../../build/native-jni');
const BUILD_TIMEOUT_MS = 600_000;

let host: HostMedia;

// Builds the Android library's own CMake project and Java class with the host's JDK.
beforeAll(() => {
  const javaHome = resolve(realpathSync(which.sync('javac')), '../..');
  execFileSync('cmake', ['-S', __dirname, '-B', BUILD_DIRECTORY, `-DJAVA_HOME=${javaHome}`]);
  execFileSync('cmake', ['--build', BUILD_DIRECTORY, '--parallel', String(availableParallelism())]);
  execFileSync('javac', [
    ...['-d', BUILD_DIRECTORY],
    join(ANDROID_DIRECTORY, 'src/main/java/app/aftertake/mediaengine/MediaCore.java'),
    join(__dirname, 'JniDriver.java'),
  ]);
}, BUILD_TIMEOUT_MS);

beforeEach(async () => {
  host = createHostMedia();
  await host.generateFile('tone.pcm', '-f lavfi -i sine=440:r=48000:d=2 -f s16le');
});

/** `-Xcheck:jni` adds a warning to the output for any misuse, such as too many local references. */
function runScenario(name: string): string {
  const options = ['-Xcheck:jni', `-Djava.library.path=${BUILD_DIRECTORY}`, '-cp', BUILD_DIRECTORY];
  return execFileSync('java', [...options, 'app.aftertake.mediaengine.JniDriver', name], {
    cwd: host.fileStore.getAbsolutePath(''),
    encoding: 'utf8',
  });
}

it('writes the same file as media-cli for the same parameters', async () => {
  const format = { sampleRate: 48_000, channelCount: 1 };
  const tone = { path: 'tone.pcm', startFrame: 4800, frameCount: 48_000 };
  const { frameCount } = await host.stages.processAudio(
    {
      inputs: [
        { ...format, ranges: [tone, { path: null, startFrame: 0, frameCount: 4800 }] },
        { ...format, ranges: [tone] },
      ],
      effects: { speed: 1.5, cleanup: true, volume: 0.5, fadeInMs: 100, fadeOutMs: 300 },
      sampleRate: 44_100,
      channelCount: 2,
      container: 'wav',
      outputPath: 'expected.wav',
    },
    { queue: 'default' },
  );

  expect(runScenario('process')).toBe(String(frameCount));
  expect(await host.hashFile('output.wav')).toBe(await host.hashFile('expected.wav'));
});

it('passes thousands of ranges', () => {
  expect(runScenario('manyRanges')).toBe(String((80 * 100 * 16 * 44_100) / 48_000));
});

it('returns peaks as a byte array', () => {
  expect(runScenario('peaks')).toBe('[0, 0, 90, 90]');
});

it('cancels when the listener returns false', () => {
  expect(runScenario('cancel')).toMatch(/^cancelled: /);
  expect(host.fileStore.listAllPaths()).toEqual(['tone.pcm']);
});

it('stops and rethrows when the listener throws', () => {
  expect(runScenario('listenerThrows')).toBe('Thrown by the listener');
  expect(host.fileStore.listAllPaths()).toEqual(['tone.pcm']);
});

it.each([
  ['invalidSpeed', /^invalidParameter: .*speed=3/],
  ['missingFile', /^missingFile: .*absent\.pcm/],
])('throws a coded exception for %s', (scenario, expectedOutput) => {
  expect(runScenario(scenario)).toMatch(expectedOutput);
});
