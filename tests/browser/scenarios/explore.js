const { chainSteps, createWheelStep, disconnectNetwork } = require('../steps');

const login = 'sam@example.com';
const createMember = (server) => server.createMember();
const INCLUDE_LABEL = "Include organizations I haven't added";

async function openTab(phone, tabName) {
  await phone.waitForText(/Left to use|Add an organization/);
  await phone.pressTab(tabName);
}

async function openTravelWithOthers(phone) {
  await phone.pressControl('radio', 'Travel');
  await phone.pressControl('switch', INCLUDE_LABEL);
  await createWheelStep(300)(phone);
  await phone.scrollToText('From other organizations');
}

async function searchBenefits(phone, text) {
  await phone.pressButton('Search');
  await phone.typeText('Search benefits', text);
}

function buildTabScenarios(name, tabName) {
  const pressTab = (phone) => phone.pressTab(tabName);
  return [
    { name, login, run: (phone) => openTab(phone, tabName) },
    { name: `${name}-empty`, login: createMember, run: (phone) => openTab(phone, tabName) },
    { name: `${name}-loading`, login, pendingPath: '/catalog', run: pressTab },
    {
      name: `${name}-error`,
      login,
      failingPath: '/catalog',
      async run(phone) {
        await pressTab(phone);
        await phone.waitForText('Retry');
      },
    },
  ];
}

module.exports = [
  ...buildTabScenarios('discover', 'Discover'),
  {
    name: 'discover-others',
    login,
    async run(phone) {
      await openTab(phone, 'Discover');
      await openTravelWithOthers(phone);
    },
  },
  {
    name: 'discover-offline',
    login,
    async run(phone) {
      await openTab(phone, 'Discover');
      await phone.setConnected(false);
      await openTravelWithOthers(phone);
    },
  },
  ...buildTabScenarios('for-you', 'For You'),
  {
    name: 'for-you-caught-up',
    async login(server) {
      const member = await server.createMember();
      await server.addMembership(member, await server.createOrganization());
      return member;
    },
    run: (phone) => openTab(phone, 'For You'),
  },
  {
    name: 'for-you-expired-offline',
    login,
    run: chainSteps((phone) => openTab(phone, 'For You'), disconnectNetwork, createWheelStep(560)),
  },
  { name: 'search-start', login, run: (phone) => phone.pressButton('Search') },
  ...[
    { name: 'search', text: 'bag', expectedText: 'Requires membership' },
    { name: 'search-empty', text: 'zeppelin', expectedText: 'No benefit matches' },
    { name: 'search-loading', text: 'bag', expectedText: 'Yours', pendingPath: '/privileges' },
    { name: 'search-error', text: 'bag', expectedText: 'Retry', failingPath: '/privileges' },
  ].map(({ text, expectedText, ...scenario }) => ({
    ...scenario,
    login,
    async run(phone) {
      await searchBenefits(phone, text);
      await phone.waitForText(expectedText);
    },
  })),
];
