/**
 * Other 4xx statuses do not count: many sites refuse a probe and serve the page to a browser.
 *
 * @param {number | null} status Null if no response arrived.
 */
export function isPageBroken(status) {
  return status === null || status === 404 || status === 410 || status >= 500;
}
