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
  await phone.scrollToText('From other organizations');
}

async function searchText(phone, text) {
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
    name: 'for-you-expired-offline',
    login,
    async run(phone) {
      await openTab(phone, 'For You');
      await phone.setConnected(false);
      await phone.page.mouse.move(160, 300);
      await phone.page.waitForTimeout(500);
      await phone.page.mouse.wheel(0, 700);
    },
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
      await searchText(phone, text);
      await phone.waitForText(expectedText);
    },
  })),
];
