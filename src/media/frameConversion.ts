export function convertMsToFrames(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function convertFramesToMs(frameCount: number, sampleRate: number): number {
  return Math.round((frameCount * 1000) / sampleRate);
}
