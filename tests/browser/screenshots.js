/**
 * Writes screenshots/<scenario>.<device>.png for the scenarios in ./scenarios, and fails on
 * what ./layoutAudit finds.
 * Usage: npm run screenshots -- [--device light,dark] [name prefix ...]
 *
 * A scenario is `{name, login, services, pendingPath, failingPath, run}`:
 * - `login` is a demo email, or a function of the server control that resolves with a member.
 * - `services` holds the options of `createFakeServices`.
 * - Requests under `pendingPath` never end, and those under `failingPath` get a 500.
 * - `run(phone)` takes the steps that lead to the state; `phone` comes from `openPhone`.
 */
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { DEVICES } = require('./devices');
const { applyFontScale } = require('./fontScale');
const { listLayoutProblems } = require('./layoutAudit');
const { openPhone } = require('./phone');
const { startPreview } = require('./preview');

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DEMO_PASSWORD = 'perkbell-demo';
const SETTLE_MILLISECONDS = 700;

function loadScenarios(namePrefixes) {
  return fs
    .readdirSync(SCENARIO_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)))
    .filter(
      ({ name }) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/** Signs each demo account in once, which keeps the run under the sign-in rate limit. */
function createMemberLoader(server) {
  const memberByEmail = {};
  return function loadMember(login) {
    if (typeof login === 'function') return login(server);
    return login && (memberByEmail[login] ??= server.signIn(login, DEMO_PASSWORD));
  };
}

async function routeRequests({ page, server }, { pendingPath, failingPath }) {
  const matchPath = (prefix) => (url) => url.href.startsWith(server.apiUrl + prefix);
  if (pendingPath) await page.route(matchPath(pendingPath), () => {});
  if (failingPath) {
    const response = { status: 500, json: { code: 'internal_server_error' } };
    await page.route(matchPath(failingPath), (route) => route.fulfill(response));
  }
}

async function captureScenario(preview, scenario, member, deviceName) {
  const device = DEVICES[deviceName];
  const phone = await openPhone(preview, { member, services: scenario.services, device });
  const fileName = `${scenario.name}.${deviceName}.png`;
  try {
    await routeRequests(phone, scenario);
    await phone.page.addInitScript(applyFontScale, device.fontScale);
    await phone.openApp();
    await scenario.run(phone);
    await phone.page.waitForTimeout(SETTLE_MILLISECONDS);
    const problems = await phone.page.evaluate(listLayoutProblems);
    if (problems.length > 0) throw new Error(problems.join('\n'));
    console.log(fileName);
  } catch (error) {
    console.error(`${fileName} failed: ${error.message}\n${phone.consoleErrors.join('\n')}`);
    process.exitCode = 1;
  }
  await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  await phone.closePhone();
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    options: { device: { type: 'string', default: Object.keys(DEVICES).join() } },
    allowPositionals: true,
  });
  const preview = await startPreview();
  const loadMember = createMemberLoader(preview.server);
  try {
    for (const scenario of loadScenarios(positionals)) {
      await Promise.all(
        values.device.split(',').map(async (deviceName) => {
          await captureScenario(preview, scenario, await loadMember(scenario.login), deviceName);
        }),
      );
    }
  } finally {
    await preview.stopPreview();
  }
}

captureScreenshots();
