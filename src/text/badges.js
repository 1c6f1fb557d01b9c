/** The words, icon and tone of each badge. */
import { formatCount } from './counts';
import { formatDate } from './dates';
import { countRemainingUses } from '../domain/benefits';
import { EXPIRING_DAY_COUNT } from '../domain/status';

const URGENT_DAY_COUNT = 3;

export const NO_LONGER_OFFERED_BADGE = {
  label: 'No longer offered',
  icon: 'archive',
  tone: 'neutral',
};
const REQUIRES_MEMBERSHIP_BADGE = {
  label: 'Requires membership',
  icon: 'lock-closed',
  tone: 'neutral',
};
const OTHER_TIER_BADGE = { label: 'Not in your tier', icon: 'lock-closed', tone: 'neutral' };
const HIDDEN_BADGE = { label: 'Hidden', icon: 'eye-off', tone: 'neutral' };

function selectDeadlineTone(dayCount) {
  if (dayCount <= URGENT_DAY_COUNT) return 'urgent';
  return dayCount <= EXPIRING_DAY_COUNT ? 'warning' : 'accent';
}

function describeBadge({ kind, dayCount }, { privilege, effectiveEndDate, today }) {
  const days = dayCount === null ? null : formatCount(dayCount, 'day');
  switch (kind) {
    case 'ended':
      return {
        label: `Ended ${formatDate(effectiveEndDate, today)}`,
        icon: 'close-circle',
        tone: 'neutral',
      };
    case 'missing_anchor_date':
      return { label: 'Add your date', icon: 'calendar', tone: 'accent' };
    case 'starts':
      return { label: `Starts in ${days}`, icon: 'hourglass', tone: 'neutral' };
    case 'renews':
      return { label: `Renews in ${days}`, icon: 'checkmark-circle', tone: 'success' };
    case 'used':
      return { label: 'Used', icon: 'checkmark-circle', tone: 'success' };
    case 'last_days':
      return {
        label: dayCount === 1 ? 'Last day' : `Last ${days}`,
        icon: dayCount <= URGENT_DAY_COUNT ? 'alarm' : 'time',
        tone: selectDeadlineTone(dayCount),
      };
    case 'resets':
      return {
        label: privilege.windowDays ? `${days} left` : `Resets in ${days}`,
        icon: 'refresh',
        tone: selectDeadlineTone(dayCount),
      };
    case 'ends':
      return {
        label: `Ends ${formatDate(effectiveEndDate, today)}`,
        icon: 'calendar',
        tone: 'neutral',
      };
    default:
      return { label: 'Ongoing', icon: 'infinite', tone: 'neutral' };
  }
}

/** Returns "3 of 4 left" for an available privilege with several uses, else null. */
export function describeRemainingUses(benefit) {
  const { usesPerPeriod } = benefit.privilege;
  if (!benefit.isAvailable || !(usesPerPeriod > 1)) return null;
  return `${countRemainingUses(benefit)} of ${usesPerPeriod} left`;
}

/** Returns the props of each `Pill` that shows the benefit's status, the most important first. */
export function describeBenefitBadges(benefit) {
  if (!benefit.isOffered) return [NO_LONGER_OFFERED_BADGE];
  if (!benefit.membership) return [REQUIRES_MEMBERSHIP_BADGE];
  if (!benefit.isEligible) return [OTHER_TIER_BADGE];
  if (benefit.state.dismissed) return [HIDDEN_BADGE];
  return benefit.badges.map((badge) => describeBadge(badge, benefit));
}
