import { waitFor } from '@testing-library/react-native';

import { createReminderMember } from '../support/reminders';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

test('Reminder: with lead day 5 and 5 days left, one expiry reminder is set for 10:00 today', async () => {
  const { member, organization, privileges, appOptions, getTime } = await createReminderMember(
    { hour: 6, reminderLeadDays: [5] },
    { title: 'Free dental check-up', daysLeft: 5 },
  );

  const { exitCode } = await server.runCommand('schedule-reminders');
  const { notifications } = await renderApp(appOptions);

  expect(exitCode).toBe(0);
  const rows = await server.listRows('reminders', { userId: member.profile.id });
  expect(rows).toMatchObject([
    { privilegeId: privileges[0].id, kind: 'expiry', daysLeft: 5, status: 'scheduled' },
  ]);
  expect(Date.parse(rows[0].fireAt)).toBe(getTime(0, '10:00'));
  await waitFor(() =>
    expect(notifications.listScheduled()).toMatchObject([
      {
        fireTime: getTime(0, '10:00'),
        title: 'Ends in 5 days',
        body: `Free dental check-up · ${organization.name}`,
      },
    ]),
  );
});
