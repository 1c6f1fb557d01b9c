import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  chooseMenuAction,
  findOrganizationRow,
  listMemberships,
  pressOrganizationRow,
  pressRadio,
  updateOrganization,
} from '../../../tests/support/organizations';
import {
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  typeText,
} from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  createUniqueName,
  getDateFromToday,
  server,
} from '../../../tests/support/server';

const CAMPAIGN = { title: 'Winter dining weeks', pageUrl: 'https://example.com/winter' };

async function openOrganizations(member) {
  const services = await renderApp({ member });
  await pressTab(/^Organizations/);
  return services;
}

async function openDetail({ member, organization }) {
  const services = await openOrganizations(member);
  await pressOrganizationRow(organization);
  await screen.findByRole('link', { name: 'Website' });
  return services;
}

async function pressLink(name) {
  fireEvent.press(await screen.findByRole('link', { name }));
}

async function createBranches(organization, branchCount) {
  for (let index = 0; index < branchCount; index += 1) {
    await server.createBranch(organization, { name: `Branch ${String(index).padStart(2, '0')}` });
  }
}

describe('Organizations', () => {
  test('a card shows the active count and current campaigns, also after an offline start', async () => {
    const { member, organization } = await createMemberWithPrivileges(
      {},
      { validFrom: getDateFromToday(3) },
    );
    await server.createCampaign(organization, CAMPAIGN);
    const services = await openOrganizations(member);
    await findOrganizationRow(organization);
    services.network.setConnected(false);

    await restartApp(services);
    await pressTab(/^Organizations/);

    expect(await screen.findByText('1 active')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /^Winter dining weeks/ })).toBeOnTheScreen();
  });

  test('the swipe action asks first, naming the uses and reminders that are lost', async () => {
    const { member, organization, privilege } = await createMemberWithPrivileges({});
    await server.recordUse(member, privilege, { usageDate: getDateFromToday(0) });
    await openOrganizations(member);

    fireEvent(await findOrganizationRow(organization), 'swipeableWillOpen');
    await pressButton('Remove');

    expect(await screen.findByText(/reminders are cancelled.*history of 1 use /)).toBeOnTheScreen();
    expect(await listMemberships(member)).toHaveLength(1);
  });

  test("the screen reader's Remove action opens the confirmation", async () => {
    const { member, organization } = await createMemberWithPrivileges();
    await openOrganizations(member);

    fireEvent(await findOrganizationRow(organization), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    expect(await screen.findByText(`Remove ${organization.name}?`)).toBeOnTheScreen();
  });

  test('a removal without a connection says so and keeps the membership', async () => {
    const { member, organization } = await createMemberWithPrivileges();
    const services = await renderApp({ member });
    await chooseMenuAction(organization, 'Remove');
    services.network.setConnected(false);

    await pressButton('Remove organization');
    await screen.findByText('Needs connection');
    await pressButton('Cancel');

    expect(await findOrganizationRow(organization)).toBeOnTheScreen();
  });

  test('removing a membership that another phone has removed succeeds', async () => {
    const { member, organization, membership } = await createMemberWithPrivileges();
    await renderApp({ member });
    await chooseMenuAction(organization, 'Remove');
    await member.client.delete(`/memberships/${membership.id}`);

    await pressButton('Remove organization');

    expect(await screen.findByText(`${organization.name} removed`)).toBeOnTheScreen();
  });

  test('an archived organization is marked "No longer offered" and can be removed', async () => {
    const { member, organization } = await createMemberWithPrivileges({});
    await updateOrganization(organization, { status: 'archived' });
    await openOrganizations(member);
    expect(await findOrganizationRow(organization)).toHaveTextContent(/No longer offered/);

    await chooseMenuAction(organization, 'Remove');
    await pressButton('Remove organization');

    await screen.findByText('No organizations yet');
    expect(await listMemberships(member)).toEqual([]);
  });

  test('a membership whose organization has gained tiers asks for one', async () => {
    const { member, organization } = await createMemberWithPrivileges();
    await updateOrganization(organization, { tiers: ['Silver', 'Gold'] });
    await openOrganizations(member);

    await pressButton(/^Choose your tier/);
    await pressRadio(/^Gold/);
    await pressButton('Save changes');

    await screen.findByRole('button', { name: `${organization.name}, Gold, 0 active` });
    expect(screen.queryByText('Choose your tier')).not.toBeOnTheScreen();
  });
});

