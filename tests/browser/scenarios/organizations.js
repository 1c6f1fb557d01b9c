const {
  chainSteps,
  createPressStep,
  createScrollStep,
  createWaitStep,
  disconnectNetwork,
} = require('../steps');

const login = 'sam@example.com';
const SEARCH_LABEL = 'Search banks, insurers, shops';
const LONG_NAME = 'Greater Willamette Valley Public Library and Museum Friends Association';

const pressRow = (phone, name) => phone.pressButton(new RegExp(`^${name},`));

function openOrganizations(phone) {
  return phone.pressTab(/^Organizations/);
}

async function openDetail(phone, name = 'Larkfield Bank') {
  await openOrganizations(phone);
  await phone.pressButton(new RegExp(`^${name},.*(active|offered)$`));
  await phone.waitForText('Website');
}

async function openSearch(phone, text = '') {
  await openOrganizations(phone);
  await phone.pressButton('Add an organization');
  await phone.typeText(SEARCH_LABEL, text);
}

async function openTierSheet(phone, name) {
  await openSearch(phone, name);
  await pressRow(phone, name);
}

async function openBranches(phone) {
  await openDetail(phone);
  await phone.pressButton(/^See all/);
}

async function createLongNameMember(server) {
  const member = await server.createMember();
  const { items } = await member.client.get('/organizations', { params: { q: LONG_NAME } });
  const nickname = 'The family card that Grandma gave to us';
  await server.addMembership(member, items[0], { tier: 'Household', nickname });
  return member;
}

async function removeOnAnotherPhone({ member, setConnected }) {
  const { items } = await member.client.get('/memberships');
  await setConnected(false);
  await member.client.delete(`/memberships/${items[0].id}`);
  await setConnected(true);
}

async function createMemberWithChangedOrganizations(server) {
  const member = await createLongNameMember(server);
  const editor = await server.createMember({ role: 'editor' });
  const changesByName = {
    'Willow Cinemas': { tiers: ['Standard', 'Premiere'] },
    'Zenith Fuel': { status: 'archived' },
  };
  for (const [name, changes] of Object.entries(changesByName)) {
    const organization = await server.createOrganization({ name, type: 'merchant' });
    await server.addMembership(member, organization);
    const [{ id, version }] = await server.listRows('organizations', { id: organization.id });
    await editor.client.patch(`/editor/organizations/${id}`, { version, ...changes });
  }
  return member;
}

let changedMemberPromise;
const loginWithChanges = (server) =>
  (changedMemberPromise ??= createMemberWithChangedOrganizations(server));
const loginAsNewMember = (server) => server.createMember();

async function swipeRow({ page }) {
  const row = page.getByRole('button', { name: /^Alder Health,.*active$/ });
  await row.hover();
  const { x, y } = await row.boundingBox();
  // A mouse drag would end in a click on the row.
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', { x: x + 200, y: y + 20 });
  for (let offset = 180; offset >= 40; offset -= 20) {
    await dispatchTouch('touchMove', { x: x + offset, y: y + 20 });
  }
  await dispatchTouch('touchEnd');
}

const openMenu = chainSteps(openOrganizations, createPressStep('Options for Larkfield Bank'));
const chooseGoldTier = chainSteps(
  (phone) => openTierSheet(phone, 'Larkfield Bank'),
  (phone) => phone.pressControl('radio', /^Gold/),
  (phone) => phone.typeText('Nickname (optional)', 'Everyday card'),
);
const searchWithoutMatch = chainSteps(
  (phone) => openSearch(phone, 'Ridgeline Union'),
  createWaitStep('No match'),
);

module.exports = [
  {
    name: 'organizations',
    login,
    run: chainSteps(openOrganizations, createWaitStep('Everyday card')),
  },
  { name: 'organizations-swipe', login, run: chainSteps(openOrganizations, swipeRow) },
  { name: 'organizations-menu', login, run: openMenu },
  { name: 'organizations-remove', login, run: chainSteps(openMenu, createPressStep('Remove')) },
  { name: 'organizations-empty', login: loginAsNewMember, run: openOrganizations },
  { name: 'organizations-loading', login, pendingPath: '/catalog', run: openOrganizations },
  {
    name: 'organizations-error',
    login,
    failingPath: '/catalog',
    run: chainSteps(openOrganizations, createWaitStep('Retry')),
  },
  {
    name: 'organizations-offline',
    login,
    run: chainSteps(openOrganizations, createWaitStep('Everyday card'), disconnectNetwork),
  },
  { name: 'organizations-changed', login: loginWithChanges, run: openOrganizations },

  { name: 'organization-detail', login, run: openDetail },
  {
    name: 'organization-detail-edit',
    login,
    run: chainSteps(openDetail, createPressStep('Edit tier')),
  },
  {
    name: 'organization-detail-branches',
    login,
    run: chainSteps(openDetail, createScrollStep('See all')),
  },
  {
    name: 'organization-detail-branches-error',
    login,
    failingPath: '/organizations/',
    run: chainSteps(openDetail, createScrollStep('Retry loading')),
  },
  {
    name: 'organization-detail-not-added',
    login: createLongNameMember,
    run: chainSteps(
      (phone) => openDetail(phone, LONG_NAME),
      removeOnAnotherPhone,
      createWaitStep('Member benefits'),
    ),
  },
  {
    name: 'organization-detail-long-name',
    login: loginWithChanges,
    run: (phone) => openDetail(phone, LONG_NAME),
  },
  {
    name: 'organization-detail-empty',
    login: loginWithChanges,
    run: (phone) => openDetail(phone, 'Willow Cinemas'),
  },
  {
    name: 'organization-detail-archived',
    login: loginWithChanges,
    run: (phone) => openDetail(phone, 'Zenith Fuel'),
  },

  { name: 'organization-branches', login, run: openBranches },
  {
    name: 'organization-branches-offline',
    login,
    run: chainSteps(openBranches, disconnectNetwork),
  },

  {
    name: 'organization-add',
    login,
    run: chainSteps(openSearch, createWaitStep('Bastion Mutual')),
  },
  { name: 'organization-add-loading', login, pendingPath: '/organizations', run: openSearch },
  {
    name: 'organization-add-error',
    login,
    failingPath: '/organizations',
    run: chainSteps(openSearch, createWaitStep('Retry')),
  },
  { name: 'organization-add-tier', login: loginAsNewMember, run: chooseGoldTier },
  {
    name: 'organization-add-offline',
    login: loginAsNewMember,
    run: chainSteps(chooseGoldTier, disconnectNetwork, createPressStep('Add Larkfield Bank')),
  },
  {
    name: 'organization-add-long-name',
    login,
    run: chainSteps(
      (phone) => openTierSheet(phone, LONG_NAME),
      createPressStep(`Add ${LONG_NAME}`),
    ),
  },
  { name: 'organization-add-no-match', login, run: searchWithoutMatch },
  {
    name: 'organization-add-suggestion',
    login,
    run: chainSteps(searchWithoutMatch, createPressStep('Suggest an organization')),
  },
];
