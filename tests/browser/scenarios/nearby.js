const login = 'sam@example.com';
const HANDLE_POINT = { position: { x: 60, y: 10 } };
const ANIMATION_MILLISECONDS = 1500;
const LONG_TITLE =
  'Complimentary seasonal tasting menu for two with a paired non-alcoholic flight!!';

const withPermission = (status) => ({ location: { permission: { status } } });

/** Opens Nearby, waits for `text`, and then takes `steps`. */
function buildScenario(name, text, { steps, ...options } = {}) {
  async function run(phone) {
    await phone.pressTab('Nearby');
    await phone.waitForText(text);
    await steps?.(phone);
  }
  return { name: `nearby-${name}`, login, run, ...options };
}

function createLogin(privilegeFieldsList, branchFieldsList) {
  return async (server) => {
    const member = await server.createMember();
    const organization = await server.createOrganization();
    for (const fields of privilegeFieldsList) await server.createPrivilege(organization, fields);
    for (const fields of branchFieldsList) {
      await server.createBranch(organization, { hasAllPrivileges: true, ...fields });
    }
    await server.addMembership(member, organization);
    return member;
  };
}

async function searchCity(phone, text, expectedText) {
  await phone.typeText('Search for a city', text);
  await phone.waitForText(expectedText);
}

async function expandSheet({ page }) {
  await page.getByLabel('Expand list').click(HANDLE_POINT);
  await page.waitForTimeout(ANIMATION_MILLISECONDS);
}

async function showOnMap(phone, title) {
  await phone.pressButton(title);
  await phone.pressButton(/Show on map/);
  await phone.page.getByRole('button', { name: /^Remove filter/ }).waitFor();
}

const RESULTS_TEXT = 'Directions';
const BANNER_TEXT = 'Or choose a city';

module.exports = [
  buildScenario('map', RESULTS_TEXT),
  buildScenario('map-1km', RESULTS_TEXT, { steps: (phone) => phone.pressTab('1 km') }),
  buildScenario('marker-selected', RESULTS_TEXT, {
    async steps(phone) {
      await phone.pressButton(/^Map marker: (?!.*more place)/);
      await phone.page.waitForTimeout(ANIMATION_MILLISECONDS);
    },
  }),
  buildScenario('row-selected', RESULTS_TEXT, {
    async steps(phone) {
      await expandSheet(phone);
      await phone.pressButton(/^Juniper Table, /);
      await phone.page.waitForTimeout(ANIMATION_MILLISECONDS);
    },
  }),
  buildScenario('sheet-expanded', RESULTS_TEXT, {
    steps: expandSheet,
  }),
  buildScenario('sheet-collapsed', RESULTS_TEXT, {
    async steps({ page }) {
      await page.getByLabel('Expand list').hover(HANDLE_POINT);
      await page.mouse.down();
      await page.waitForTimeout(ANIMATION_MILLISECONDS);
      await page.mouse.move(60, page.viewportSize().height - 10, { steps: 20 });
      await page.mouse.up();
    },
  }),
  buildScenario('filtered', RESULTS_TEXT, { steps: (phone) => showOnMap(phone, 'Sports massage') }),
  buildScenario('filter-error', RESULTS_TEXT, {
    login: createLogin([{ title: 'Free refill' }], [{}]),
    failingPath: '/privileges/',
    async steps(phone) {
      await showOnMap(phone, 'Free refill');
      const { client } = phone.member;
      const [membership] = (await client.get('/memberships')).items;
      await client.delete(`/memberships/${membership.id}`);
      await phone.setConnected(false);
      await phone.setConnected(true);
      await phone.waitForText("This didn't load");
    },
  }),
  buildScenario('city-picker', RESULTS_TEXT, {
    steps: (phone) => phone.pressButton('Near you. Choose a city'),
  }),
  buildScenario('city-selected', BANNER_TEXT, {
    services: withPermission('denied'),
    async steps(phone) {
      await searchCity(phone, 'seattle', 'Washington');
      await phone.pressButton(/^Seattle, Washington/);
      await phone.waitForText(RESULTS_TEXT);
    },
  }),
  buildScenario('city-no-match', BANNER_TEXT, {
    services: withPermission('denied'),
    steps: (phone) => searchCity(phone, 'qqqq', 'No city matches'),
  }),
  buildScenario('list-only', RESULTS_TEXT, { services: { map: { isAvailable: false } } }),
  buildScenario('long-titles', RESULTS_TEXT, {
    login: createLogin(
      [{ title: LONG_TITLE }, { title: 'Free refill' }, { title: 'Free parking' }],
      [
        {
          name: 'The Willamette Riverside Kitchen and Roastery, Old Town',
          address: '12345 Northwest Saint Helens Boulevard, Building C, Portland',
        },
      ],
    ),
  }),
  buildScenario('out-of-range', 'The nearest place', {
    login: createLogin([{}], [{ lat: 45.6, lon: -122.6 }]),
  }),
  buildScenario('no-branches', 'Nothing to use', { login: createLogin([{}], []) }),
  buildScenario('no-organizations', "see what's near you", {
    login: (server) => server.createMember(),
  }),
  buildScenario('loading', 'Places', { pendingPath: '/nearby' }),
  buildScenario('error', 'Retry', { failingPath: '/nearby' }),
  buildScenario('offline', RESULTS_TEXT, { steps: (phone) => phone.setConnected(false) }),
  buildScenario('offline-without-location', BANNER_TEXT, {
    services: withPermission('denied'),
    steps: (phone) => phone.setConnected(false),
  }),
  buildScenario('location-pending', BANNER_TEXT, {
    services: { location: { isFixPending: true } },
  }),
  buildScenario('location-undetermined', BANNER_TEXT, { services: withPermission('undetermined') }),
  buildScenario('location-blocked', BANNER_TEXT, {
    services: withPermission('blocked'),
    steps: (phone) => searchCity(phone, 'portl', 'Oregon'),
  }),
  buildScenario('location-services-off', BANNER_TEXT, {
    services: { location: { isServicesEnabled: false } },
  }),
  buildScenario('location-no-fix', BANNER_TEXT, { services: { location: { position: null } } }),
  buildScenario('location-disabled', BANNER_TEXT, {
    async login(server) {
      const member = await createLogin([{}], [{}])(server);
      return { ...member, profile: await member.client.patch('/me', { locationEnabled: false }) };
    },
  }),
];
