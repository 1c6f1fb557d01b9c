/** `statusByUrl` holds the HTTP status of a page, or null for no response. The default is 200. */
export function createFakeBrowser({ statusByUrl = {} } = {}) {
  const openedUrls = [];
  return {
    openedUrls,
    statusByUrl,
    openPage: async (url) => void openedUrls.push(url),
    probePage: async (url) => (url in statusByUrl ? statusByUrl[url] : 200),
  };
}
