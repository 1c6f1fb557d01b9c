import { addEventListener } from 'expo-linking';

import { links } from './links';

const LINK_URL = 'perkbell://benefits/1';

let mockLatestUrl = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => void (mockLatestUrl = null),
}));

beforeEach(() => addEventListener.mockReturnValue({ remove() {} }));

test('a link that arrives without an event, after the module loaded, is delivered once', () => {
  const listener = jest.fn();
  mockLatestUrl = LINK_URL;

  links.subscribeToLinks(listener)();
  links.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});

test('a link delivered by an event does not reach the next subscriber', () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribeToLinks(listener);
  const [, emitEvent] = addEventListener.mock.lastCall;
  mockLatestUrl = LINK_URL;

  emitEvent({ url: LINK_URL });
  unsubscribe();
  links.subscribeToLinks(listener);

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});
