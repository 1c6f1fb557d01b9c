import { runInThisContext } from 'node:vm';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  chooseOrganization,
  expectText,
  openCatalog,
  openPrivilegeForm,
  pressOption,
} from '../../../tests/support/editorArea';
import { pressButton, renderApp, typeText } from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  createUniqueName,
  server,
} from '../../../tests/support/server';
import { Button } from '../../components/ui/Button';
import { formatFullDate } from '../../text/dates';

async function createOrganization(name) {
  await pressButton('New organization');
  await typeText('Name', name);
  await pressOption('Merchant');
  await typeText('Website', 'https://quay.example');
  await pressButton('Add tier');
  await typeText('Tier 1', 'Gold');
  await pressButton('Save');
  await expectText(`“${name}” saved`);
}

async function createCampaign(organizationName) {
  await pressOption('Campaigns');
  await pressButton('New campaign');
  await chooseOrganization(organizationName);
  await typeText('Title', 'Winter warmers');
  await typeText('Campaign link', 'https://quay.example/winter');
  await pressButton('Publish');
  await expectText('“Winter warmers” published');
}

async function createPrivilege(organizationName) {
  await pressOption('Privileges');
  await pressButton('New privilege');
  await chooseOrganization(organizationName);
  await typeText('Title', 'Free cinnamon bun');
  await typeText('Offer link', 'https://quay.example/bun');
  await typeText('Rule 1', 'With any hot drink');
  await pressOption('Gold', 'checkbox');
  await pressButton(/^More options/);
  await pressButton(/^Campaign:/);
  await pressOption('Winter warmers');
  await pressButton('Publish');
  await expectText('“Free cinnamon bun” published');
}

async function createBranch(organizationName) {
  await pressOption('Branches');
  await pressButton('New branch');
  await chooseOrganization(organizationName);
  await typeText('Name', 'Quayside');
  await typeText('Address', '1 Quay Street');
  await pressButton('Map');
  fireEvent(screen.getByLabelText('All in-store privileges'), 'valueChange', false);
  await pressButton(/^Privileges:/);
  await pressOption('Free cinnamon bun', 'checkbox');
  await pressButton('Done');
  await pressButton('Save');
  await expectText('“Quayside” saved');
}

test('a member sees and finds the organization, campaign, privilege and branch that an editor creates', async () => {
  const name = createUniqueName('Quay Bakery');
  await openCatalog();
  await createOrganization(name);
  await createCampaign(name);
  await createPrivilege(name);
  await createBranch(name);
  screen.unmount();

  const member = await server.createMember();
  const { items } = await member.client.get('/organizations', { params: { q: name } });
  await server.addMembership(member, items[0], { tier: 'Gold' });
  await renderApp({ member });

  await expectText('With any hot drink');
  await pressButton(/^Search/);
  await typeText('Search benefits', 'cinnamon');
  await expectText('Free cinnamon bun');
  await pressButton('Back');
  await pressOption(/^Organizations/, 'tab');
  await expectText(/Winter warmers/);
  await pressOption(/^Nearby/, 'tab');
  await expectText(/1 Quay Street/);
}, 300_000);

test('the organization and status filters narrow the list', async () => {
  const organization = await server.createOrganization({ name: createUniqueName('Tern') });
  await server.createPrivilege(organization, { title: 'Seat upgrade', status: 'draft' });
  await server.createPrivilege(organization, { title: 'Checked bag' });
  await openCatalog();
  await pressOption('Privileges');

  await pressButton('Filters');
  await chooseOrganization(organization.name);
  await pressOption('Draft');
  await pressButton('Show results');

  await waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /, (Draft|Published|Archived)$/ });
    expect(rows.length).toBe(1);
    expect(rows[0]).toHaveTextContent(/Seat upgrade/);
  });
});

async function filterByOrganization(listLabel, organization) {
  await pressOption(listLabel);
  await pressButton('Filters');
  await chooseOrganization(organization.name);
  await pressButton('Show results');
}

