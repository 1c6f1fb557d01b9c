import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges, server } from '../support/server';

test('Offline: a use in airplane mode is shown at once, and reaches the server after reconnecting', async () => {
  const { member, privilege } = await createMemberWithPrivileges({
    title: 'A free drink',
    renewPeriod: 'monthly',
    usesPerPeriod: 1,
  });
  const listStoredEvents = () => server.listRows('usage_events', { userId: member.profile.id });
  const { network } = await renderApp({ member });
  await pressButton(/^A free drink/);
  network.setConnected(false);

  await pressButton('Mark as used');

  expect(await screen.findByText(/^Renews in/)).toBeOnTheScreen();
  expect(
    await screen.findByText(/^Offline — updated \d\d:\d\d.*1 change waiting$/),
  ).toBeOnTheScreen();
  expect(await listStoredEvents()).toEqual([]);

  network.setConnected(true);

  await waitFor(async () =>
    expect(await listStoredEvents()).toMatchObject([
      { privilegeId: privilege.id, isReverted: false },
    ]),
  );
  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});
