import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export const links = {
  /**
   * Calls `listener(url)` once for each link. Returns the function that stops it.
   *
   * The native module holds the latest link until it is cleared. That covers one that arrives
   * before sign-in, and one that starts an Android activity, which sends no `url` event.
   */
  subscribeToLinks(listener) {
    function deliverUrl(url) {
      clearInitialURL();
      listener(url);
    }
    const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
    const pendingUrl = getLinkingURL();
    if (pendingUrl) deliverUrl(pendingUrl);
    return () => subscription.remove();
  },
};
