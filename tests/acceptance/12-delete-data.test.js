import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges, server } from '../support/server';

test('Delete data: confirming signs out and removes both memberships and the stored account', async () => {
  const { member, privilege } = await createMemberWithPrivileges({});
  await server.addMembership(member, await server.createOrganization());
  const userId = member.profile.id;
  const { storage } = await renderApp({ member });
  const serializeStorage = () => JSON.stringify([...storage.valueByKey]);
  await waitFor(() => expect(serializeStorage()).toContain(privilege.id));
  expect(await server.listRows('memberships', { userId })).toHaveLength(2);

  await pressButton('Settings');
  await pressButton('Delete my data');
  expect(await screen.findByText(/your 2 organizations/)).toBeOnTheScreen();
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await server.listRows('memberships', { userId })).toEqual([]);
  await waitFor(() => expect(serializeStorage()).not.toContain(userId));
  expect(serializeStorage()).not.toContain(privilege.id);
  expect(serializeStorage()).not.toContain(member.token);
});
