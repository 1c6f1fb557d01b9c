/**
 * Applies what the phone knows to the server's schedule. docs/reminders.md states the rules.
 *
 * @typedef {object} Reminder
 * @property {string} id The same for the schedule's and the history's copy. It sorts by due date.
 * @property {'expiry' | 'renewal' | 'reset'} kind
 * @property {number} fireTime `fireAt` in milliseconds.
 * @property {string} fireDate The local date of `fireAt`.
 * @property {string} eventDate The last usable date, or the date of the renewal.
 * @property {string} privilegeId
 * @property {string} privilegeTitle
 * @property {{name: string}} organization
 */
import { addCalendarDays, getDateInTimeZone } from './calendarDates';
import { evaluatePrivilege } from './status';

export const LEAD_DAY_OPTIONS = [1, 3, 5, 7, 14];

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_NOTIFICATION_COUNT = 60;

const EVENT_DATE_FIELD_BY_KIND = {
  expiry: 'effectiveEndDate',
  renewal: 'periodStart',
  reset: 'periodEnd',
};

/** Adds the derived fields of `Reminder` to the items of a /reminders response. */
export function parseReminders(items, timeZone) {
  // A time zone conversion is slow on Hermes, and the items of a date share one `fireAt`.
  const fireDateByFireAt = {};
  return items.map((item) => ({
    ...item,
    id: `${item.dueDate}/${item.privilegeId}`,
    fireTime: Date.parse(item.fireAt),
    fireDate: (fireDateByFireAt[item.fireAt] ??= getDateInTimeZone(
      new Date(item.fireAt),
      timeZone,
    )),
    eventDate: addCalendarDays(item.dueDate, item.daysLeft),
  }));
}

/** Another `eventDate` means that the privilege was edited after the schedule was fetched. */
function isValidOnDate({ kind, eventDate }, { privilege, anchorDate, state }, date) {
  const evaluation = evaluatePrivilege(privilege, anchorDate, state.usageEvents, date);
  return evaluation.isAvailable && evaluation[EVENT_DATE_FIELD_BY_KIND[kind]] === eventDate;
}

function isValidReminder(reminder, benefit) {
  if (!benefit.isEligible || !benefit.state.remind || benefit.state.dismissed) return false;
  // Quiet hours can postpone a reminder to a date on which the benefit is gone.
  const dates = new Set([reminder.dueDate, reminder.fireDate]);
  return [...dates].every((date) => isValidOnDate(reminder, benefit, date));
}

const lastCheckByReminder = new WeakMap();

/** Memoized, so that a change to one benefit does not evaluate the periods of all the others. */
function isValidReminderMemoized(reminder, benefit) {
  if (!benefit) return false;
  if (lastCheckByReminder.get(reminder)?.benefit !== benefit) {
    lastCheckByReminder.set(reminder, { benefit, isValid: isValidReminder(reminder, benefit) });
  }
  return lastCheckByReminder.get(reminder).isValid;
}

/**
 * Returns the items of `parseReminders` that hold for `benefits`, in the same order.
 *
 * @returns {Reminder[]}
 */
export function selectValidReminders(schedule, benefits) {
  const benefitById = new Map(benefits.map((benefit) => [benefit.id, benefit]));
  return schedule.flatMap((reminder) => {
    const benefit = benefitById.get(reminder.privilegeId);
    if (!isValidReminderMemoized(reminder, benefit)) return [];
    return {
      ...reminder,
      privilegeTitle: benefit.privilege.title,
      organization: benefit.organization,
    };
  });
}

export function selectUpcomingReminders(reminders, now) {
  return reminders.filter(({ fireTime }) => fireTime > now);
}

/** Returns `{date, reminders}` for each `fireDate`, in the order of `reminders`. */
export function groupByFireDate(reminders) {
  const groupByDate = new Map();
  for (const reminder of reminders) {
    const date = reminder.fireDate;
    if (!groupByDate.has(date)) groupByDate.set(date, { date, reminders: [] });
    groupByDate.get(date).reminders.push(reminder);
  }
  return [...groupByDate.values()];
}

/** Returns the groups that become notifications. `reminders` is sorted by time. */
export function planNotifications(reminders, now, notifiedDates) {
  return groupByFireDate(selectUpcomingReminders(reminders, now))
    .filter(({ date }) => !notifiedDates.includes(date))
    .slice(0, MAX_NOTIFICATION_COUNT);
}

/** A date's notification has this identifier wherever it comes from. */
export function buildNotificationId(date) {
  return `reminder-${date}`;
}
