import { createFakeAudio } from '../../dev/fakes/media/fakeMediaFiles';
import { decodeWav } from '../../dev/fakes/media/wav';
import type { Clip } from '../../src/clips/Clip';
import { createDefaultRecipe } from '../../src/editing/EditRecipe';
import { exportCopy } from '../../src/editing/exportCopy';
import { readBufferMetadata } from '../../src/recording/buffer/bufferRepository';
import { BUFFER_DIRECTORY, CLIPS_DIRECTORY, TEMPORARY_DIRECTORY } from '../../src/storage/paths';
import { getCountingSample } from '../fakes/recording/createFakeMicrophone';
import { createTestServices, type TestStorage } from '../helpers/createTestServices';
import { flushPromises, getSession } from '../helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../helpers/startTestRuntime';

import { createFaultyStorage, type FaultyStorage } from './createFaultyStorage';
import type { Operation } from './operationArbitrary';

/** The lowest rate with one frame per peak. */
const SAMPLE_RATE = 20;
const SEGMENT_BYTES = 10 * SAMPLE_RATE * 2;
const MAXIMUM_SEGMENT_COUNT = 91;
const AMPLE_FREE_BYTES = 1e10;

/** Runs operations on the real runtime, beside a model of what the app has acknowledged. */
export class FaultSimulation {
  /** The samples that each buffer has accepted. */
  private readonly samplesByBufferId = new Map<string, number[]>();
  /** The samples of each save request that the app has acknowledged. */
  private readonly expectedSamplesByClipId = new Map<string, number[]>();
  /** Clips whose insertion the app has acknowledged, and that the user has not deleted. */
  private readonly acknowledgedClips = new Map<string, Clip>();
  private readonly deletedClipIds = new Set<string>();
  private runtime!: TestRuntime;
  private faults!: FaultyStorage;

  constructor(private readonly storage: TestStorage) {}

  async launchRuntime(): Promise<void> {
    const isFirstLaunch = !this.runtime;
    this.faults = createFaultyStorage(this.storage);
    const services = await createTestServices(this.faults.storage);
    services.microphone.sampleRate = SAMPLE_RATE;
    services.microphone.emittedFrameCount =
      this.runtime?.services.microphone.emittedFrameCount ?? 0;
    this.runtime = await startTestRuntime({ services, isPremium: isFirstLaunch });
    const { faults } = this;
    this.runtime.clips.addClipAddedListener((clip) => {
      if (!faults.isKilled()) this.acknowledgedClips.set(clip.id, clip);
    });
  }

  async runStep(operation: Operation, waitsForIdle: boolean): Promise<void> {
    if (operation.type === 'relaunch') return this.relaunchRuntime();
    this.startOperation(operation);
    if (waitsForIdle) await flushPromises();
    if (this.faults.isKilled()) await this.relaunchRuntime();
  }

  /** Ends the faults, lets all work finish, and checks the invariants before and after a relaunch. */
  async checkInvariants(): Promise<void> {
    await flushPromises();
    if (this.faults.isKilled()) await this.relaunchRuntime();
    this.faults.clearFaults();
    this.storage.fileStore.setFreeBytes(AMPLE_FREE_BYTES);
    this.emitSeconds(1);
    await this.finishSaves();
    await this.checkStorage();

    await this.relaunchRuntime();
    await this.finishSaves();
    const clips = await this.checkStorage();
    expect(
      this.listPaths(CLIPS_DIRECTORY)
        .filter((path) => !path.endsWith('.jpg'))
        .sort(),
    ).toEqual(clips.map(({ filePath }) => filePath).sort());
  }

  private startOperation(operation: Operation): void {
    const { commands, services, clips } = this.runtime;
    const selectClip = (index: number): Clip | undefined =>
      [...this.acknowledgedClips.values()][index % this.acknowledgedClips.size];

    switch (operation.type) {
      case 'start':
        return void commands.startCapture('screen');
      case 'emit':
        return this.emitSeconds(operation.durationSec);
      case 'save':
        return void this.requestSave(operation.lengthSec);
      case 'stop':
        return void commands.stopCapture();
      case 'discard':
        return void commands.discardBuffer();
      case 'marker':
        return void commands.addMarker();
      case 'interrupt':
        return services.microphone.emitInterruption();
      case 'switchMode':
        return void commands.switchMode(operation.mode, { discardsBuffer: true });
      case 'setAppState':
        return services.appLifecycle.setState(operation.appState);
      case 'setFreeBytes':
        return services.fileStore.setFreeBytes(operation.freeBytes);
      case 'failWrite':
        return this.faults.failWriteAfter(operation.writeCount);
      case 'failEncode':
        services.mediaEngine.failNextCall('encodeAudio');
        return services.mediaEngine.failNextCall('encodeAudio');
      case 'kill':
        return this.faults.killAfterSteps(operation.stepCount);
      case 'retry':
        return this.retryFailedSaves();
      case 'import':
        services.filePicker.selectFiles({
          'memo.wav': createFakeAudio({ durationMs: 3000, sampleRate: SAMPLE_RATE }),
        });
        return void clips.importer.pickFiles();
      case 'export':
        return this.exportClip(selectClip(operation.clipIndex));
      case 'delete':
        return this.deleteClip(selectClip(operation.clipIndex));
      case 'relaunch':
        return;
    }
  }

