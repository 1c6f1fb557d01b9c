/** Exports the iOS and Android bundles from the production entry, and prints their sizes as JSON. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.perkbell.example',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function assertNoDevelopmentSource(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => /^\/?(dev|tests)\//.test(source));
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(`${bundlePath}.map lists no source under src/.`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The production bundle contains ${developmentSources.join(', ')}.`);
  }
}

function measurePlatform(outputDirectory, platform) {
  const { bundle, assets } = readJson(path.join(outputDirectory, 'metadata.json')).fileMetadata[
    platform
  ];
  assertNoDevelopmentSource(path.join(outputDirectory, bundle));
  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])].reduce(
    (sum, file) => sum + fs.statSync(path.join(outputDirectory, file)).size,
    0,
  );
  return Number((byteCount / BYTES_PER_MEGABYTE).toFixed(2));
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'perkbell-export-'));
try {
  exportBundles(outputDirectory);
  const [iosBundleMegabytes, androidBundleMegabytes] = PLATFORMS.map((platform) =>
    measurePlatform(outputDirectory, platform),
  );
  const bundleMegabytes = Math.max(iosBundleMegabytes, androidBundleMegabytes);
  console.log(JSON.stringify({ bundleMegabytes, iosBundleMegabytes, androidBundleMegabytes }));
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
