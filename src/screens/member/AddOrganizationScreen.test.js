import { screen, waitFor } from '@testing-library/react-native';

import {
  findOrganizationRow,
  listMemberships,
  pressOrganizationRow,
  pressRadio,
  SEARCH_LABEL,
  searchOrganizations,
  updateOrganization,
} from '../../../tests/support/organizations';
import { pickValue, pressButton, renderApp, typeText } from '../../../tests/support/renderApp';
import { createUniqueName, server } from '../../../tests/support/server';

const NICKNAME_LABEL = 'Nickname (optional)';
const DATE_LABEL = 'Member since (optional)';

function createOrganization(fields) {
  return server.createOrganization({ name: createUniqueName('Harborline'), ...fields });
}

async function openSearch(text) {
  const member = await server.createMember();
  const services = await renderApp({ member });
  await searchOrganizations(text);
  return { member, services };
}

async function openMembershipSheet(organization) {
  const context = await openSearch(organization.name);
  await pressOrganizationRow(organization);
  await screen.findByLabelText(NICKNAME_LABEL);
  return context;
}

describe('search', () => {
  test.each([
    ['decathlon', 'Décathlon'],
    ['munchen', 'München'],
  ])('"%s" finds %s', async (text, name) => {
    const suffix = createUniqueName('');
    const organization = await createOrganization({ name: name + suffix });
    const otherOrganization = await createOrganization({ name: `Tern${suffix}` });
    await openSearch(suffix);
    await findOrganizationRow(otherOrganization);

    await typeText(SEARCH_LABEL, text + suffix);

    await waitFor(() => expect(screen.queryByText(otherOrganization.name)).not.toBeOnTheScreen());
    expect(await findOrganizationRow(organization)).toBeOnTheScreen();
  });

  test('a type filter leaves only the organizations of that type', async () => {
    const prefix = createUniqueName('Bastion');
    const bank = await createOrganization({ name: `${prefix} Bank`, type: 'bank' });
    const insurer = await createOrganization({ name: `${prefix} Mutual`, type: 'insurer' });
    await openSearch(prefix);
    await findOrganizationRow(bank);

    await pressRadio('Insurer');

    await waitFor(() => expect(screen.queryByText(bank.name)).not.toBeOnTheScreen());
    expect(await findOrganizationRow(insurer)).toBeOnTheScreen();
  });

  test('the previous results stay while the next search is pending', async () => {
    const organization = await createOrganization();
    const { services } = await openSearch(organization.name);
    await findOrganizationRow(organization);
    const searchTexts = [];
    services.network.setInterceptor(({ params }) => {
      searchTexts.push(params?.q);
      return new Promise(() => {});
    });

    await typeText(SEARCH_LABEL, 'tern');
    await waitFor(() => expect(searchTexts).toContain('tern'));

    expect(screen.getByText(organization.name)).toBeOnTheScreen();
  });

  test('a search without a connection says so, and loads after reconnecting', async () => {
    const organization = await createOrganization();
    const { services } = await openSearch('');
    services.network.setConnected(false);

    await typeText(SEARCH_LABEL, organization.name);
    await screen.findByText('Needs connection');
    services.network.setConnected(true);

    expect(await findOrganizationRow(organization)).toBeOnTheScreen();
  });
});

describe('suggestion', () => {
  async function openSuggestionSheet(name) {
    const context = await openSearch(name);
    await pressButton('Suggest an organization');
    return context;
  }

  test('without a match, the search text can be suggested to the editors', async () => {
    const name = createUniqueName('Ridgeline');
    const { member } = await openSuggestionSheet(name);

    await typeText('Details (optional)', 'A union for teachers');
    await pressButton('Send suggestion');

    await screen.findByText(/^Thanks!/);
    expect(await server.listRows('feedback', { userId: member.profile.id })).toMatchObject([
      { organizationName: name, comment: 'A union for teachers' },
    ]);
  });

  test('a rate-limited suggestion shows the error and keeps the input', async () => {
    const name = createUniqueName('Ridgeline');
    const { services } = await openSuggestionSheet(name);
    services.network.failRequests('/organization-suggestions', 429, { code: 'too_many_requests' });

    await pressButton('Send suggestion');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Organization name')).toHaveDisplayValue(name);
  });
});

describe('membership sheet', () => {
  test('the start date is asked only for a tier that needs it, and is saved', async () => {
    const organization = await createOrganization({ tiers: ['Silver', 'Gold'] });
    await server.createPrivilege(organization, {
      eligibleTiers: ['Gold'],
      renewPeriod: 'yearly',
      renewAnchor: 'membership_start_date',
    });
    const { member } = await openMembershipSheet(organization);

    await pressRadio('Silver, 0 benefits');
    await screen.findByRole('radio', { name: /^Silver/, checked: true });
    expect(screen.queryByText(DATE_LABEL)).not.toBeOnTheScreen();
    await pressRadio('Gold, 1 benefit');
    await pickValue('Member since \\(optional\\)', '2024-02-29');
    await typeText(NICKNAME_LABEL, ' Travel card ');
    await pressButton(`Add ${organization.name}`);

    await screen.findByText('Gold · Travel card');
    expect(await listMemberships(member)).toMatchObject([
      { tier: 'Gold', nickname: 'Travel card', membershipStartDate: '2024-02-29' },
    ]);
  });

  test('a missing tier is refused beside its field', async () => {
    const organization = await createOrganization({ tiers: ['Silver', 'Gold'] });
    const { member } = await openMembershipSheet(organization);

    await pressButton(`Add ${organization.name}`);

    expect(await screen.findByText('Choose your tier.')).toBeOnTheScreen();
    expect(await listMemberships(member)).toEqual([]);
  });

  test('a 41-character nickname is refused beside its field', async () => {
    const organization = await createOrganization();
    const { member } = await openMembershipSheet(organization);

    await typeText(NICKNAME_LABEL, 'n'.repeat(41));
    await pressButton(`Add ${organization.name}`);

    expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(await listMemberships(member)).toEqual([]);
  });

  test('a save without a connection says so and keeps the input', async () => {
    const organization = await createOrganization();
    const { services } = await openMembershipSheet(organization);
    await typeText(NICKNAME_LABEL, 'Work');
    services.network.setConnected(false);

    await pressButton(`Add ${organization.name}`);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText(NICKNAME_LABEL)).toHaveDisplayValue('Work');
  });

  test('a tier that was renamed before the save is refused, and the new one is offered', async () => {
    const organization = await createOrganization({ tiers: ['Silver'] });
    await openMembershipSheet(organization);
    await pressRadio(/^Silver/);
    await updateOrganization(organization, { tiers: ['Classic'] });

    await pressButton(`Add ${organization.name}`);

    expect(await screen.findByText(/^The tiers have just changed/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: /^Classic/ })).toBeOnTheScreen();
  });

  test('a 409 for a membership from another phone shows "Added"', async () => {
    const organization = await createOrganization();
    const { member } = await openMembershipSheet(organization);
    await server.addMembership(member, organization);

    await pressButton(`Add ${organization.name}`);

    await screen.findByText(`${organization.name} was already added`);
    expect(await screen.findByRole('button', { name: /, Added$/ })).toBeDisabled();
  });

  test('closing with a typed nickname asks first', async () => {
    await openMembershipSheet(await createOrganization());
    await typeText(NICKNAME_LABEL, 'Work');
    await screen.findByText('4/40');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
