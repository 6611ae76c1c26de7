import { createStore } from 'zustand';

import { convertMsToFrames } from '../../media/frameConversion';
import { SEGMENT_MS, type BufferRange } from '../buffer/frames';
import type { BufferStorage, RollingBuffer } from '../buffer/RollingBuffer';
import { getVideoPath } from '../buffer/SegmentStore';
import type { Camera, CameraFacing } from '../CameraServices';

import { withTimeout } from './withTimeout';

export const CAMERA_TIMEOUT_MS = 5000;
/** A camera that is stopped right after its start loses the stop request or returns no file. */
const MINIMUM_SEGMENT_MS = 1000;

type CaptureLoop = { buffer: RollingBuffer; onFailure: () => void; isStopped: boolean };

type OpenSegment = {
  startFrame: number;
  isEndRequested: boolean;
  earlierSegmentsStored: Promise<unknown>;
  /** Stops the camera, and anchors the segment's end to the buffer's current frame. */
  endSegment: () => void;
};

/** Records camera segments beside the audio of a buffer, on the buffer's frame clock. */
export class VideoCapture {
  readonly store = createStore<{ cameraFacing: CameraFacing }>(() => ({ cameraFacing: 'back' }));
  private loop: CaptureLoop | null = null;
  private openSegment: OpenSegment | null = null;
  /** Resolves when the camera has returned the latest segment, or has failed to. */
  private cameraIdle: Promise<unknown> = Promise.resolve();
  /** Resolves when every started segment is in the buffer or is lost. */
  private segmentsStored: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly camera: Camera,
    private readonly storage: BufferStorage,
  ) {}

  startCapture(buffer: RollingBuffer, onFailure: () => void): void {
    const loop = { buffer, onFailure, isStopped: false };
    this.loop = loop;
    void this.runLoop(loop);
  }

  /** Resolves when the last segment is in the buffer or is lost. */
  async stopCapture(): Promise<void> {
    if (this.loop) this.loop.isStopped = true;
    this.loop = null;
    this.openSegment?.endSegment();
    await this.segmentsStored;
  }

  /** Call after each append to the buffer. */
  advanceClock(): void {
    const { loop, openSegment } = this;
    if (!loop || !openSegment) return;
    const limitMs = openSegment.isEndRequested ? MINIMUM_SEGMENT_MS : SEGMENT_MS;
    const limitFrames = convertMsToFrames(limitMs, loop.buffer.metadata.sampleRate);
    if (loop.buffer.endFrame - openSegment.startFrame >= limitFrames) openSegment.endSegment();
  }

  /** Resolves when the video before `endFrame` is in the buffer or is lost. */
  flushSegments(endFrame: number): Promise<unknown> {
    if (this.openSegment && this.openSegment.startFrame >= endFrame) {
      return this.openSegment.earlierSegmentsStored;
    }
    this.requestSegmentEnd();
    return this.segmentsStored;
  }

  /** While recording, the camera changes between two segments. */
  switchFacing(): void {
    const cameraFacing = this.store.getState().cameraFacing === 'back' ? 'front' : 'back';
    this.store.setState({ cameraFacing });
    if (this.loop) this.requestSegmentEnd();
    else void this.cameraIdle.then(() => this.applyFacing());
  }

  private requestSegmentEnd(): void {
    if (this.openSegment) this.openSegment.isEndRequested = true;
    this.advanceClock();
  }

  private applyFacing(): void {
    this.camera.setFacing(this.store.getState().cameraFacing);
  }

  private async runLoop(loop: CaptureLoop): Promise<void> {
    try {
      await this.cameraIdle;
      while (!loop.isStopped) {
        await this.waitForCamera();
        if (!loop.isStopped) await this.recordSegment(loop);
      }
    } catch {
      if (!loop.isStopped) loop.onFailure();
    }
  }

  private async waitForCamera(): Promise<void> {
    this.applyFacing();
    try {
      await withTimeout(this.camera.waitUntilReady(), CAMERA_TIMEOUT_MS);
    } catch (error) {
      this.camera.resetCamera();
      throw error;
    }
  }

  /** Resolves before the file is moved, so that the move does not lengthen the camera's restart. */
  private async recordSegment(loop: CaptureLoop): Promise<void> {
    const recording = this.runCamera(loop.buffer);
    this.cameraIdle = recording.catch(() => undefined);
    const storing = recording.then(({ uri, range }) =>
      uri ? this.storeSegment(uri, range) : null,
    );
    const stored = storing.catch(() => {
      if (!loop.isStopped) loop.onFailure();
    });
    this.segmentsStored = this.segmentsStored.then(() => stored);

    const { hasEndedEarly } = await recording;
    if (hasEndedEarly) throw new Error('The camera ended a segment before stopSegment');
  }

  private async runCamera(buffer: RollingBuffer) {
    const { bufferId } = buffer.metadata;
    const startFrame = buffer.endFrame;
    const stopRequest = new Promise<number>((resolve) => {
      const endSegment = () => {
        this.openSegment = null;
        resolve(buffer.endFrame);
        this.camera.stopSegment();
      };
      const earlierSegmentsStored = this.segmentsStored;
      this.openSegment = { startFrame, isEndRequested: false, earlierSegmentsStored, endSegment };
    });

    try {
      const result = this.camera.recordSegment();
      const stopFrame = await Promise.race([stopRequest, result.then(() => null)]);
      const range = { bufferId, startFrame, endFrame: stopFrame ?? buffer.endFrame };
      const uri = await withTimeout(result, CAMERA_TIMEOUT_MS);
      return { uri, range, hasEndedEarly: stopFrame === null };
    } catch (error) {
      this.camera.resetCamera();
      throw error;
    } finally {
      this.openSegment = null;
    }
  }

  private async storeSegment(uri: string, range: BufferRange): Promise<void> {
    const { fileStore, segments } = this.storage;
    // iOS writes .mov and Android .mp4, and AVFoundation chooses its parser by the extension.
    const path = getVideoPath(range, uri.slice(uri.lastIndexOf('.') + 1));
    await fileStore.moveExternalFile(uri, path);
    segments.setFile({ ...range, kind: 'video', path });
    segments.deleteUnretainedFiles();
  }
}
