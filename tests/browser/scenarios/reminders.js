const login = 'sam@example.com';
const blockedServices = { notifications: { permission: { status: 'blocked' } } };
const LONG_TITLE =
  'Complimentary international airport lounge access for you and one guest per trip';

async function createMemberWithPrivilege(server, fields) {
  const member = await server.createMember();
  const organization = await server.createOrganization({
    name: 'Larkfield Private Banking and Wealth Management',
  });
  await server.createPrivilege(organization, fields);
  await server.addMembership(member, organization);
  return member;
}

const createMemberWithoutReminders = (server) => createMemberWithPrivilege(server);

async function openInbox(phone) {
  await phone.pressButton(/^Reminders/);
  await phone.waitForText('Upcoming');
}

async function openUpcoming(phone) {
  await openInbox(phone);
  await phone.pressTab('Upcoming');
}

async function openSettings(phone) {
  await phone.waitForText('Larkfield');
  await phone.pressButton('Settings');
  await phone.waitForText('Quiet hours');
}

module.exports = [
  { name: 'reminders-past', login, run: openInbox },
  { name: 'reminders-upcoming', login, run: openUpcoming },
  { name: 'reminders-past-empty', login: createMemberWithoutReminders, run: openInbox },
  { name: 'reminders-upcoming-empty', login: createMemberWithoutReminders, run: openUpcoming },
  {
    name: 'reminders-long-title',
    login: (server) =>
      createMemberWithPrivilege(server, { title: LONG_TITLE, renewPeriod: 'weekly' }),
    services: blockedServices,
    run: openUpcoming,
  },
  { name: 'reminders-loading', login, pendingPath: '/reminders', run: openInbox },
  {
    name: 'reminders-error',
    login,
    failingPath: '/reminders',
    async run(phone) {
      await openInbox(phone);
      await phone.waitForText('Retry');
    },
  },
  {
    name: 'reminders-offline',
    login,
    async run(phone) {
      await openUpcoming(phone);
      await phone.waitForText(/^\d\d:\d\d$/);
      await phone.setConnected(false);
    },
  },
  {
    name: 'reminders-tab-badge',
    login,
    services: blockedServices,
    run: (phone) => phone.waitForText('Larkfield Bank'),
  },
  { name: 'reminders-settings', login, services: blockedServices, run: openSettings },
  {
    name: 'reminders-quiet-hours',
    login,
    async run(phone) {
      await openSettings(phone);
      await phone.pressButton(/^Quiet hours/);
      await phone.waitForText('Use quiet hours');
    },
  },
];
