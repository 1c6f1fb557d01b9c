import { getDateInTimeZone } from '../../src/domain/calendarDates';
import { buildNotificationId } from '../../src/domain/reminders';
import { createAccountStorage } from '../../src/store/accountStorage';
import { loadNotifiedTimes } from '../../src/store/notificationLog';

/**
 * Stands in for a push vendor: logs each reminder event of the server, and passes it to
 * `showNotification({id, title, body})` unless its date has been notified.
 */
export function createFakePushGateway({ device, storage }, showNotification) {
  const shownKeys = new Set();
  return {
    async send(userId, title, body, fireAt) {
      console.log(`Push to ${userId} at ${fireAt}: ${title}. ${body}`);
      const date = getDateInTimeZone(new Date(fireAt), device.getTimeZone());
      // The server's clock can be ahead of the phone's, whose own notification is then about to fire.
      const now = Math.max(Date.now(), Date.parse(fireAt));
      const notifiedTimes = await loadNotifiedTimes(createAccountStorage(storage, userId), now);
      const key = `${userId}/${date}`;
      if (date in notifiedTimes || shownKeys.has(key)) return;
      shownKeys.add(key);
      await showNotification({ id: buildNotificationId(date), title, body });
    },
  };
}
