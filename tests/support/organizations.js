/** Steps through the Organizations and Add Organization screens. */
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressTab, typeText } from './renderApp';
import { server } from './server';

export const SEARCH_LABEL = 'Search banks, insurers, shops';

export async function searchOrganizations(text) {
  await pressTab(/^Organizations/);
  await pressButton('Add an organization');
  await typeText(SEARCH_LABEL, text);
}

export function findOrganizationRow({ name }) {
  return screen.findByRole('button', { name: new RegExp(`^${name},`) });
}

export async function pressOrganizationRow(organization) {
  fireEvent.press(await findOrganizationRow(organization));
}

export async function pressRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function chooseMenuAction({ name }, actionName) {
  await pressTab(/^Organizations/);
  await pressButton(`Options for ${name}`);
  await pressButton(actionName);
}

export function listMemberships(member) {
  return server.listRows('memberships', { userId: member.profile.id });
}

export async function updateOrganization({ id }, fields) {
  const { client } = await server.createMember({ role: 'editor' });
  const [{ version }] = await server.listRows('organizations', { id });
  await client.patch(`/editor/organizations/${id}`, { version, ...fields });
}
