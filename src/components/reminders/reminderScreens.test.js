import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createReminderMember } from '../../../tests/support/reminders';
import {
  pickValue,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
} from '../../../tests/support/renderApp';

const MUSEUM_PASS = { title: 'Museum pass', daysLeft: 5 };

async function renderWithMuseumPass(profileFields = {}, options = {}) {
  const arrangement = await createReminderMember(profileFields, MUSEUM_PASS);
  const services = await renderApp({ ...arrangement.appOptions, ...options });
  await screen.findByRole('button', { name: /^Museum pass/ });
  return { ...arrangement, services };
}

async function openSettings(profileFields, options) {
  const result = await renderWithMuseumPass(profileFields, options);
  await pressButton('Settings');
  return result;
}

function waitForFireTimes({ notifications }, expectedTimes) {
  return waitFor(() =>
    expect(notifications.listScheduled().map(({ fireTime }) => fireTime)).toEqual(expectedTimes),
  );
}

describe('the inbox', () => {
  test('a reminder whose time had passed is in the inbox only, and opens its benefit', async () => {
    const { services, getTime } = await renderWithMuseumPass({ hour: 15 });
    await waitForFireTimes(services, [getTime(4)]);

    await pressButton('Reminders, 1 unread');
    await pressButton(/^Museum pass, .*, Unread$/);

    expect(await screen.findByRole('button', { name: 'Mark as used' })).toBeOnTheScreen();
  });

  test('after a visit and an offline restart, its reminders are read and still listed', async () => {
    const { services, getTime } = await renderWithMuseumPass({ hour: 15 });
    await waitForFireTimes(services, [getTime(4)]);
    await pressButton('Reminders, 1 unread');
    await screen.findByText('Unread');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Reminders' });
    services.network.setConnected(false);

    await restartApp(services);
    await pressButton('Reminders');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.queryByText('Unread')).not.toBeOnTheScreen();
    await pressTab('Upcoming');
    expect(await screen.findAllByRole('button', { name: /^Museum pass, .*, Ends/ })).toHaveLength(
      1,
    );
  });

  test('with no past reminder, it leads to the upcoming ones', async () => {
    await renderWithMuseumPass();
    await pressButton('Reminders');

    await pressButton("See what's coming");

    expect(await screen.findAllByRole('button', { name: /^Museum pass, .*, Ends/ })).toHaveLength(
      2,
    );
  });
});

describe('the settings', () => {
  test('another lead day adds its notification', async () => {
    const { services, getTime } = await openSettings();

    fireEvent.press(await screen.findByRole('checkbox', { name: '3 days before' }));

    await waitForFireTimes(services, [getTime(0), getTime(2), getTime(4)]);
  });

  test('the last lead day cannot be turned off', async () => {
    await openSettings({ reminderLeadDays: [1] });

    fireEvent.press(await screen.findByRole('checkbox', { name: '1 day before' }));

    expect(await screen.findByText(/^Keep at least one day/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeChecked();
  });

  test('quiet hours that cover 10:00 move the notifications to their end', async () => {
    const { services, getTime } = await openSettings();

    await pressButton('Quiet hours, 22:00 – 08:00');
    await pickValue('Until', '11:30');
    await pressButton('Save');

    await waitForFireTimes(services, [getTime(0, '11:30'), getTime(4, '11:30')]);
  });

  test('turning quiet hours off moves the notifications back to 10:00', async () => {
    const { services, getTime } = await openSettings({ quietEnd: '12:00' });

    await pressButton(/^Quiet hours/);
    fireEvent(await screen.findByLabelText('Use quiet hours'), 'valueChange', false);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Quiet hours, Off' })).toBeOnTheScreen();
    await waitForFireTimes(services, [getTime(0), getTime(4)]);
  });

  test('quiet hours that end when they start cannot be saved', async () => {
    await openSettings();

    await pressButton(/^Quiet hours/);
    await pickValue('Until', '22:00');

    expect(await screen.findByText(/different from the start/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('quiet hours that cannot be saved stay in the sheet', async () => {
    const { services } = await openSettings();
    services.network.setConnected(false);

    await pressButton(/^Quiet hours/);
    await pickValue('From', '21:00');
    await pressButton('Save');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'From: 21:00' })).toBeOnTheScreen();
  });

  test('allowing notifications schedules the reminders', async () => {
    const notifications = { permission: { status: 'denied' } };
    const { services, getTime } = await openSettings({}, { notifications });

    await pressButton(/^Turn on notifications/);

    await waitForFireTimes(services, [getTime(0), getTime(4)]);
  });

  test('with notifications blocked, the row opens the system settings', async () => {
    const notifications = { permission: { status: 'blocked' } };
    const { services } = await openSettings({}, { notifications });

    await pressButton(/^Turn on notifications/);

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  test('the calendar row shares an iCalendar file with the deadline', async () => {
    const { services } = await openSettings();

    await pressButton('Add deadlines to my calendar');

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toEqual([
        {
          name: 'perkbell-deadlines.ics',
          mimeType: 'text/calendar',
          content: expect.stringMatching(/^BEGIN:VCALENDAR.*Museum pass/s),
        },
      ]),
    );
  });

  test('offline, the calendar row says that it needs a connection', async () => {
    const { services } = await openSettings();
    services.network.setConnected(false);

    await pressButton('Add deadlines to my calendar');

    expect(await screen.findByText(/weren't added. Needs connection/)).toBeOnTheScreen();
  });
});
