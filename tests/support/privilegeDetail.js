/** Steps for the tests of Privilege Detail. */
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from './renderApp';
import { buildPrivilegeLink } from '../../src/domain/deepLinks';

/** Starts the app through the link to `privilege`, and returns the services once it shows. */
export async function renderDetail({ member, privilege }, options) {
  const links = { initialUrl: buildPrivilegeLink(privilege.id) };
  const services = await renderApp({ member, links, ...options });
  await screen.findByRole('heading', { name: privilege.title });
  return services;
}

export async function pressMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Waits until the server's state of the member's only privilege matches `expectedState`. */
export function waitForServerState(member, expectedState) {
  return waitFor(async () =>
    expect((await member.client.get('/states')).items).toMatchObject([expectedState]),
  );
}
