const assert = require('node:assert/strict');

const {
  chainSteps,
  createPressStep,
  createWaitStep,
  createWheelStep,
  disconnectNetwork,
} = require('../steps');

const login = 'sam@example.com';

const MILLISECONDS_PER_WEEK = 7 * 86_400_000;
const LONG_TITLE =
  'Complimentary roadside assistance and towing for all members and their household';

async function createMemberWithLongTitle(server) {
  const member = await server.createMember();
  const organization = await server.createOrganization({
    name: 'Northwest Mutual Assurance and Savings Society',
  });
  await server.createPrivilege(organization, {
    title: LONG_TITLE,
    valueAmount: 1234567,
    currency: 'KWD',
    usesPerPeriod: 4,
    renewPeriod: 'weekly',
  });
  await server.createPrivilege(organization, { valueAmount: 5000, currency: 'JPY' });
  await server.addMembership(member, organization);
  return member;
}

async function createMemberWithTwoCurrencies(server) {
  const member = await server.createMember();
  const organization = await server.createOrganization({ name: 'Quayside Bank' });
  await server.addMembership(member, organization);
  const usageDate = new Date(Date.now() - MILLISECONDS_PER_WEEK).toISOString().slice(0, 10);
  for (const fields of [
    { title: 'Airport transfer', valueAmount: 3450, currency: 'EUR' },
    { title: 'Rail pass discount', valueAmount: 5000, currency: 'JPY' },
  ]) {
    await server.recordUse(member, await server.createPrivilege(organization, fields), {
      usageDate,
    });
  }
  return member;
}

/** Runs in the page. True if `text` is neither truncated nor outside its row or the viewport. */
function isTextUnclipped(text) {
  const box = text.getBoundingClientRect();
  const rowBox = text.closest('button').getBoundingClientRect();
  const isTruncated = text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  const centerElement = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
  return (
    !isTruncated &&
    box.right <= rowBox.right &&
    box.bottom <= rowBox.bottom &&
    centerElement === text
  );
}

async function assertLongTitleLayout({ page, scrollToText }) {
  for (const text of [LONG_TITLE, /^Resets in \d days?$/]) {
    await scrollToText(text);
    assert.ok(await page.getByText(text).evaluate(isTextUnclipped), `${text} is clipped.`);
  }
}

/** Reconnecting starts a sync, as pull to refresh does on a phone. */
async function failRefresh({ page, server, setConnected }) {
  await page.route(`${server.apiUrl}/states`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_server_error' } }),
  );
  await setConnected(false);
  await setConnected(true);
}

const waitForHero = createWaitStep('Left to use');
const openHistory = createPressStep(/History$/);

module.exports = [
  { name: 'benefits', login, run: waitForHero },
  { name: 'benefits-expiring', login, run: (phone) => phone.pressTab(/^Expiring/) },
  {
    name: 'benefits-all',
    login,
    run: chainSteps((phone) => phone.pressTab('All'), createWheelStep(2000)),
  },
  { name: 'benefits-long-title', login: createMemberWithLongTitle, run: assertLongTitleLayout },
  {
    name: 'benefits-empty',
    login: (server) => server.createMember(),
    run: createWaitStep('Add an organization'),
  },
  {
    name: 'benefits-empty-tab',
    async login(server) {
      const member = await server.createMember();
      await server.addMembership(member, await server.createOrganization());
      return member;
    },
    run: (phone) => phone.pressTab('Expiring'),
  },
  { name: 'benefits-loading', login, pendingPath: '/catalog', run: createWaitStep('Benefits') },
  { name: 'benefits-error', login, failingPath: '/catalog', run: createWaitStep('Retry') },
  {
    name: 'benefits-refresh-error',
    login,
    run: chainSteps(waitForHero, failRefresh, createWaitStep('This may be out of date')),
  },
  { name: 'benefits-offline', login, run: chainSteps(waitForHero, disconnectNetwork) },

  { name: 'history', login, run: openHistory },
  { name: 'history-currencies', login: createMemberWithTwoCurrencies, run: openHistory },
  { name: 'history-empty', login: createMemberWithLongTitle, run: openHistory },
  {
    name: 'history-uses-offline',
    login,
    run: chainSteps(openHistory, disconnectNetwork, createWheelStep(560)),
  },
  {
    name: 'history-undo',
    login,
    run: chainSteps(openHistory, createWheelStep(560), ({ page }) =>
      page
        .getByRole('button', { name: /^Undo / })
        .first()
        .click(),
    ),
  },
];
