/** A benefit is a privilege as one member has it today: with membership, state, status and badge. */
import { computeBadge, computeResetBadge } from './badge';
import { selectAnchorDate } from './period';
import { DEFAULT_STATE } from './stateChanges';
import { evaluatePrivilege } from './status';

export function isTierEligible({ eligibleTiers }, tier) {
  return eligibleTiers.length === 0 || eligibleTiers.includes(tier);
}

/** @param membership Null for an organization that the member has not added. */
export function buildBenefit({
  privilege,
  organization,
  membership,
  state = DEFAULT_STATE,
  birthDate,
  today,
}) {
  const membershipStartDate = membership?.membershipStartDate;
  const anchorDate = selectAnchorDate(privilege, { membershipStartDate, birthDate });
  const evaluation = evaluatePrivilege(privilege, anchorDate, state.usageEvents, today);
  const isOffered = privilege.status === 'published' && organization.status === 'published';
  const badge = computeBadge(privilege, evaluation, today);
  const hasResetBadge = badge.kind === 'last_days' && evaluation.isPeriodExpiring;

  return {
    ...evaluation,
    id: privilege.id,
    privilege,
    organization,
    membership,
    state,
    anchorDate,
    today,
    isOffered,
    isEligible: isOffered && membership !== null && isTierEligible(privilege, membership.tier),
    badges: hasResetBadge ? [badge, computeResetBadge(evaluation, today)] : [badge],
  };
}

/**
 * Returns a function that builds a benefit for every privilege of the member's organizations.
 * A benefit whose inputs are unchanged keeps its identity, so its row does not render again.
 */
export function createBenefitListBuilder() {
  const entryByPrivilege = new WeakMap();

  return function buildBenefitList({
    memberships,
    organizationById,
    stateByPrivilegeId,
    birthDate,
    today,
  }) {
    return memberships.flatMap((membership) => {
      const organization = organizationById[membership.orgId];
      return (organization?.privileges ?? []).map((privilege) => {
        const state = stateByPrivilegeId[privilege.id] ?? DEFAULT_STATE;
        const entry = entryByPrivilege.get(privilege);
        const isCurrent =
          entry?.benefit.state === state &&
          entry.benefit.organization === organization &&
          entry.benefit.membership === membership &&
          entry.benefit.today === today &&
          entry.birthDate === birthDate;
        if (isCurrent) return entry.benefit;

        const benefit = buildBenefit({
          privilege,
          organization,
          membership,
          state,
          birthDate,
          today,
        });
        entryByPrivilege.set(privilege, { benefit, birthDate });
        return benefit;
      });
    });
  };
}

/** True for what the lists call "active": eligible, available today and not hidden. */
export function isUsable(benefit) {
  return benefit.isEligible && benefit.isAvailable && !benefit.state.dismissed;
}

export function isUnused(benefit) {
  return isUsable(benefit) && benefit.usedCount === 0;
}

/** Returns null if the privilege has no limit on uses. */
export function countRemainingUses({ privilege, usedCount }) {
  return privilege.usesPerPeriod ? Math.max(privilege.usesPerPeriod - usedCount, 0) : null;
}

/** Returns the minor units that are left to use in this period, or null without a value. */
export function computeRemainingValue(benefit) {
  const { valueAmount, isCredit } = benefit.privilege;
  if (valueAmount === null) return null;
  if (isCredit) return benefit.remainingAmount ?? valueAmount;
  const unlimitedUseCount = benefit.usedCount === 0 ? 1 : 0;
  return valueAmount * (countRemainingUses(benefit) ?? unlimitedUseCount);
}
