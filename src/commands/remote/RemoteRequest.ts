import { z } from 'zod';

import type { MarkerResult, SaveResult, StartResult, StopResult, Trigger } from '../CommandResults';

export type RemoteTrigger = Exclude<Trigger, 'screen'>;

const requestSchema = z.object({
  /** Unique per user action. A transport that delivers a request again keeps its ID. */
  requestId: z.string().min(1).max(128),
  /** Milliseconds since the epoch, on the sender's clock. */
  sentAt: z.number(),
  command: z.enum(['start', 'stop', 'save', 'marker']),
});

export type RemoteRequest = z.infer<typeof requestSchema>;
export type RemoteCommand = RemoteRequest['command'];

/** Returns null when `payload` is not a request. Unknown fields are dropped. */
export function parseRemoteRequest(payload: unknown): RemoteRequest | null {
  return requestSchema.safeParse(payload).data ?? null;
}

export type RemoteResult = StartResult | StopResult | SaveResult | MarkerResult;

export type RemoteReply = {
  requestId: string;
  status: RemoteResult['status'];
  isSuccess: boolean;
  /** A localized sentence to show or speak. */
  message: string;
};

/**
 * `trigger` is set by the transport, never by the sender. Resolves with null for a malformed, stale
 * or duplicate request, which does nothing. A save resolves after its commit, and a start after its
 * first samples.
 */
export type RemoteRequestHandler = (
  payload: unknown,
  trigger: RemoteTrigger,
) => Promise<RemoteReply | null>;

export type RemoteRequestSource = {
  /** Call once. The source returns each reply to the sender of the request. */
  setRequestHandler: (handler: RemoteRequestHandler) => void;
};
