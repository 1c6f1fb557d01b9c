/** Dates in the phone's locale. */
import { lightFormat } from 'date-fns/lightFormat';

import { countDaysBetween } from '../domain/calendarDates';

/** Formats in UTC, so that a formatter stays right after the phone changes its time zone. */
function createDateFormatter(options) {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (calendarDate) => formatter.format(Date.parse(calendarDate));
}

const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** Returns "31 Dec 2027". */
export const formatFullDate = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Returns "Tue 26 Jan". */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** Returns "January 2027". */
export const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });

/** Returns "J". */
export const formatNarrowMonth = createDateFormatter({ month: 'narrow' });

const UNAMBIGUOUS_DAY_COUNT = 180;

/** Returns "31 Dec", with the year only if the date is about half a year or more from `today`. */
export function formatDate(calendarDate, today) {
  const dayCount = Math.abs(countDaysBetween(today, calendarDate));
  return dayCount <= UNAMBIGUOUS_DAY_COUNT
    ? formatDayAndMonth(calendarDate)
    : formatFullDate(calendarDate);
}

/** Returns the local time of `instant` as HH:mm. */
export function formatClockTime(instant) {
  return lightFormat(instant, 'HH:mm');
}
