import { watchEvents } from 'react-native-watch-connectivity';

import { wearLinkModule } from '../../../modules/wear-link';
import fixtures from '../../../test/fixtures/watchMessages.json';

import { createWatchTransport as createAndroidTransport } from './createWatchTransport.android';
import { createWatchTransport as createIosTransport } from './createWatchTransport.ios';

jest.mock('react-native-watch-connectivity', () => ({ watchEvents: { addListener: jest.fn() } }));
jest.mock('../../../modules/wear-link', () => ({
  wearLinkModule: { addListener: jest.fn(), sendReply: jest.fn() },
}));

const REQUEST = fixtures.requests[0];
const REPLY = fixtures.replies[0].fields;
const handleRequest = jest.fn().mockResolvedValue(REPLY);

function getListener(addListener: unknown) {
  return (addListener as jest.Mock).mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  beforeEach(() => createIosTransport().setRequestHandler(handleRequest));

  it('passes the reply to the reply handler of the message', async () => {
    const sendReply = jest.fn();

    await getListener(watchEvents.addListener)({ ...REQUEST, id: 'library-id' }, sendReply);

    expect(sendReply).toHaveBeenCalledWith(REPLY);
  });

  it('does not run a message without a reply handler', async () => {
    await getListener(watchEvents.addListener)(REQUEST, null);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  beforeEach(() => createAndroidTransport().setRequestHandler(handleRequest));

  it('exchanges JSON under the reply ID of the request', async () => {
    const event = { replyId: 'reply-1', requestJson: JSON.stringify(REQUEST) };

    await getListener(wearLinkModule.addListener)(event);

    expect(handleRequest).toHaveBeenCalledWith(REQUEST);
    expect(wearLinkModule.sendReply).toHaveBeenCalledWith('reply-1', JSON.stringify(REPLY));
  });

  it('hands invalid JSON to the handler as a malformed request', async () => {
    await getListener(wearLinkModule.addListener)({ replyId: 'reply-1', requestJson: '{' });

    expect(handleRequest).toHaveBeenCalledWith(null);
  });
});