  private emitSeconds(durationSec: number): void {
    const { microphone } = this.runtime.services;
    const { recorder } = this.runtime.recording;
    const firstFrame = microphone.emittedFrameCount;
    microphone.emitFrames(durationSec * SAMPLE_RATE);
    if (!recorder.buffer) return;

    const { bufferId } = recorder.buffer.metadata;
    const samples = this.samplesByBufferId.get(bufferId) ?? [];
    const acceptedCount = recorder.buffer.endFrame - samples.length;
    for (let index = 0; index < acceptedCount; index++) {
      samples.push(getCountingSample(firstFrame + index));
    }
    this.samplesByBufferId.set(bufferId, samples);
    if (recorder.store.getState().captureState === 'recording') {
      expect(acceptedCount).toBe(microphone.emittedFrameCount - firstFrame);
    }
  }

  private async requestSave(lengthSec: number): Promise<void> {
    const { faults, runtime } = this;
    const samples = this.getBufferSamples().slice(-lengthSec * SAMPLE_RATE);
    const result = await runtime.commands.requestSave('screen', { lengthSec });
    if (result.status === 'queued' && !faults.isKilled()) {
      this.expectedSamplesByClipId.set(result.clipId, samples);
    }
  }

  private exportClip(clip: Clip | undefined): void {
    if (!clip) return;
    // The user sees a failed export, and the invariants cover what it leaves behind.
    exportCopy(this.runtime, clip.id, createDefaultRecipe(clip.durationMs)).catch(() => undefined);
  }

  private deleteClip(clip: Clip | undefined): void {
    if (!clip) return;
    this.acknowledgedClips.delete(clip.id);
    this.expectedSamplesByClipId.delete(clip.id);
    this.runtime.clips.deleteClips([clip.id]).then(
      () => this.deletedClipIds.add(clip.id),
      () => undefined,
    );
  }

  private retryFailedSaves(): void {
    for (const { clipId } of getSession(this.runtime).failedSaves) {
      void this.runtime.commands.retrySave(clipId);
    }
  }

  private async finishSaves(): Promise<void> {
    await flushPromises();
    // Each round uses up at least two injected encoder failures.
    for (let round = 0; round < 10 && getSession(this.runtime).failedSaves.length > 0; round++) {
      this.retryFailedSaves();
      await flushPromises();
    }
    expect(getSession(this.runtime)).toMatchObject({ pendingSaveCount: 0, failedSaves: [] });
    expect(this.runtime.services.audioSession.isBackgroundWorkActive).toBe(false);
  }

  private async relaunchRuntime(): Promise<void> {
    const previousBuffer = this.faults.isKilled() ? null : this.runtime.recording.recorder.buffer;
    await this.faults.endProcess();
    await flushPromises();
    await this.launchRuntime();

    const { buffer } = this.runtime.recording.recorder;
    const storedMetadata = await readBufferMetadata(this.runtime.database);
    if (previousBuffer?.endFrame && storedMetadata?.bufferId === previousBuffer.metadata.bufferId) {
      expect(buffer?.endFrame).toBe(previousBuffer.endFrame);
    }
    // A killed process drops its last writes, while its memory still counted them.
    if (buffer) this.getBufferSamples().splice(buffer.endFrame);
    expect(this.runtime.services.microphone.startCount).toBe(0);
  }

  private async checkStorage(): Promise<Clip[]> {
    const { fileStore } = this.storage;
    const clips = await this.runtime.clips.listClips();
    const clipIds = clips.map(({ id }) => id);
    const expectedIds = [...this.acknowledgedClips.keys(), ...this.expectedSamplesByClipId.keys()];
    const hasExpectedSamples = ({ id, filePath }: Clip) =>
      !this.expectedSamplesByClipId.has(id) ||
      decodeWav(fileStore.getBytes(filePath))?.samples.join() ===
        this.expectedSamplesByClipId.get(id)?.join();

    expect({
      lostClipIds: expectedIds.filter((id) => !clipIds.includes(id)),
      undeletedClipIds: clipIds.filter((id) => this.deletedClipIds.has(id)),
      clipsWithoutFile: clips.filter(this.runtime.clips.isFileMissing),
      clipsWithWrongSamples: clips.filter((clip) => !hasExpectedSamples(clip)),
      temporaryPaths: this.listPaths(TEMPORARY_DIRECTORY),
    }).toEqual({
      lostClipIds: [],
      undeletedClipIds: [],
      clipsWithoutFile: [],
      clipsWithWrongSamples: [],
      temporaryPaths: [],
    });
    const pcmBytes = this.listPaths(BUFFER_DIRECTORY)
      .filter((path) => path.endsWith('.pcm'))
      .reduce((sum, path) => sum + (fileStore.getFileSize(path) ?? 0), 0);
    expect(pcmBytes).toBeLessThanOrEqual(MAXIMUM_SEGMENT_COUNT * SEGMENT_BYTES);
    expect(fileStore.listDirectory(BUFFER_DIRECTORY).length).toBeLessThanOrEqual(1);
    return clips;
  }

  private getBufferSamples(): number[] {
    const bufferId = this.runtime.recording.recorder.buffer?.metadata.bufferId;
    return this.samplesByBufferId.get(bufferId ?? '') ?? [];
  }

  private listPaths(directory: string): string[] {
    return this.storage.fileStore.listAllPaths().filter((path) => path.startsWith(`${directory}/`));
  }
}
