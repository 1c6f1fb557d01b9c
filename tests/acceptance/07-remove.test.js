import { screen } from '@testing-library/react-native';

import { chooseMenuAction } from '../support/organizations';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges, getDateFromToday, server } from '../support/server';

async function listReminderStatuses(member) {
  const reminders = await server.listRows('reminders', { userId: member.profile.id });
  return reminders.map(({ status }) => status);
}

test("Remove: the organization's privileges disappear and its reminders are cancelled", async () => {
  const { member, organization } = await createMemberWithPrivileges({
    title: 'Free dental check-up',
    validTo: getDateFromToday(6),
  });
  expect(await listReminderStatuses(member)).toEqual(['scheduled']);
  await renderApp({ member });
  await screen.findByText('Free dental check-up');

  await chooseMenuAction(organization, 'Remove');
  await pressButton('Remove organization');
  await screen.findByText('No organizations yet');
  await pressTab(/^Benefits/);

  expect(await screen.findByText('Add an organization to see your benefits')).toBeOnTheScreen();
  expect(screen.queryByText('Free dental check-up')).not.toBeOnTheScreen();
  expect(await listReminderStatuses(member)).toEqual(['cancelled']);
});
