/** One browser page that stands for a phone. */
const TIMEOUT_MILLISECONDS = 40_000;

/** Runs in the page before the app. */
function preparePage({ session, previewOptions }) {
  window.previewOptions = previewOptions;
  if (session && !localStorage.getItem('session')) {
    localStorage.setItem('session', JSON.stringify({ state: { session }, version: 1 }));
  }
}

/**
 * Resolves with the page, its console errors and short forms of the usual steps.
 *
 * @param {object} options
 * @param {object} [options.member] The signed-in member, from `server.createMember` or `signIn`.
 * @param {object} [options.services] The options of `createFakeServices`.
 */
exports.openPhone = async function openPhone(preview, { member, services, device }) {
  const { viewport, insets, colorScheme } = device;
  const context = await preview.browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(TIMEOUT_MILLISECONDS);
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript(preparePage, {
    session: member && { token: member.token, profile: member.profile },
    previewOptions: { apiUrl: preview.server.apiUrl, fontScale: device.fontScale, ...services },
  });

  // A stack keeps earlier screens in the document, so the newest match is the one on top.
  const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
  return {
    page,
    consoleErrors,
    server: preview.server,
    member,
    openApp: () => page.goto(preview.url),
    closePhone: () => context.close(),
    pressControl: (role, name) => findControl(role, name).click(),
    pressButton: (name) => findControl('button', name).click(),
    pressTab: (name) => findControl('tab', name).click(),
    typeText: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    scrollToText: (text) =>
      page
        .getByText(text)
        .last()
        .evaluate((node) => node.scrollIntoView({ block: 'center' })),
    setConnected: (isConnected) =>
      page.evaluate((value) => window.previewServices.network.setConnected(value), isConnected),
  };
};
