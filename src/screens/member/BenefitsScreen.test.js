import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { pullToRefresh } from '../../../tests/support/pullToRefresh';
import { pressButton, pressTab, renderApp } from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  getDateFromToday,
  server,
} from '../../../tests/support/server';

const TODAY = getDateFromToday(0);

async function createMemberWithUse(fields, useFields) {
  const { member, privilege } = await createMemberWithPrivileges(fields);
  await server.recordUse(member, privilege, { usageDate: TODAY, ...useFields });
  return member;
}

describe('Benefits', () => {
  test('the hero shows what was saved this year', async () => {
    const member = await createMemberWithUse(
      { valueAmount: 5000, isCredit: true },
      { amount: 2000 },
    );

    await renderApp({ member });

    expect(
      await screen.findByRole('button', { name: /^Saved this year: \D*20\b/ }),
    ).toBeOnTheScreen();
  });

  test('the hero shows counts when no benefit has a value', async () => {
    const { member } = await createMemberWithPrivileges({}, {});

    await renderApp({ member });

    expect(await screen.findByText('2 benefits')).toBeOnTheScreen();
  });

  test('the hero omits a second currency in which nothing was saved', async () => {
    const { member, privileges } = await createMemberWithPrivileges(
      { valueAmount: 1400, currency: 'USD' },
      { valueAmount: 500, currency: 'JPY' },
    );
    await server.recordUse(member, privileges[0], { usageDate: TODAY });

    await renderApp({ member });

    expect(
      await screen.findByRole('button', { name: /^Saved this year: \D*14\D*History$/ }),
    ).toBeOnTheScreen();
  });

  test('the notice of what ends this week opens Expiring with its "Resets soon" section', async () => {
    const { member } = await createMemberWithPrivileges({
      renewPeriod: 'weekly',
      usesPerPeriod: 1,
    });
    await renderApp({ member });

    await pressButton('1 benefit ends this week');

    expect(await screen.findByRole('heading', { name: 'Resets soon' })).toBeOnTheScreen();
  });

  test('a benefit that lacks the birthday puts a card above Active', async () => {
    const { member } = await createMemberWithPrivileges({
      renewPeriod: 'yearly',
      renewAnchor: 'birth_date',
    });

    await renderApp({ member });

    expect(await screen.findByRole('button', { name: /^Add your birthday/ })).toBeOnTheScreen();
  });

  test('an empty tab leads to All', async () => {
    await renderApp({
      member: await createMemberWithUse({ title: 'Free drink', usesPerPeriod: 1 }),
    });
    await pressTab('Unused');

    await pressButton('See all benefits');

    expect(await screen.findByRole('button', { name: /^Free drink.*Used/ })).toBeOnTheScreen();
  });

  test('pull to refresh brings a privilege that was published meanwhile', async () => {
    const { member, organization } = await createMemberWithPrivileges({ title: 'First' });
    await renderApp({ member });
    await screen.findByText('First');
    await server.createPrivilege(organization, { title: 'Second' });

    pullToRefresh();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  test('a failed refresh is shown above the cached list', async () => {
    const { member } = await createMemberWithPrivileges({ title: 'Free drink' });
    const { network } = await renderApp({ member });
    await screen.findByText('Free drink');
    network.failRequests('/catalog', 422, { code: 'invalid_input' });

    pullToRefresh();

    expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
    expect(screen.getByText('Free drink')).toBeOnTheScreen();
  });

  test("a new membership whose catalog fails to load shows the error, not the tab's empty state", async () => {
    const member = await server.createMember();
    const { device, network } = await renderApp({ member });
    await screen.findByText('Add an organization to see your benefits');
    network.failRequests('/catalog', 422, { code: 'invalid_input' });
    await server.addMembership(member, await server.createOrganization());

    act(() => device.setForeground(true));

    expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to use right now')).not.toBeOnTheScreen();
  });

  test('a failed first load shows Retry, which loads the list', async () => {
    const { member } = await createMemberWithPrivileges({ title: 'Free drink' });
    const services = createFakeServices(server.apiUrl);
    services.network.failRequests('/catalog', 422, { code: 'invalid_input' });
    await renderApp({ member, services });
    await screen.findByText("This didn't load");
    services.network.setInterceptor((config, forwardRequest) => forwardRequest(config));

    await pressButton('Retry');

    expect(await screen.findByText('Free drink')).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('the chart reads out the value saved in each month', async () => {
    await renderApp({ member: await createMemberWithUse({ valueAmount: 1400 }) });

    await pressButton(/History$/);

    expect(await screen.findByRole('img', { name: /: \D*14\D*$/ })).toBeOnTheScreen();
  });

  test('a use that is undone is reverted on the server', async () => {
    const member = await createMemberWithUse({ title: 'Cinema tickets' });
    await renderApp({ member });
    await pressButton(/History$/);

    await pressButton(/^Undo Cinema tickets/);
    await pressButton('Undo use');

    await waitFor(async () => {
      const { items } = await member.client.get('/states');
      expect(items[0].usageEvents).toMatchObject([{ isReverted: true }]);
    });
  });
});
