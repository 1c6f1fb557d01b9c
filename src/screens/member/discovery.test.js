import { fireEvent, screen } from '@testing-library/react-native';

import { pullToRefresh } from '../../../tests/support/pullToRefresh';
import { pressButton, pressTab, renderApp, typeText } from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  createUniqueName,
  getDateFromToday,
  server,
} from '../../../tests/support/server';

async function includeUnaddedOrganizations() {
  const toggle = await screen.findByLabelText("Include organizations I haven't added");
  fireEvent(toggle, 'valueChange', true);
}

async function renderOffline(member) {
  const services = await renderApp({ member });
  await screen.findByText('Left to use');
  services.network.setConnected(false);
}

describe('Discover', () => {
  test('a category lists only its own benefits, offline too', async () => {
    const { member } = await createMemberWithPrivileges(
      { title: 'Lounge visit', category: 'travel' },
      { title: 'Free drink', category: 'food' },
    );
    await renderOffline(member);
    await pressTab('Discover');

    fireEvent.press(await screen.findByRole('radio', { name: 'Travel' }));

    expect(await screen.findByText('Lounge visit')).toBeOnTheScreen();
    expect(screen.queryByText('Free drink')).not.toBeOnTheScreen();
  });

  test('the toggle adds the benefits of other organizations, marked "Requires membership"', async () => {
    await server.createPrivilege(await server.createOrganization(), { category: 'food' });
    await renderApp({ member: await server.createMember() });
    await pressTab('Discover');

    await includeUnaddedOrganizations();

    expect(await screen.findAllByRole('button', { name: /Requires membership/ })).not.toHaveLength(
      0,
    );
  });

  test('offline, the other organizations need a connection and the own benefits stay', async () => {
    const { member } = await createMemberWithPrivileges({ title: 'Free drink', category: 'food' });
    await renderOffline(member);
    await pressTab('Discover');

    await includeUnaddedOrganizations();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Free drink')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  test("the member's own benefits are found offline, ignoring accents", async () => {
    const { member } = await createMemberWithPrivileges(
      { title: 'Décathlon voucher' },
      { title: 'Free drink' },
    );
    await renderOffline(member);
    await pressButton('Search');

    await typeText('Search benefits', 'decathlon');

    await screen.findByRole('heading', { name: 'Yours' });
    expect(screen.getByText('Décathlon voucher')).toBeOnTheScreen();
    expect(screen.queryByText('Free drink')).not.toBeOnTheScreen();
  });

  test('a benefit of another organization opens with a button that adds it', async () => {
    const organization = await server.createOrganization({ name: createUniqueName('Tern') });
    await server.createPrivilege(organization, { title: 'Companion fare' });
    await renderApp({ member: (await createMemberWithPrivileges({})).member });
    await pressButton('Search');
    await typeText('Search benefits', organization.name);

    await pressButton(/^Companion fare/);

    expect(await screen.findByRole('button', { name: 'Add organization' })).toBeOnTheScreen();
  });

  test('a failed refresh of the other organizations is shown above their cached results', async () => {
    const organization = await server.createOrganization({ name: createUniqueName('Tern') });
    await server.createPrivilege(organization, { title: 'Companion fare' });
    const { network } = await renderApp({ member: (await createMemberWithPrivileges({})).member });
    await pressButton('Search');
    await typeText('Search benefits', organization.name);
    await screen.findByText('Companion fare');
    network.failRequests('/privileges', 422, { code: 'invalid_input' });

    pullToRefresh();

    expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
    expect(screen.getByText('Companion fare')).toBeOnTheScreen();
  });
});

describe('For You', () => {
  test('a privilege published today is under New, offline too', async () => {
    const { member } = await createMemberWithPrivileges({
      title: 'Breakfast set',
      publishedAt: new Date().toISOString(),
    });
    await renderOffline(member);

    await pressTab('For You');

    expect(
      await screen.findByRole('button', { name: /^New: Breakfast set.*Added today$/ }),
    ).toBeOnTheScreen();
  });

  test('"Go to offer" taps from another phone explain a recommendation', async () => {
    const { member, privilege } = await createMemberWithPrivileges({ category: 'travel' });
    await member.client.put(`/states/${privilege.id}`, {
      offerClickEvent: { id: crypto.randomUUID() },
    });
    await renderApp({ member });

    await pressTab('For You');

    expect(await screen.findByText('You often open travel offers')).toBeOnTheScreen();
  });

  test('a benefit that ended unused is shown with its alternatives', async () => {
    const { member } = await createMemberWithPrivileges(
      { title: 'Grocery cashback', validTo: getDateFromToday(-3) },
      {},
    );
    await renderApp({ member });

    await pressTab('For You');

    expect(
      await screen.findByRole('button', { name: /^Grocery cashback, Ended .*never used$/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Still available' })).toBeOnTheScreen();
  });
});
