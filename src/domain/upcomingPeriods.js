import { findLatestDate } from './calendarDates';
import { computePeriod } from './period';

/** Returns up to `maxCount` `{startDate, endDate}` ranges in which the privilege can still be used. */
export function listUpcomingPeriods(privilege, anchorDate, today, maxCount) {
  const periods = [];
  let referenceDate = today;
  while (referenceDate && periods.length < maxCount) {
    const period = computePeriod(privilege, anchorDate, referenceDate);
    const startDate = findLatestDate(period.periodStart, period.firstUsableDate);
    const endDate = period.periodEnd;
    if (!endDate || endDate >= findLatestDate(today, startDate))
      periods.push({ startDate, endDate });
    referenceDate = period.nextRenewal;
  }
  return periods;
}
