import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from './renderApp';
import { createUniqueName, server } from './server';

export async function pressOption(name, role = 'radio') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Signs a new editor in and opens the catalog. `options` are those of `renderApp`. */
export async function openCatalog(options) {
  const editor = await server.createMember({ role: 'editor' });
  const services = await renderApp({ member: editor, ...options });
  await pressButton('Settings');
  await pressButton('Catalog editor');
  return { editor, services };
}

/** Searches the list `listLabel` for the row with the unique `name`, and opens its form. */
export async function openRow(listLabel, name) {
  await pressOption(listLabel);
  await typeText(`Search ${listLabel.toLowerCase()}`, name);
  await pressButton(new RegExp(`^${name},`));
  await expectText('Change history');
}

/** The server handles the next POST to `url`, but its response never arrives. */
export function dropNextResponse({ network }, url) {
  let isDropped = false;
  network.setInterceptor(async (config, forwardRequest) => {
    const response = await forwardRequest(config);
    if (isDropped || config.method !== 'post' || config.url !== url) return response;
    isDropped = true;
    throw new Error('Connection reset');
  });
}

export async function chooseOrganization(name) {
  await pressButton(/^Organization:/);
  await typeText('Find organizations', name);
  await pressOption(name);
}

/** Creates a privilege with `fields`, and opens its form. `fetchRow` reads it from the server. */
export async function openPrivilegeForm(fields, options) {
  const organization = await server.createOrganization({ name: createUniqueName('Larkfield') });
  const title = createUniqueName('Lounge');
  const privilege = await server.createPrivilege(organization, { title, ...fields });
  const { editor, services } = await openCatalog(options);
  await openRow('Privileges', title);
  const fetchRow = () => editor.client.get(`/editor/privileges/${privilege.id}`);
  return { editor, services, organization, privilege, fetchRow };
}
