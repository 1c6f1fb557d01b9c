import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createMemberWithDailyReminders,
  createReminderMember,
} from '../../../tests/support/reminders';
import { pressButton, renderApp } from '../../../tests/support/renderApp';
import { server } from '../../../tests/support/server';
import { formatFireTime } from '../../text/reminders';

const MUSEUM_PASS = { title: 'Museum pass', daysLeft: 10, usesPerPeriod: 1 };
const DENTAL_CHECK = { title: 'Dental check', daysLeft: 10 };
const UNDETERMINED_OPTIONS = { notifications: { permission: { status: 'undetermined' } } };

async function renderWithReminders(fieldsList, options) {
  const arrangement = await createReminderMember({ reminderLeadDays: [5] }, ...fieldsList);
  const services = await renderApp({ ...arrangement.appOptions, ...options });
  return { ...arrangement, ...services };
}

function waitForNotifications(notifications, expectedNotifications) {
  return waitFor(() => expect(notifications.listScheduled()).toMatchObject(expectedNotifications));
}

test('a phone that syncs once and stays closed holds every notification of the next 60 days', async () => {
  const { appOptions, organization, getTime } = await createMemberWithDailyReminders();
  const { notifications } = await renderApp(appOptions);
  await waitFor(() => expect(notifications.listScheduled()).toHaveLength(60));

  screen.unmount();

  expect(notifications.listScheduled()).toMatchObject(
    Array.from({ length: 60 }, (_, dayCount) => ({
      fireTime: getTime(dayCount),
      title: 'Renewed today',
      body: `Treat ${dayCount % 7} · ${organization.name}`,
    })),
  );
});

test('a benefit marked as used offline leaves its group', async () => {
  const { notifications, network, organization } = await renderWithReminders([
    MUSEUM_PASS,
    DENTAL_CHECK,
  ]);
  await waitForNotifications(notifications, [{ title: '2 benefits end soon' }]);
  network.setConnected(false);

  await pressButton(/^Museum pass/);
  await pressButton('Mark as used');

  await waitForNotifications(notifications, [
    { title: 'Ends in 5 days', body: `Dental check · ${organization.name}` },
  ]);
});

test('turning Remind me off offline cancels the notification and the next reminder', async () => {
  const { notifications, network, getDate, getTime } = await renderWithReminders([MUSEUM_PASS]);
  const nextText = `Next: ${formatFireTime({ fireDate: getDate(5), fireTime: getTime(5) })}`;
  await waitForNotifications(notifications, [{ title: 'Ends in 5 days' }]);
  await pressButton(/^Museum pass/);
  await screen.findByText(nextText);
  network.setConnected(false);

  fireEvent(screen.getByLabelText('Remind me'), 'valueChange', false);

  await waitForNotifications(notifications, []);
  expect(screen.queryByText(nextText)).not.toBeOnTheScreen();
});

test('signing out clears the notifications', async () => {
  const { notifications } = await renderWithReminders([MUSEUM_PASS]);
  await waitForNotifications(notifications, [{ title: 'Ends in 5 days' }]);

  await pressButton('Settings');
  await pressButton('Sign out');

  await waitForNotifications(notifications, []);
});

test('a tap on the notification of one benefit opens it', async () => {
  const { notifications } = await renderWithReminders([MUSEUM_PASS]);
  await waitForNotifications(notifications, [{ title: 'Ends in 5 days' }]);

  notifications.tapNotification(notifications.listScheduled()[0]);

  expect(await screen.findByRole('button', { name: 'Mark as used' })).toBeOnTheScreen();
});

test('a tap on a group opens the inbox', async () => {
  const { notifications } = await renderWithReminders([MUSEUM_PASS, DENTAL_CHECK]);
  await waitForNotifications(notifications, [{ title: '2 benefits end soon' }]);

  notifications.tapNotification(notifications.listScheduled()[0]);

  expect(await screen.findByRole('tab', { name: 'Past', selected: true })).toBeOnTheScreen();
});

test('a tap that starts the app opens the benefit above the tabs', async () => {
  const { appOptions, privileges } = await createReminderMember({}, MUSEUM_PASS);
  const launchTapData = { privilegeId: privileges[0].id };

  await renderApp({ ...appOptions, notifications: { launchTapData } });

  await screen.findByRole('button', { name: 'Mark as used' });
  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'Benefits' })).toBeOnTheScreen();
});

test('with notifications denied, the tab counts expiring benefits until they are allowed', async () => {
  const { notifications, device } = await renderWithReminders(
    [{ daysLeft: 6 }, { daysLeft: 2 }, {}],
    {
      notifications: { permission: { status: 'blocked' } },
    },
  );
  expect(await screen.findByRole('tab', { name: 'Benefits, 2 expiring' })).toHaveTextContent(/2/);
  expect(notifications.listScheduled()).toEqual([]);

  notifications.permission.status = 'granted';
  device.setForeground(true);

  await waitForNotifications(notifications, [{ title: 'Ends in 5 days' }]);
  expect(await screen.findByRole('tab', { name: 'Benefits' })).toBeOnTheScreen();
});

test('on a phone that had no onboarding, the permission is requested and reminders are scheduled', async () => {
  const { notifications } = await renderWithReminders([MUSEUM_PASS], UNDETERMINED_OPTIONS);

  await waitForNotifications(notifications, [{ title: 'Ends in 5 days' }]);

  expect(notifications.permission.requestCount).toBe(1);
});

test('after onboarding is skipped on this phone, the permission is not requested', async () => {
  const { appOptions } = await createReminderMember({ isOnboarded: false }, MUSEUM_PASS);
  const { notifications } = await renderApp({ ...appOptions, ...UNDETERMINED_OPTIONS });

  await pressButton('Skip');
  await pressButton('Back');
  await pressButton(/^Museum pass/);

  await screen.findByText(/^Next: .*Notifications are off$/);
  expect(notifications.permission.requestCount).toBe(0);
});

test('a failure to schedule is shown', async () => {
  const { appOptions } = await createReminderMember({}, MUSEUM_PASS);
  const services = createFakeServices(server.apiUrl, appOptions);
  services.notifications.scheduleNotification = () => Promise.reject(new Error('Refused'));

  await renderApp({ member: appOptions.member, services });

  expect(await screen.findByText(/^Some reminders couldn't be set/)).toBeOnTheScreen();
});

test("the server's reminder event reaches the push gateway that was handed in", async () => {
  const { member, appOptions } = await createReminderMember({}, MUSEUM_PASS);
  const pushGateway = { send: jest.fn() };
  const services = { ...createFakeServices(server.apiUrl, appOptions), pushGateway };
  await renderApp({ member, services });
  await screen.findByRole('button', { name: /^Museum pass/ });

  services.network.emitSocketEvent('reminder', { title: 'Title', body: 'Body', fireAt: 'Time' });

  expect(pushGateway.send.mock.calls).toEqual([[member.profile.id, 'Title', 'Body', 'Time']]);
});

test('an installation that starts offline is registered on reconnection', async () => {
  const { member, network } = await renderWithReminders([], { network: { isConnected: false } });
  await screen.findByRole('button', { name: 'Retry' });

  network.setConnected(true);

  await waitFor(async () => {
    const [profile] = await server.listRows('profiles', { id: member.profile.id });
    expect(profile.pushToken).toMatch(/^[0-9a-f-]{36}$/);
  });
});
