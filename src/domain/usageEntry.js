/** Which dates and amounts a member can record for a use of a benefit. */
import { getISODay } from 'date-fns/getISODay';

import { isTierEligible } from './benefits';
import { addCalendarDays, findEarliestDate, parseCalendarDate } from './calendarDates';
import { evaluatePrivilege } from './status';

/** Returns the period, status and balance that hold on `date`, with all uses known today. */
export function evaluateOnDate({ privilege, anchorDate, state }, date) {
  return evaluatePrivilege(privilege, anchorDate, state.usageEvents, date);
}

function isValidWeekday({ validWeekdays }, date) {
  return validWeekdays.length === 0 || validWeekdays.includes(getISODay(parseCalendarDate(date)));
}

/**
 * Returns why `benefit` cannot have been used on `date`, or null. Valid weekdays restrict earlier
 * dates only, because they have no effect on today's status.
 */
export function findUsageDateError(benefit, date) {
  if (date > benefit.today) return 'date_in_future';
  const { status, isAvailable } = evaluateOnDate(benefit, date);
  if (status === 'used') return 'period_exhausted';
  if (!isAvailable) return 'outside_period';
  if (date < benefit.today && !isValidWeekday(benefit.privilege, date)) return 'invalid_weekday';
  return null;
}

/** Returns the latest date before today on which the member can record a use, or null. */
export function findEarlierUsageDate(benefit) {
  const { privilege, membership, firstUsableDate, today } = benefit;
  if (!membership || !firstUsableDate || !isTierEligible(privilege, membership.tier)) return null;

  let date = findEarliestDate(addCalendarDays(today, -1), privilege.validTo);
  while (date >= firstUsableDate) {
    const { isAvailable, periodStart, periodEnd } = evaluateOnDate(benefit, date);
    if (isAvailable && isValidWeekday(privilege, date)) return date;
    const isAfterWindow = periodEnd !== null && periodEnd < date;
    date = isAfterWindow ? periodEnd : addCalendarDays(isAvailable ? date : periodStart, -1);
  }
  return null;
}

/** @param {number | null} amount The result of `parseAmountInput`. */
export function findAmountError(amount, balance) {
  if (amount === null) return 'invalid_amount';
  if (amount === 0) return 'zero_amount';
  return amount > balance ? 'above_balance' : null;
}
