/** Which badge a privilege shows. `text/badges.js` has the words. */
import { countDaysBetween } from './calendarDates';
import { EXPIRING_DAY_COUNT, isLimited } from './status';

export function computeResetBadge({ periodEnd }, today) {
  return { kind: 'resets', dayCount: countDaysBetween(today, periodEnd) + 1 };
}

/** @param evaluation The result of `evaluatePrivilege`. */
export function computeBadge(privilege, evaluation, today) {
  const { status, nextStartDate, nextRenewal, effectiveEndDate } = evaluation;
  if (status === 'expired') return { kind: 'ended', dayCount: null };
  if (status === 'missing_anchor_date') return { kind: 'missing_anchor_date', dayCount: null };
  if (status === 'upcoming') {
    return { kind: 'starts', dayCount: countDaysBetween(today, nextStartDate) };
  }
  if (status === 'used') {
    return nextRenewal
      ? { kind: 'renews', dayCount: countDaysBetween(today, nextRenewal) }
      : { kind: 'used', dayCount: null };
  }

  const remainingDayCount = effectiveEndDate
    ? countDaysBetween(today, effectiveEndDate) + 1
    : Infinity;
  if (remainingDayCount <= EXPIRING_DAY_COUNT) {
    return { kind: 'last_days', dayCount: remainingDayCount };
  }
  if (isLimited(privilege) && nextRenewal) return computeResetBadge(evaluation, today);
  return { kind: effectiveEndDate ? 'ends' : 'ongoing', dayCount: null };
}
