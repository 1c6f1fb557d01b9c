import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeServices } from '../../../dev/fakes';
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

    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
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
