import { createLinkBuffer } from '../../src/services/linkBuffer';

/** `initialUrl` is the link that launched the app. */
export function createFakeLinks({ initialUrl = null } = {}) {
  const { receiveUrl, subscribeToLinks } = createLinkBuffer();
  receiveUrl(initialUrl);
  return { subscribeToLinks, openLink: receiveUrl };
}
