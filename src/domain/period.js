/** The period of a privilege that holds on a date. docs/rules.md states the rule. */
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  findEarliestDate,
  findLatestDate,
  parseCalendarDate,
} from './calendarDates';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };

/** Returns null if the privilege needs a date that the member has not given. */
export function selectAnchorDate(privilege, { membershipStartDate, birthDate }) {
  if (privilege.renewAnchor === 'membership_start_date') return membershipStartDate ?? null;
  if (privilege.renewAnchor === 'birth_date') return birthDate ?? null;
  return privilege.validFrom;
}

function computeOccurrence({ renewPeriod, renewInterval }, anchorDate, index) {
  const periodCount = index * renewInterval;
  return renewPeriod === 'weekly'
    ? addCalendarDays(anchorDate, periodCount * DAYS_PER_WEEK)
    : addCalendarMonths(anchorDate, periodCount * MONTHS_PER_PERIOD[renewPeriod]);
}

/** Returns the index of the latest occurrence on or before `referenceDate`, at least 0. */
function findOccurrenceIndex(privilege, anchorDate, referenceDate) {
  const periodCount =
    privilege.renewPeriod === 'weekly'
      ? countDaysBetween(anchorDate, referenceDate) / DAYS_PER_WEEK
      : differenceInCalendarMonths(
          parseCalendarDate(referenceDate),
          parseCalendarDate(anchorDate),
        ) / MONTHS_PER_PERIOD[privilege.renewPeriod];
  const index = Math.floor(periodCount / privilege.renewInterval);
  if (index <= 0) return 0;
  return computeOccurrence(privilege, anchorDate, index) > referenceDate ? index - 1 : index;
}

/** `nextOccurrence` bounds the period's usage events, even if it is after `validTo`. */
export function computePeriod(privilege, anchorDate, today) {
  const { validFrom, validTo, windowDays } = privilege;
  const firstUsableDate = findLatestDate(validFrom, anchorDate);
  const referenceDate = findEarliestDate(findLatestDate(today, firstUsableDate), validTo);

  let periodStart = anchorDate;
  let nextOccurrence = null;
  if (privilege.renewPeriod !== 'none') {
    const index = findOccurrenceIndex(privilege, anchorDate, referenceDate);
    periodStart = computeOccurrence(privilege, anchorDate, index);
    nextOccurrence = computeOccurrence(privilege, anchorDate, index + 1);
  }

  const nextRenewal = validTo && nextOccurrence > validTo ? null : nextOccurrence;
  const periodEnd = findEarliestDate(
    nextRenewal && addCalendarDays(nextRenewal, -1),
    windowDays && addCalendarDays(periodStart, windowDays - 1),
    validTo,
  );
  return {
    firstUsableDate,
    periodStart,
    periodEnd,
    nextOccurrence,
    nextRenewal,
    effectiveEndDate: nextRenewal ? validTo : periodEnd,
  };
}
