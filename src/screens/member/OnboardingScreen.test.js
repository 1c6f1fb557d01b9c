import { screen, waitFor } from '@testing-library/react-native';

import { findSettingsButton } from '../../../tests/support/accounts';
import { pressButton, renderApp, restartApp } from '../../../tests/support/renderApp';
import { server } from '../../../tests/support/server';

async function startOnboarding({ answer = 'granted', network } = {}) {
  const member = await server.createMember({ isOnboarded: false });
  const permission = { status: 'undetermined', answer };
  const services = await renderApp({
    member,
    network,
    notifications: { permission },
    location: { permission },
  });
  return { member, services };
}

const findAddOrganizationTitle = () => screen.findByRole('heading', { name: 'Add Organization' });

function waitUntilOnboarded(member) {
  return waitFor(async () => expect((await member.client.get('/me')).isOnboarded).toBe(true));
}

test.each(['granted', 'blocked'])(
  'both permissions are requested and Add Organization follows when the answer is %s',
  async (answer) => {
    const { member, services } = await startOnboarding({ answer });

    await pressButton('Get started');
    await pressButton('Turn on reminders');
    await screen.findByRole('button', { name: 'Turn on location', disabled: false });
    await pressButton('Turn on location');

    expect(await findAddOrganizationTitle()).toBeOnTheScreen();
    expect(services.notifications.permission.status).toBe(answer);
    expect(services.location.permission.status).toBe(answer);
    await waitUntilOnboarded(member);
  },
);

test('"Not now" on both steps requests no permission', async () => {
  const { services } = await startOnboarding();

  await pressButton('Get started');
  await pressButton('Not now');
  await screen.findByText('Find benefits nearby');
  await pressButton('Not now');

  await findAddOrganizationTitle();
  expect(services.notifications.permission.requestCount).toBe(0);
  expect(services.location.permission.requestCount).toBe(0);
});

test('Back from Add Organization leads to the tabs after Skip', async () => {
  await startOnboarding();
  await pressButton('Skip');
  await findAddOrganizationTitle();

  await pressButton('Back');

  expect(await findSettingsButton()).toBeOnTheScreen();
});

test('a restart resumes at the same step', async () => {
  const { services } = await startOnboarding();
  await pressButton('Get started');
  await screen.findByText('Hear about it before it ends');

  await restartApp(services);

  expect(await screen.findByText('Hear about it before it ends')).toBeOnTheScreen();
});

test('an offline finish survives a restart and reaches the server on reconnect', async () => {
  const { member, services } = await startOnboarding({ network: { isConnected: false } });
  await pressButton('Skip');
  await findAddOrganizationTitle();

  await restartApp(services);

  expect(await findSettingsButton()).toBeOnTheScreen();
  services.network.setConnected(true);
  await waitUntilOnboarded(member);
});
