import { fetch } from 'expo/fetch';
import { openBrowserAsync } from 'expo-web-browser';

const PROBE_TIMEOUT_MILLISECONDS = 15_000;

export const browser = {
  openPage: (url) => openBrowserAsync(url),

  /**
   * Resolves with the HTTP status of `url`, or null without a response. The in-app browser never
   * reports a failed load. The method is GET, because some sites answer HEAD with 404 or 501.
   */
  async probePage(url) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MILLISECONDS);
    try {
      return (await fetch(url, { credentials: 'omit', signal: controller.signal })).status;
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      // Stops the download of the response body.
      controller.abort();
    }
  },
};
