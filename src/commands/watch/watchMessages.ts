import { z } from 'zod';

const watchRequestSchema = z.object({
  command: z.enum(['startCapture', 'stopCapture', 'saveClip', 'getRecorderStatus']),
  requestId: z.string().min(1).max(64),
  /** Milliseconds since the Unix epoch, on the watch's clock. */
  sentAt: z.number(),
});

export type WatchRequest = z.infer<typeof watchRequestSchema>;
export type WatchCommand = WatchRequest['command'];

export type WatchRecorderStatus = {
  state: 'idle' | 'recording' | 'interrupted';
  bufferedMs: number;
  /** The length that Save Clip on the watch saves. */
  clipLengthSec: number;
};

export type WatchResult = {
  outcome: 'succeeded' | 'failed' | 'notRecording' | 'requiresPhone';
  /** Text for the user. It can be empty. */
  message: string;
};

/** A property list on iOS and a JSON object on Android, so it holds no null. */
export type WatchReplyFields = WatchResult & WatchRecorderStatus;

/** Returns null when `fields` is malformed. Unknown fields are ignored. */
export function decodeWatchRequest(fields: unknown): WatchRequest | null {
  return watchRequestSchema.safeParse(fields).data ?? null;
}

export function encodeWatchReply(
  result: WatchResult,
  status: WatchRecorderStatus,
): WatchReplyFields {
  // Swift's cast to Int rejects a fraction.
  return { ...result, ...status, bufferedMs: Math.floor(status.bufferedMs) };
}
