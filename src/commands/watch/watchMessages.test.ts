import fixtures from '../../../test/fixtures/watchMessages.json';

import { decodeWatchRequest, encodeWatchReply, type WatchReplyFields } from './watchMessages';

it.each(fixtures.requests)('decodes a $command request', (fields) => {
  expect(decodeWatchRequest(fields)).toEqual(fields);
});

it('ignores the `id` field that the iOS library adds', () => {
  const [fields] = fixtures.requests;

  expect(decodeWatchRequest({ ...fields, id: 'library-id' })).toEqual(fields);
});

it.each(fixtures.malformedRequests)('rejects a request with $name', ({ fields }) => {
  expect(decodeWatchRequest(fields)).toBeNull();
});

it.each(fixtures.replies)('encodes the reply to $name with whole milliseconds', ({ fields }) => {
  const { outcome, message, state, bufferedMs, clipLengthSec } = fields as WatchReplyFields;

  const encodedFields = encodeWatchReply(
    { outcome, message },
    { state, bufferedMs: bufferedMs + 0.5, clipLengthSec },
  );

  expect(encodedFields).toEqual(fields);
});
