/** Holds the latest link while nothing subscribes, as before sign-in, and delivers each one once. */
export function createLinkBuffer() {
  let pendingUrl = null;
  let subscriber = null;

  function receiveUrl(url) {
    pendingUrl = subscriber ? null : url;
    subscriber?.(url);
  }

  /** Calls `listener(url)` for the pending link and each later one. Returns the function that stops it. */
  function subscribeToLinks(listener) {
    subscriber = listener;
    if (pendingUrl) receiveUrl(pendingUrl);
    return () => {
      subscriber = null;
    };
  }

  return { receiveUrl, subscribeToLinks };
}
