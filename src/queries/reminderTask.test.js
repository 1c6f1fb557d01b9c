import { runReminderTask } from './reminderTask';
import { runWithAccount } from './sharedAccount';
import { createStateActions } from './stateActions';
import { createFakeServices } from '../../dev/fakes';
import {
  createMemberWithDailyReminders,
  createReminderMember,
} from '../../tests/support/reminders';
import { server } from '../../tests/support/server';
import { loadSessionStore } from '../store/sessionStore';

async function createBackgroundServices({ member: { token, profile }, device }) {
  const services = createFakeServices(server.apiUrl, {
    device: { ...device, isForeground: false },
  });
  (await loadSessionStore(services.storage)).getState().startSession({ token, profile });
  return services;
}

function listFireTimes({ notifications }) {
  return notifications.listScheduled().map(({ fireTime }) => fireTime);
}

test('the task schedules a privilege that was published while the app was closed', async () => {
  const { appOptions, addPrivilege, getTime } = await createReminderMember({});
  const services = await createBackgroundServices(appOptions);
  await runReminderTask(services);
  await addPrivilege({ daysLeft: 10 });

  await runReminderTask(services);

  expect(listFireTimes(services)).toEqual([getTime(5), getTime(9)]);
});

test('the task cancels the reminders of a benefit that was used on another phone', async () => {
  const { member, privileges, appOptions, getDate } = await createReminderMember(
    {},
    { daysLeft: 10, usesPerPeriod: 1 },
  );
  const services = await createBackgroundServices(appOptions);
  await runReminderTask(services);
  expect(listFireTimes(services)).toHaveLength(2);
  await server.recordUse(member, privileges[0], { usageDate: getDate(0) });

  await runReminderTask(services);

  expect(listFireTimes(services)).toEqual([]);
});

test.each(['birth_date', 'membership_start_date'])(
  'offline, the task cancels the reminders of a %s whose removal is queued',
  async (renewAnchor) => {
    const { member, membership, privileges, appOptions, getDate } = await createReminderMember(
      {},
      { renewAnchor, renewPeriod: 'yearly' },
    );
    const anchorDate = getDate(-340);
    await member.client.patch('/me', { birthDate: anchorDate });
    await member.client.patch(`/memberships/${membership.id}`, { membershipStartDate: anchorDate });
    const services = await createBackgroundServices(appOptions);
    await runReminderTask(services);
    expect(listFireTimes(services)).toHaveLength(1);
    services.network.setConnected(false);
    await runWithAccount(services, ({ queue }) =>
      createStateActions(queue).setAnchorDate({ privilege: privileges[0], membership }, null),
    );

    await runReminderTask(services);

    expect(listFireTimes(services)).toEqual([]);
  },
);

test('offline 30 days later, the task schedules the rest of the cached 90 days', async () => {
  const { appOptions, getTime } = await createMemberWithDailyReminders();
  const services = await createBackgroundServices(appOptions);
  await runReminderTask(services);
  services.network.setConnected(false);
  jest.useFakeTimers({ now: getTime(30, '06:00'), advanceTimers: true });

  await runReminderTask(services);

  expect(listFireTimes(services).filter((fireTime) => fireTime > Date.now())).toEqual(
    Array.from({ length: 60 }, (_, index) => getTime(30 + index)),
  );
});

test('with quiet hours until the next morning, the days left count from that morning', async () => {
  const { appOptions, getTime } = await createReminderMember(
    { reminderLeadDays: [5], quietStart: '09:00', quietEnd: '07:00' },
    { daysLeft: 10 },
  );
  const services = await createBackgroundServices(appOptions);

  await runReminderTask(services);

  expect(services.notifications.listScheduled()).toMatchObject([
    { fireTime: getTime(6, '07:00'), title: 'Ends in 4 days' },
  ]);
});

test('the task clears the notifications of a session that has ended on the server', async () => {
  const { member, appOptions } = await createReminderMember({}, { daysLeft: 10 });
  const services = await createBackgroundServices(appOptions);
  await runReminderTask(services);
  expect(listFireTimes(services)).toHaveLength(2);
  await member.client.post('/auth/logout');

  await runReminderTask(services);

  expect(listFireTimes(services)).toEqual([]);
});

test('while signed out, the task sends no request', async () => {
  const services = createFakeServices(server.apiUrl);
  const interceptor = jest.fn();
  services.network.setInterceptor(interceptor);

  await runReminderTask(services);

  expect(interceptor).not.toHaveBeenCalled();
});
