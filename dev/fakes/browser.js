export function createFakeBrowser() {
  const openedUrls = [];
  return { openedUrls, openPage: async (url) => void openedUrls.push(url) };
}
