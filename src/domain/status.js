/** The status of a privilege for one member on a date. docs/rules.md states the rule. */
import { countDaysBetween, findLatestDate } from './calendarDates';
import { computePeriod } from './period';

export const EXPIRING_DAY_COUNT = 7;

export function isLimited(privilege) {
  return Boolean(privilege.usesPerPeriod || privilege.isCredit || privilege.windowDays);
}

function selectPeriodEvents({ periodStart, nextOccurrence }, usageEvents) {
  return usageEvents.filter(
    ({ isReverted, usageDate }) =>
      !isReverted && usageDate >= periodStart && (!nextOccurrence || usageDate < nextOccurrence),
  );
}

function computeRemainingAmount({ isCredit, valueAmount }, periodEvents) {
  if (!isCredit) return null;
  const spentAmount = periodEvents.reduce((sum, event) => sum + (event.amount ?? valueAmount), 0);
  return Math.max(valueAmount - spentAmount, 0);
}

function computeStatus(period, isExhausted, today) {
  const { firstUsableDate, periodEnd, nextRenewal, effectiveEndDate } = period;
  if (effectiveEndDate && effectiveEndDate < today) return { status: 'expired' };
  if (periodEnd && periodEnd < findLatestDate(today, firstUsableDate)) {
    return nextRenewal ? { status: 'upcoming', nextStartDate: nextRenewal } : { status: 'expired' };
  }
  if (today < firstUsableDate) return { status: 'upcoming', nextStartDate: firstUsableDate };
  if (isExhausted) return { status: 'used' };
  if (effectiveEndDate && countDaysBetween(today, effectiveEndDate) <= EXPIRING_DAY_COUNT) {
    return { status: 'expiring' };
  }
  return { status: 'active' };
}

function evaluateWithoutAnchor({ validTo }, today) {
  return {
    status: validTo && validTo < today ? 'expired' : 'missing_anchor_date',
    firstUsableDate: null,
    periodStart: null,
    periodEnd: null,
    nextOccurrence: null,
    nextRenewal: null,
    nextStartDate: null,
    effectiveEndDate: validTo,
    usedCount: 0,
    remainingAmount: null,
    isAvailable: false,
    isPeriodExpiring: false,
  };
}

/** @param {string | null} anchorDate The result of `selectAnchorDate`. */
export function evaluatePrivilege(privilege, anchorDate, usageEvents, today) {
  if (anchorDate === null) return evaluateWithoutAnchor(privilege, today);

  const period = computePeriod(privilege, anchorDate, today);
  const periodEvents = selectPeriodEvents(period, usageEvents);
  const usedCount = periodEvents.length;
  const remainingAmount = computeRemainingAmount(privilege, periodEvents);
  const isExhausted = remainingAmount === 0 || usedCount >= (privilege.usesPerPeriod ?? Infinity);
  const { status, nextStartDate = null } = computeStatus(period, isExhausted, today);
  const isAvailable = status === 'active' || status === 'expiring';
  const isPeriodExpiring =
    isAvailable &&
    isLimited(privilege) &&
    period.nextRenewal !== null &&
    countDaysBetween(today, period.periodEnd) < EXPIRING_DAY_COUNT;

  return {
    ...period,
    status,
    nextStartDate,
    usedCount,
    remainingAmount,
    isAvailable,
    isPeriodExpiring,
  };
}