describe('Organization Detail', () => {
  test('Edit tier changes the listed benefits and keeps an unshown start date', async () => {
    const member = await server.createMember();
    const organization = await server.createOrganization({
      name: createUniqueName('Larkfield'),
      tiers: ['Silver', 'Gold'],
    });
    await server.createPrivilege(organization, { title: 'Lounge', eligibleTiers: ['Gold'] });
    const fields = { tier: 'Silver', nickname: 'Old card', membershipStartDate: '2024-05-01' };
    await server.addMembership(member, organization, fields);
    await openDetail({ member, organization });
    await screen.findByText('No benefits right now');

    await pressButton('Edit tier');
    await pressRadio(/^Gold/);
    await typeText('Nickname (optional)', '');
    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: /^Lounge/ })).toBeOnTheScreen();
    expect(await listMemberships(member)).toMatchObject([
      { tier: 'Gold', nickname: null, membershipStartDate: '2024-05-01' },
    ]);
  });

  test("Website opens the organization's site", async () => {
    const fixture = await createMemberWithPrivileges();
    const { browser } = await openDetail(fixture);

    await pressLink('Website');

    expect(browser.openedUrls).toEqual([fixture.organization.websiteUrl]);
  });

  test('a campaign opens its page', async () => {
    const fixture = await createMemberWithPrivileges();
    await server.createCampaign(fixture.organization, CAMPAIGN);
    const { browser } = await openDetail(fixture);

    await pressLink(/^Winter dining weeks/);

    expect(browser.openedUrls).toEqual([CAMPAIGN.pageUrl]);
  });

  test('Remove returns to Organizations without the membership', async () => {
    await openDetail(await createMemberWithPrivileges());

    await pressButton('Remove');
    await pressButton('Remove organization');

    expect(await screen.findByText('No organizations yet')).toBeOnTheScreen();
  });

  test('once removed on another phone, it can be added again and returns to the detail', async () => {
    const fixture = await createMemberWithPrivileges({ title: 'Free coffee' });
    const { network } = await openDetail(fixture);
    network.setConnected(false);
    await fixture.member.client.delete(`/memberships/${fixture.membership.id}`);
    network.setConnected(true);

    await pressButton('Add to my organizations');
    await pressButton(`Add ${fixture.organization.name}`);

    expect(await screen.findByText('Your benefits')).toBeOnTheScreen();
  });
});

describe('Branches', () => {
  test('"See all" lists a branch beyond the preview, with Directions', async () => {
    const fixture = await createMemberWithPrivileges();
    await createBranches(fixture.organization, 4);
    const { map } = await openDetail(fixture);
    await screen.findByText('Branch 02');
    expect(screen.queryByText('Branch 03')).not.toBeOnTheScreen();

    await pressButton('See all 4 branches');
    await pressButton('Directions to Branch 03');

    expect(map.directionsBranches).toMatchObject([{ name: 'Branch 03' }]);
  });

  test('scrolling to the end loads the next page', async () => {
    const fixture = await createMemberWithPrivileges();
    await createBranches(fixture.organization, 31);
    await openDetail(fixture);
    await pressButton('See all 31 branches');
    await screen.findByText('Branch 03');

    await waitFor(() => {
      const nativeEvent = {
        contentOffset: { x: 0, y: 1900 },
        contentSize: { width: 400, height: 3100 },
        layoutMeasurement: { width: 400, height: 1200 },
      };
      fireEvent.scroll(screen.getByText('31 branches'), { nativeEvent });
      expect(screen.getByText('Branch 30')).toBeOnTheScreen();
    });
  });

  test('branches that were seen are listed after an offline start', async () => {
    const fixture = await createMemberWithPrivileges();
    await createBranches(fixture.organization, 4);
    const services = await openDetail(fixture);
    await screen.findByText('Branch 00');
    services.network.setConnected(false);

    await restartApp(services);
    await pressTab(/^Organizations/);
    await pressOrganizationRow(fixture.organization);
    await pressButton('See all 4 branches');

    expect(await screen.findByText('Branch 03')).toBeOnTheScreen();
  });
});
