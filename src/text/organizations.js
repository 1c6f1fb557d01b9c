/** The words for memberships and campaigns. */
import { NO_LONGER_OFFERED_BADGE } from './badges';
import { ORGANIZATION_TYPES } from './catalogLabels';
import { formatCount, joinDetails } from './counts';
import { formatDate } from './dates';

const TIER_QUESTION_BY_TYPE = {
  bank: 'Which card do you have?',
  insurer: 'Which plan do you have?',
};

export function getTierQuestion({ type }) {
  return TIER_QUESTION_BY_TYPE[type] ?? 'Which tier are you in?';
}

/** Returns "Bank · 11 benefits". */
export function describeOrganization({ type }, privilegeCount) {
  return joinDetails(ORGANIZATION_TYPES[type].label, formatCount(privilegeCount, 'benefit'));
}

/** Returns "Gold · Everyday card", or the organization's type without a tier and a nickname. */
export function describeMembership({ membership, organization }) {
  return (
    joinDetails(membership.tier, membership.nickname) || ORGANIZATION_TYPES[organization.type].label
  );
}

/** Returns the props of a `Pill`. */
export function describeMembershipStatus({ isOffered, activeCount }) {
  if (!isOffered) return NO_LONGER_OFFERED_BADGE;
  const tone = activeCount > 0 ? 'accent' : 'neutral';
  return { label: `${activeCount} active`, icon: 'gift', tone };
}

export function getEditLabel({ tiers }) {
  return tiers.length > 0 ? 'Edit tier' : 'Edit details';
}

export function describeRemoval({ useCount }) {
  const consequence =
    useCount > 0
      ? `Your history of ${formatCount(useCount, 'use')} is deleted for good.`
      : 'You can add it again at any time.';
  return `Its benefits leave your lists and their reminders are cancelled. ${consequence}`;
}

export function describeCampaignEnd({ endsAt }, today) {
  if (endsAt === null) return 'ongoing';
  return endsAt === today ? 'ends today' : `until ${formatDate(endsAt, today)}`;
}

/** @param privilegeId Undefined for the branches of a whole organization. */
export function describeMissingBranches(privilegeId) {
  return `${privilegeId ? 'The' : 'Each'} benefit's terms say where you can use it.`;
}
