/** Builds the browser preview, and opens it in Chromium against the real server and demo data. */
const { execFile } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const { chromium } = require('playwright-core');
const sirv = require('sirv');
const which = require('which');

const { createServerControl } = require('../support/serverControl');
const { startTestServer } = require('../support/testServer');

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/preview');
const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function exportPreview(outputDirectory) {
  const expoArguments = [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ];
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    },
  );
}

/** Prefers the headless shell, which opens a page several times faster than the full browser. */
async function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    (await which('chromium-headless-shell', { nothrow: true })) ??
    which('chromium')
  );
}

/** Resolves with `{browser, url, server, stopPreview}`. */
exports.startPreview = async function startPreview() {
  const executablePath = await findChromium();
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'perkbell-preview-'));
  const [testServer] = await Promise.all([
    startTestServer({ hasDemoData: true }),
    exportPreview(outputDirectory),
  ]);
  const fileServer = http
    .createServer(sirv(outputDirectory, { single: true }))
    .listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });

  async function stopPreview() {
    await browser.close();
    fileServer.close();
    await testServer.stopServer();
    await fs.rm(outputDirectory, { recursive: true });
  }
  const url = `http://127.0.0.1:${fileServer.address().port}`;
  return { browser, url, server: createServerControl(testServer.url), stopPreview };
};
