const login = 'sam@example.com';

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

async function scrollDown(phone, distance) {
  await phone.page.waitForTimeout(500);
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, distance);
}

module.exports = [
  { name: 'benefits-expiring', login, run: (phone) => phone.pressTab(/^Expiring/) },
  {
    name: 'benefits-all',
    login,
    async run(phone) {
      await phone.pressTab('All');
      await scrollDown(phone, 2000);
    },
  },
  {
    name: 'benefits-long-title',
    login: createMemberWithLongTitle,
    run: (phone) => phone.scrollToText('4 of 4 left'),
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
  { name: 'history', login, run: (phone) => phone.pressButton(/History$/) },
  {
    name: 'history-empty',
    login: createMemberWithLongTitle,
    run: (phone) => phone.pressButton(/History$/),
  },
  {
    name: 'history-uses-offline',
    login,
    async run(phone) {
      await phone.pressButton(/History$/);
      await phone.setConnected(false);
      await scrollDown(phone, 560);
    },
  },
  {
    name: 'history-undo',
    login,
    async run(phone) {
      await phone.pressButton(/History$/);
      await scrollDown(phone, 560);
      await phone.page
        .getByRole('button', { name: /^Undo / })
        .first()
        .click();
    },
  },
  { name: 'benefits', login, run: (phone) => phone.waitForText('Left to use') },
  {
    name: 'benefits-empty',
    login: (server) => server.createMember(),
    run: (phone) => phone.waitForText('Add an organization'),
  },
  {
    name: 'benefits-loading',
    login,
    pendingPath: '/catalog',
    run: (phone) => phone.waitForText('Benefits'),
  },
  {
    name: 'benefits-error',
    login,
    failingPath: '/catalog',
    run: (phone) => phone.waitForText('Retry'),
  },
  {
    name: 'benefits-offline',
    login,
    async run(phone) {
      await phone.waitForText('Left to use');
      await phone.setConnected(false);
    },
  },
];
