import type { WatchReplyFields } from './watchMessages';

export type WatchRequestHandler = (requestFields: unknown) => Promise<WatchReplyFields>;

/** Carries a watch app's requests to JavaScript, and the replies back. */
export type WatchTransport = {
  /** Called once per runtime. Until then, native code replies `appNotRunning`. */
  setRequestHandler: (handleRequest: WatchRequestHandler) => void;
};
