import type { RemoteRequest } from './RemoteRequest';

/** Covers a cold launch and a watch's clock skew, in either direction. */
export const MAXIMUM_REQUEST_AGE_MS = 15_000;

export function isRequestStale({ sentAt }: Pick<RemoteRequest, 'sentAt'>): boolean {
  return Math.abs(Date.now() - sentAt) > MAXIMUM_REQUEST_AGE_MS;
}

/** The returned function accepts each request at most once, and only while it is not stale. */
export function createRequestFilter(): (request: RemoteRequest) => boolean {
  let acceptedRequests: RemoteRequest[] = [];
  return (request) => {
    // A repeat of a stale request is stale too, so its ID is no longer needed.
    acceptedRequests = acceptedRequests.filter((accepted) => !isRequestStale(accepted));
    const isDuplicate = acceptedRequests.some(({ requestId }) => requestId === request.requestId);
    if (isDuplicate || isRequestStale(request)) return false;
    acceptedRequests.push(request);
    return true;
  };
}
