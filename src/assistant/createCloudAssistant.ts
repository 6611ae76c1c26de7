import { z } from 'zod';

import { throwIfAborted } from '../utils/abortSignal';

import {
  AssistantError,
  type Assistant,
  type AssistantOptions,
  type AssistantTask,
  type Transcript,
} from './Assistant';
import { parseActionItems, parseSummary, parseTitle } from './parseOutput';

export const CLOUD_TIMEOUT_MS = 15_000;
export const MAXIMUM_REPLY_BYTES = 64 * 1024;

type HttpResponse = Pick<Response, 'ok' | 'status' | 'body'>;

/** It must stream the response and obey `redirect`. React Native's own `fetch` does neither. */
export type HttpFetch = (
  url: string,
  init: Required<Pick<RequestInit, 'method' | 'redirect' | 'credentials'>> & {
    headers: Record<string, string>;
    body: string;
    signal: AbortSignal;
  },
) => Promise<HttpResponse>;

const endpointSchema = z.url({ protocol: /^https$/ });
const replySchema = z.record(z.string(), z.unknown());

/** Returns null unless `value` is an HTTPS URL. */
export function parseAssistantEndpoint(value: unknown): string | null {
  return endpointSchema.safeParse(value).data ?? null;
}

async function readReplyText(response: HttpResponse): Promise<string> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAXIMUM_REPLY_BYTES) {
      throw new AssistantError('invalidReply', `The reply exceeds ${MAXIMUM_REPLY_BYTES} bytes`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

function parseReply(text: string): Record<string, unknown> {
  try {
    return replySchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new AssistantError('invalidReply', 'The reply is not a JSON object', { cause });
  }
}

/** The app's only network client. docs/transcription-and-assistant.md describes the protocol. */
export function createCloudAssistant(endpoint: string, fetch: HttpFetch): Assistant {
  async function postTask(
    task: AssistantTask,
    transcript: Transcript,
    { signal }: AssistantOptions,
  ): Promise<unknown> {
    throwIfAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, CLOUD_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
        body: JSON.stringify({ task, transcript: transcript.text }),
        // A redirect would send the transcript to another host, and a cookie would identify the user.
        redirect: 'error',
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!response.ok) throw new AssistantError('refused', `HTTP status ${response.status}`);
      return parseReply(await readReplyText(response))[task];
    } catch (cause) {
      throwIfAborted(signal);
      if (controller.signal.aborted) {
        throw new AssistantError('timeout', `No complete reply within ${CLOUD_TIMEOUT_MS} ms`);
      }
      if (cause instanceof AssistantError) throw cause;
      throw new AssistantError('unreachable', 'The request failed', { cause });
    } finally {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRequest);
      // Closes the connection of a reply that was not read to its end.
      abortRequest();
    }
  }

  return {
    getAvailability: async () => 'available',
    suggestTitle: async (transcript, options) =>
      parseTitle(await postTask('title', transcript, options)),
    summarizeTranscript: async (transcript, options) =>
      parseSummary(await postTask('summary', transcript, options)),
    listActionItems: async (transcript, options) =>
      parseActionItems(await postTask('actionItems', transcript, options)),
  };
}
