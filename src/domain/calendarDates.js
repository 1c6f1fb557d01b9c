/** Calendar dates are `YYYY-MM-DD` strings, which compare correctly with `<` and `>`. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Where a birthday picker opens, so that most members scroll only a few years. */
export const TYPICAL_BIRTH_DATE = '1990-06-15';

/** Returns local noon, an hour that no daylight saving change skips. */
export function parseCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

const formatterByTimeZone = new Map();

/** Returns the calendar date on which `instant` falls in the IANA zone `timeZone`. */
export function getDateInTimeZone(instant, timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formatterByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const [month, day, year] = formatterByTimeZone.get(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(parseCalendarDate(calendarDate), monthCount));
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Ignores null arguments, and returns null if there is no other. */
export function findEarliestDate(...calendarDates) {
  return calendarDates.filter(Boolean).sort()[0] ?? null;
}

/** Ignores null arguments, and returns null if there is no other. */
export function findLatestDate(...calendarDates) {
  return calendarDates.filter(Boolean).sort().pop() ?? null;
}

/** Sorts ascending, with null (no deadline) last. */
export function compareDeadlines(first, second) {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}
