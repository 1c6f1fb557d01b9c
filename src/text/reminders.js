/** The words of reminders. A notification reads as server/perkbell/domain/notification_text.py. */
import { joinDetails } from './counts';
import { formatClockTime, formatDate, formatWeekdayDate } from './dates';
import { countDaysBetween } from '../domain/calendarDates';

const VERB_BY_KIND = { expiry: 'Ends', reset: 'Resets', renewal: 'Renewed' };
const NAME_BY_DAY_OFFSET = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const HEADING_BY_DAY_OFFSET = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const PILL_BY_KIND = {
  expiry: { verb: 'Ends', pastVerb: 'Ended', icon: 'time', tone: 'warning' },
  reset: { verb: 'Use by', pastVerb: 'Period ended', icon: 'refresh', tone: 'accent' },
  renewal: { verb: 'Renews', pastVerb: 'Renewed', icon: 'sparkles', tone: 'success' },
};

function formatDayOffset(dayOffset) {
  return NAME_BY_DAY_OFFSET[dayOffset] ?? `in ${dayOffset} days`;
}

function formatGroupTitle(reminders) {
  const renewalCount = reminders.filter(({ kind }) => kind === 'renewal').length;
  if (renewalCount === 0) return `${reminders.length} benefits end soon`;
  if (renewalCount === reminders.length) return `${reminders.length} benefits renewed`;
  return `${reminders.length} benefits need a look`;
}

function formatGroupBody(reminders) {
  return [...reminders]
    .sort(
      (first, second) =>
        first.eventDate.localeCompare(second.eventDate) ||
        first.privilegeTitle.localeCompare(second.privilegeTitle),
    )
    .map(({ privilegeTitle }) => privilegeTitle)
    .join(', ');
}

/** Returns `{title, body}` for the reminders of one date. */
export function formatNotification(reminders) {
  if (reminders.length > 1) {
    return { title: formatGroupTitle(reminders), body: formatGroupBody(reminders) };
  }
  const [{ kind, fireDate, eventDate, privilegeTitle, organization }] = reminders;
  return {
    title: `${VERB_BY_KIND[kind]} ${formatDayOffset(countDaysBetween(fireDate, eventDate))}`,
    body: joinDetails(privilegeTitle, organization.name),
  };
}

/** Returns "Tue 26 Jan, 10:00". */
export function formatFireTime({ fireDate, fireTime }) {
  return `${formatWeekdayDate(fireDate)}, ${formatClockTime(fireTime)}`;
}

export function formatDayHeading(date, today) {
  return HEADING_BY_DAY_OFFSET[countDaysBetween(today, date)] ?? formatWeekdayDate(date);
}

/** Returns the props of a `Pill`. It names a date, because "in 5 days" is true on one day only. */
export function describeReminderEvent({ kind, eventDate }, today) {
  const { verb, pastVerb, icon, tone } = PILL_BY_KIND[kind];
  const dayOffset = countDaysBetween(today, eventDate);
  const dateText = NAME_BY_DAY_OFFSET[dayOffset] ?? formatDate(eventDate, today);
  if (dayOffset >= 0) return { label: `${verb} ${dateText}`, icon, tone };
  return { label: `${pastVerb} ${dateText}`, icon, tone: kind === 'renewal' ? tone : 'neutral' };
}
