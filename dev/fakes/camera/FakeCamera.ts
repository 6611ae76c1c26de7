import { SEGMENT_MS } from '../../../src/recording/buffer/frames';
import type { Camera, CameraFacing } from '../../../src/recording/CameraServices';
import { createFakeVideo } from '../media/fakeMediaFiles';
import type { MemoryFileStore } from '../MemoryFileStore';

/** `hungStart` and `hungStop` never return a file. `lostFile` returns null. */
export type CameraFault = 'hungStart' | 'hungStop' | 'lostFile' | 'corruptFile';

/** Times come from `Date.now()`, and are those of the first and the last picture. */
export type FakeSegment = { startedAtMs: number; endedAtMs: number; facing: CameraFacing };

export function createFakeCamera(fileStore: MemoryFileStore) {
  let activeRecording: { stopRecording: () => void; rejectRecording: () => void } | null = null;

  function writeSegmentFile(segment: FakeSegment, isCorrupt: boolean): string {
    const uri = `file:///cache/Camera/${camera.segments.push(segment)}.mp4`;
    const [width, height] = camera.isLandscape ? [1920, 1080] : [1080, 1920];
    const elapsedMs = segment.endedAtMs - segment.startedAtMs;
    const durationMs = camera.hasRealDurations ? Math.max(elapsedMs, 0) : SEGMENT_MS;
    const bytes = isCorrupt
      ? new Uint8Array(16)
      : createFakeVideo({ width, height, durationMs, hasAudio: false });
    fileStore.externalFiles.set(uri, bytes);
    return uri;
  }

  const camera = {
    facing: 'back' as CameraFacing,
    isLandscape: false,
    /** While false, every file is 10 seconds long, which suits audio that is emitted in bursts. */
    hasRealDurations: false,
    /** While false, `waitUntilReady` hangs. */
    isAvailable: true,
    /** Applies to the next segment that starts. */
    nextFault: null as CameraFault | null,
    /** The time from `stopSegment` to its file. At zero, no timer is used. */
    getStopDelayMs: (): number => 0,
    /** The time from `recordSegment` to the first picture. */
    getStartDelayMs: (): number => 0,
    segments: [] as FakeSegment[],
    resetCount: 0,
    isRecording: () => activeRecording !== null,
    /** Rejects the segment in progress, as a camera error does. */
    emitError: () => activeRecording?.rejectRecording(),

    setFacing: (facing: CameraFacing) => {
      if (activeRecording && facing !== camera.facing) throw new Error('setFacing while recording');
      camera.facing = facing;
    },
    waitUntilReady: () => (camera.isAvailable ? Promise.resolve() : new Promise<void>(() => {})),
    recordSegment: () =>
      new Promise<string | null>((resolve, reject) => {
        // As on iOS, a second recording before the first has resolved never settles.
        if (activeRecording) return;
        const { facing, nextFault: fault } = camera;
        camera.nextFault = null;
        if (fault === 'hungStart') return;
        const startedAtMs = Date.now() + camera.getStartDelayMs();

        activeRecording = {
          stopRecording: () => {
            if (fault === 'hungStop') return;
            const segment = { startedAtMs, endedAtMs: Date.now(), facing };
            const finishRecording = () => {
              activeRecording = null;
              resolve(
                fault === 'lostFile' ? null : writeSegmentFile(segment, fault === 'corruptFile'),
              );
            };
            const delayMs = camera.getStopDelayMs();
            if (delayMs > 0) setTimeout(finishRecording, delayMs);
            else finishRecording();
          },
          rejectRecording: () => {
            activeRecording = null;
            reject(new Error('The camera failed'));
          },
        };
      }),
    stopSegment: () => activeRecording?.stopRecording(),
    resetCamera: () => {
      activeRecording = null;
      camera.resetCount++;
    },
  };
  return camera satisfies Camera;
}
