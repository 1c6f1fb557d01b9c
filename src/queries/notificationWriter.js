/** Keeps the phone's pending notifications equal to the member's reminders. */
import { buildNotificationId, planNotifications } from '../domain/reminders';
import { loadNotifiedTimes, saveFireTimes } from '../store/notificationLog';
import { loadSessionStore } from '../store/sessionStore';
import { formatNotification } from '../text/reminders';

/** By adapter, so that a session's last write ends before the next session's first begins. */
const lastWriteByAdapter = new WeakMap();

/**
 * What this process has scheduled, as JSON by identifier. It starts empty on purpose: a force stop
 * on Android removes the alarms, and still lists their notifications as pending.
 */
const writtenJsonByAccount = new WeakMap();

function buildNotification({ date, reminders }) {
  const [{ fireTime, privilegeId }] = reminders;
  const data = reminders.length === 1 ? { privilegeId } : {};
  return { id: buildNotificationId(date), fireTime, data, ...formatNotification(reminders) };
}

async function computeChanges(notifications, account, reminders) {
  const isGranted = (await notifications.getPermission()) === 'granted';
  const scheduledIds = await notifications.listScheduledIds();
  const now = Date.now();
  const notifiedTimes = await loadNotifiedTimes(account.accountStorage, now);
  const groups = isGranted ? planNotifications(reminders, now, Object.keys(notifiedTimes)) : [];
  const fireTimeByDate = { ...notifiedTimes };
  for (const group of groups) fireTimeByDate[group.date] = group.reminders[0].fireTime;

  // A notified date is kept, because Android can hold a notification past its time to save power.
  const expectedIds = Object.keys(fireTimeByDate).map(buildNotificationId);
  const writtenJsonById = writtenJsonByAccount.get(account);
  return {
    fireTimeByDate,
    obsoleteIds: scheduledIds.filter((id) => !expectedIds.includes(id)),
    changedNotifications: groups
      .map(buildNotification)
      .filter(
        (notification) =>
          !scheduledIds.includes(notification.id) ||
          writtenJsonById.get(notification.id) !== JSON.stringify(notification),
      ),
  };
}

async function applyChanges({ notifications, storage }, account, reminders) {
  const sessionStore = await loadSessionStore(storage);
  const isSignedOut = () => sessionStore.getState().session?.token !== account.session.token;
  const { fireTimeByDate, obsoleteIds, changedNotifications } = await computeChanges(
    notifications,
    account,
    reminders,
  );
  if (isSignedOut()) return;

  await saveFireTimes(account.accountStorage, fireTimeByDate);
  for (const id of obsoleteIds) await notifications.cancelNotification(id);
  for (const notification of changedNotifications) {
    if (isSignedOut()) break;
    await notifications.scheduleNotification(notification);
    writtenJsonByAccount.get(account).set(notification.id, JSON.stringify(notification));
    // Sign-out may have cleared the notifications while this one was being scheduled.
    if (isSignedOut()) await notifications.cancelNotification(notification.id);
  }
}

/**
 * Runs after the earlier calls, schedules only what differs, and does nothing after sign-out.
 *
 * @param {import('../domain/reminders').Reminder[]} reminders From `selectValidReminders`.
 */
export function writeNotifications(services, account, reminders) {
  const { notifications } = services;
  if (!writtenJsonByAccount.has(account)) writtenJsonByAccount.set(account, new Map());
  const startWrite = () => applyChanges(services, account, reminders);
  const previousWrite = lastWriteByAdapter.get(notifications) ?? Promise.resolve();
  const write = previousWrite.then(startWrite, startWrite);
  lastWriteByAdapter.set(notifications, write);
  return write;
}
