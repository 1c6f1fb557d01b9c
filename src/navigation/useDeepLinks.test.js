import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { renderDetail } from '../../tests/support/privilegeDetail';
import { pressButton, renderApp, restartApp, typeText } from '../../tests/support/renderApp';
import { createMemberWithPrivileges, server } from '../../tests/support/server';
import { buildPrivilegeLink } from '../domain/deepLinks';

const title = 'Cinema tickets';
const findDetailHeading = () => screen.findByRole('heading', { name: title });
const findBenefitRow = () => screen.findByRole('button', { name: /^Cinema tickets/ });
const buildLinkOptions = (privilegeId) => ({ initialUrl: buildPrivilegeLink(privilegeId) });

test('the link that Share sends opens the privilege in a running app', async () => {
  const { sharing, links } = await renderDetail(await createMemberWithPrivileges({ title }));
  await pressButton('Share');
  await pressButton('Back');
  await findBenefitRow();

  act(() => links.openLink(sharing.sharedTexts[0].match(/perkbell:\S+/)[0]));

  expect(await findDetailHeading()).toBeOnTheScreen();
});

test('Back from a link that started the app leads to the tabs', async () => {
  await renderDetail(await createMemberWithPrivileges({ title }));

  await pressButton('Back');

  expect(await findBenefitRow()).toBeOnTheScreen();
});

test('a link that was opened does not open again when the navigator remounts', async () => {
  const services = await renderDetail(await createMemberWithPrivileges({ title }));

  await restartApp(services);

  expect(await findBenefitRow()).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: title })).not.toBeOnTheScreen();
});

test('a link that arrives while signed out opens after sign-in', async () => {
  const { member, privilege } = await createMemberWithPrivileges({ title });
  await renderApp({ links: buildLinkOptions(privilege.id) });

  await typeText('Email', member.profile.email);
  await typeText('Password', member.password);
  await pressButton('Sign in');

  expect(await findDetailHeading()).toBeOnTheScreen();
});

test('a link waits until a new member has left onboarding', async () => {
  const { privilege } = await createMemberWithPrivileges({ title });
  const member = await server.createMember({ isOnboarded: false });
  await renderApp({ member, links: buildLinkOptions(privilege.id) });

  await pressButton('Skip');

  expect(await findDetailHeading()).toBeOnTheScreen();
});

test.each([
  ['a malformed', 'not-an-id'],
  ['an unknown', randomUUID()],
])('a link with %s ID shows the not-found state', async (_name, privilegeId) => {
  await renderApp({ member: await server.createMember(), links: buildLinkOptions(privilegeId) });

  expect(await screen.findByText("We couldn't find this benefit")).toBeOnTheScreen();
});
