/** The words for a privilege's dates, limits and channels. */
import { describeRemainingUses } from './badges';
import { CATEGORIES, describeRenewal, WEEKDAYS, UNIT_BY_RENEW_PERIOD } from './catalogLabels';
import { formatCount } from './counts';
import { formatDate, formatFullDate } from './dates';
import { findLatestDate } from '../domain/calendarDates';
import { buildPrivilegeLink } from '../domain/deepLinks';
import { formatMoney } from '../domain/money';

/** The dates that only the member knows, by `renewAnchor`. */
export const MEMBER_DATES = {
  birth_date: { label: 'Birthday', noun: 'birthday', icon: 'gift-outline' },
  membership_start_date: {
    label: 'Membership start date',
    noun: 'membership start date',
    icon: 'calendar-outline',
  },
};

export function describeChannels({ channels }) {
  if (!channels.includes('in_store')) return 'Online only';
  return channels.includes('online') ? 'Online and in store' : 'In store only';
}

export function describeWeekdays({ validWeekdays }) {
  return Object.entries(WEEKDAYS)
    .filter(([weekday]) => validWeekdays.includes(Number(weekday)))
    .map(([, { label }]) => label)
    .join(', ');
}

function describeValidity({ validFrom, validTo }) {
  return validTo
    ? `${formatFullDate(validFrom)} – ${formatFullDate(validTo)}`
    : `From ${formatFullDate(validFrom)}`;
}

/** Returns the usable dates of the evaluated period, or null if it has no end. */
export function describePeriod({ firstUsableDate, periodStart, periodEnd }, today) {
  const startDate = findLatestDate(firstUsableDate, periodStart);
  if (periodEnd === null || periodEnd < startDate) return null;
  if (periodEnd === startDate) return formatDate(startDate, today);
  const dates = [startDate, periodEnd];
  // A year on one end only would read as the year of both.
  const hasYear = dates.some((date) => formatDate(date, today) === formatFullDate(date));
  return dates
    .map((date) => (hasYear ? formatFullDate(date) : formatDate(date, today)))
    .join(' – ');
}

/** Returns the dates that matter now: the current period, or the start of the next one. */
export function describeCurrentDates(benefit) {
  const { nextStartDate, today } = benefit;
  if (!benefit.isOffered) return null;
  return nextStartDate
    ? `From ${formatDate(nextStartDate, today)}`
    : describePeriod(benefit, today);
}

/** Returns `{headline, detail, fraction}` for what is left or what it is worth, or null. */
export function describeAllowance(benefit) {
  const { valueAmount, currency, isCredit, usesPerPeriod } = benefit.privilege;
  const value = valueAmount === null ? null : formatMoney(valueAmount, currency);
  const isCurrent = benefit.isEligible && (benefit.isAvailable || benefit.status === 'used');
  if (isCurrent && isCredit) {
    // `usesPerPeriod` can exhaust a credit that still has a balance.
    const usableAmount = benefit.isAvailable ? benefit.remainingAmount : 0;
    return {
      headline: `${formatMoney(usableAmount, currency)} left`,
      detail: `of ${value}`,
      fraction: usableAmount / valueAmount,
    };
  }
  if (isCurrent && usesPerPeriod > 1) {
    return {
      headline: describeRemainingUses(benefit) ?? `All ${usesPerPeriod} used`,
      detail: value && `· ${value} each`,
      fraction: Math.max(1 - benefit.usedCount / usesPerPeriod, 0),
    };
  }
  if (!value) return null;
  return { headline: isCredit ? `${value} credit` : `Worth ${value}` };
}

function describeWindow({ windowDays, renewAnchor, renewPeriod }) {
  const days = formatCount(windowDays, 'day');
  if (renewAnchor === 'birth_date') return `${days} from your birthday`;
  if (renewPeriod !== 'none') return `First ${days} of each period`;
  return renewAnchor === 'valid_from' ? `First ${days}` : `First ${days} of your membership`;
}

function describeUseLimit({ usesPerPeriod, renewPeriod, renewInterval }) {
  const uses = formatCount(usesPerPeriod, 'use');
  if (renewPeriod === 'none') return uses;
  const unit = UNIT_BY_RENEW_PERIOD[renewPeriod];
  return renewInterval === 1
    ? `${uses} a ${unit}`
    : `${uses} every ${formatCount(renewInterval, unit)}`;
}

/** Returns `{label, value}` for each fact that the privilege has. */
export function listPrivilegeFacts({ privilege, isOffered, nextRenewal, today }) {
  const valueByLabel = {
    Valid: describeValidity(privilege),
    Renews: describeRenewal(privilege),
    'Next renewal': isOffered && nextRenewal && formatDate(nextRenewal, today),
    When: privilege.windowDays && describeWindow(privilege),
    Days: describeWeekdays(privilege),
    Limit: privilege.usesPerPeriod && describeUseLimit(privilege),
    Where: describeChannels(privilege),
    Tiers: privilege.eligibleTiers.join(', '),
    Category: CATEGORIES[privilege.category].label,
    'Checked on': privilege.verificationDate && formatFullDate(privilege.verificationDate),
  };
  return Object.entries(valueByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
}

export function buildShareMessage({ privilege, organization }) {
  return [
    `${privilege.title}, from ${organization.name}`,
    privilege.redeemUrl,
    `Open in Perkbell: ${buildPrivilegeLink(privilege.id)}`,
  ].join('\n');
}