test('scrolling to the end of a list loads its second page', async () => {
  const organization = await server.createOrganization({ name: createUniqueName('Tern') });
  for (let index = 10; index <= 40; index += 1) {
    await server.createBranch(organization, { name: `Gate ${index}` });
  }
  await openCatalog();
  await filterByOrganization('Branches', organization);
  const nativeEvent = {
    contentOffset: { x: 0, y: 1900 },
    contentSize: { width: 400, height: 3100 },
    layoutMeasurement: { width: 400, height: 1200 },
  };

  await waitFor(() => {
    fireEvent.scroll(screen.getByLabelText('Search branches'), { nativeEvent });
    expect(screen.getByText('Gate 40')).toBeOnTheScreen();
  });
});

test('a new privilege offers a tier that was added after its organization became the filter', async () => {
  const organization = await server.createOrganization({ name: createUniqueName('Tern') });
  const { editor } = await openCatalog();
  await filterByOrganization('Privileges', organization);
  await editor.client.patch(`/editor/organizations/${organization.id}`, {
    version: 1,
    tiers: ['Jade'],
  });

  await pressButton('New privilege');

  expect(await screen.findByRole('checkbox', { name: 'Jade' })).toBeOnTheScreen();
});

test('an import starts with the organization of the filter', async () => {
  const organization = await server.createOrganization({ name: createUniqueName('Tern') });
  await openCatalog();
  await filterByOrganization('Branches', organization);

  await pressButton('Import a spreadsheet');

  expect(await screen.findByLabelText(`Organization: ${organization.name}`)).toBeOnTheScreen();
});

test('a changed search does not call the list empty while it loads', async () => {
  await server.createOrganization();
  const { services } = await openCatalog();
  await typeText('Search organizations', createUniqueName('Zeppelin'));
  await expectText('No organizations match');
  services.network.failRequests('/editor/organizations', null);

  await typeText('Search organizations', 'z');

  await waitFor(() => expect(screen.queryByText(/^No organizations/)).not.toBeOnTheScreen());
});

test('a member report shows in the review banner', async () => {
  const { member, privilege } = await createMemberWithPrivileges({});
  await member.client.post(`/privileges/${privilege.id}/reports`, { kind: 'ended' });

  await openCatalog();

  await expectText(/^\d+ member reports? to review$/);
});

test('the editor screens close when the account is no longer an editor', async () => {
  const { editor, services } = await openCatalog();
  await expectText('Catalog');

  services.network.setInterceptor(async (config, forwardRequest) =>
    config.url === '/me'
      ? { status: 200, headers: {}, config, data: { ...editor.profile, role: 'member' } }
      : forwardRequest(config),
  );
  services.device.setForeground(true);

  await waitFor(() => expect(screen.queryByText('Catalog')).not.toBeOnTheScreen());
  expect(screen.queryByText('Catalog editor')).not.toBeOnTheScreen();
});

describe('across time zones', () => {
  // Jest's `process.env` is a copy, and only the real one changes the zone of `Date`.
  const environment = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  afterEach(() => {
    if (originalTimeZone) environment.TZ = originalTimeZone;
    else delete environment.TZ;
  });

  test('31 March, picked in Honolulu, is 31 March for a member in Auckland', async () => {
    const year = new Date().getFullYear() + 2;
    const expectedText = formatFullDate(`${year}-03-31`);
    environment.TZ = 'Pacific/Honolulu';
    const pickedInstant = new Date(year, 2, 31, 23, 30);
    expect(pickedInstant.toISOString()).toBe(`${year}-04-01T09:30:00.000Z`);
    const DateTimePicker = ({ onConfirm }) => (
      <Button label="Done" onPress={() => onConfirm(pickedInstant)} />
    );
    const services = { ...createFakeServices(server.apiUrl), DateTimePicker };
    const { organization, privilege } = await openPrivilegeForm({}, { services });

    await pressButton(/^Valid to:/);
    await pressButton('Done');
    await expectText(expectedText);
    await pressButton('Save');
    await expectText(`“${privilege.title}” saved`);
    screen.unmount();

    environment.TZ = 'Pacific/Auckland';
    const member = await server.createMember({ timeZone: 'Pacific/Auckland' });
    await server.addMembership(member, organization);
    await renderApp({ member });
    await expectText(`Ends ${expectedText}`);
  });
});
