import { screen, waitFor } from '@testing-library/react-native';

import { expectText, openCatalog, pressOption } from '../../../tests/support/editorArea';
import { pressButton } from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  createUniqueName,
  getDateFromToday,
  server,
} from '../../../tests/support/server';

async function openReview(filterLabel) {
  const catalog = await openCatalog();
  await pressButton(/ to review/);
  await pressOption(new RegExp(`^${filterLabel} · [1-9]`));
  return catalog;
}

async function createReport() {
  const title = createUniqueName('Lounge');
  const { member, privilege } = await createMemberWithPrivileges({ title });
  const comment = createUniqueName('Closed since');
  const body = { kind: 'ended', comment };
  const { id } = await member.client.post(`/privileges/${privilege.id}/reports`, body);
  return { id, title, comment, privilege };
}

async function createSuggestion() {
  const member = await server.createMember();
  const name = createUniqueName('Quill Bank');
  const { id } = await member.client.post('/organization-suggestions', { name });
  return { id, name };
}

async function createUnverifiedPrivilege() {
  // The oldest date sorts before the privileges of other tests, which share the list.
  const fields = { title: createUniqueName('Lounge'), verificationDate: '2001-01-01' };
  return (await createMemberWithPrivileges(fields)).privilege;
}

async function fetchRow(tableName, id) {
  return (await server.listRows(tableName, { id }))[0];
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

test("Resolve removes a report, which shows the member's comment", async () => {
  const { id, title, comment } = await createReport();
  await openReview('Reports');
  await expectText(`“${comment}”`);

  await pressButton(`Resolve: ${title}`);

  await waitForRemoval(title);
  expect(await fetchRow('feedback', id)).toMatchObject({ resolvedAt: expect.any(String) });
});

test('Edit on a report opens the form of its privilege', async () => {
  const { title } = await createReport();
  await openReview('Reports');

  await pressButton(`Edit: ${title}`);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(title);
});

test("the link button on a report opens the privilege's offer page", async () => {
  const { title, privilege } = await createReport();
  const { services } = await openReview('Reports');

  await pressButton(`Open offer page: ${title}`);

  expect(services.browser.openedUrls).toEqual([privilege.redeemUrl]);
});

test('Add on a suggestion opens a new organization with its name', async () => {
  const { name } = await createSuggestion();
  await openReview('Suggestions');

  await pressButton(`Add: ${name}`);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(name);
});

test('Resolve removes a suggestion', async () => {
  const { id, name } = await createSuggestion();
  await openReview('Suggestions');

  await pressButton(`Resolve: ${name}`);

  await waitForRemoval(name);
  expect(await fetchRow('feedback', id)).toMatchObject({ resolvedAt: expect.any(String) });
});

test("Still right saves today as the privilege's verification date", async () => {
  const { id, title } = await createUnverifiedPrivilege();
  await openReview('Unchecked');

  await pressButton(`Still right: ${title}`);

  await waitForRemoval(title);
  expect(await fetchRow('privileges', id)).toMatchObject({ verificationDate: getDateFromToday(0) });
});

test('Still right on a privilege that another editor changed shows the new row instead', async () => {
  const { id, title, verificationDate } = await createUnverifiedPrivilege();
  const { editor } = await openReview('Unchecked');
  await expectText(title);
  await editor.client.patch(`/editor/privileges/${id}`, { version: 1, title: `${title} Plus` });

  await pressButton(`Still right: ${title}`);

  await expectText(/Another editor just changed this privilege/);
  await expectText(`${title} Plus`);
  expect(await fetchRow('privileges', id)).toMatchObject({ verificationDate });
});

test('a report that cannot be resolved offline stays in the list', async () => {
  const { title } = await createReport();
  const { services } = await openReview('Reports');
  await expectText(title);
  services.network.setConnected(false);

  await pressButton(`Resolve: ${title}`);

  await expectText('Not saved. Needs connection');
  expect(screen.getByText(title)).toBeOnTheScreen();
});
