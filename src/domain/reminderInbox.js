/** What the inbox lists, and what counts as unread. */
import { addCalendarDays } from './calendarDates';

/** Read marks stay on the phone, so without a limit a new phone would count the whole history. */
const UNREAD_DAY_COUNT = 14;

/**
 * Returns the past reminders, newest first. Those of `reminders` whose time has come are included,
 * because the phone shows them without the server, and so before `history` has them.
 *
 * @param history The items of GET /reminders/history, after `parseReminders`.
 */
export function listPastReminders({ history, reminders = [], organizationById = {}, now }) {
  const storedReminders = history.map((item) => ({
    ...item,
    organization: organizationById[item.orgId] ?? { name: item.organizationName },
  }));
  const firedReminders = reminders.filter(({ fireTime }) => fireTime <= now);
  const reminderById = new Map(
    [...firedReminders, ...storedReminders].map((reminder) => [reminder.id, reminder]),
  );
  return [...reminderById.values()].sort(
    (first, second) =>
      second.fireTime - first.fireTime ||
      first.eventDate.localeCompare(second.eventDate) ||
      first.id.localeCompare(second.id),
  );
}

/** A reminder's ID starts with its due date, so it compares with a date. */
export function selectRecentIds(reminderIds, today) {
  const earliestDate = addCalendarDays(today, -UNREAD_DAY_COUNT);
  return reminderIds.filter((id) => id >= earliestDate);
}

export function listUnreadIds(pastReminders, readIds, today) {
  const unreadIds = pastReminders.map(({ id }) => id).filter((id) => !readIds.includes(id));
  return selectRecentIds(unreadIds, today);
}
