/** `initialUrl` is the link that launched the app. The latest link waits for a subscriber. */
export function createFakeLinks({ initialUrl = null } = {}) {
  let pendingUrl = initialUrl;
  let subscriber = null;

  function openLink(url) {
    pendingUrl = subscriber ? null : url;
    subscriber?.(url);
  }

  return {
    subscribeToLinks(listener) {
      subscriber = listener;
      if (pendingUrl) openLink(pendingUrl);
      return () => void (subscriber = null);
    },

    openLink,
  };
}
