/** What the organization screens show of an organization and of the member's membership. */
import { buildBenefit, isTierEligible, isUsable } from './benefits';
import { buildTabSections } from './benefitTabs';
import { compareDeadlines } from './calendarDates';

/** Returns the campaigns that run on `today`, the earliest `endsAt` first. */
export function listCurrentCampaigns({ status, campaigns }, today) {
  if (status !== 'published') return [];
  return campaigns
    .filter(({ startsAt, endsAt }) => startsAt <= today && (endsAt === null || endsAt >= today))
    .sort((first, second) => compareDeadlines(first.endsAt, second.endsAt));
}

function listCurrentPrivileges({ privileges }, today) {
  return privileges.filter(
    ({ status, validTo }) => status === 'published' && (validTo === null || validTo >= today),
  );
}

/** Returns the published privileges of `tier` whose `validTo` has not passed. */
export function listTierPrivileges(organization, tier, today) {
  return listCurrentPrivileges(organization, today).filter((privilege) =>
    isTierEligible(privilege, tier),
  );
}

export function needsMembershipStartDate(organization, tier, today) {
  return listTierPrivileges(organization, tier, today).some(
    ({ renewAnchor }) => renewAnchor === 'membership_start_date',
  );
}

/** Returns the benefits of an organization that the member has not added. */
export function buildNonMemberBenefits(organization, birthDate, today) {
  if (organization.status !== 'published') return [];
  return listCurrentPrivileges(organization, today).map((privilege) =>
    buildBenefit({ privilege, organization, membership: null, birthDate, today }),
  );
}

/** Splits what the All tab lists of `benefits` into the usable ones and the others. */
export function partitionTierBenefits(benefits, today) {
  const { available, ...otherSections } = buildTabSections('all', benefits, today);
  return { usableBenefits: available, otherBenefits: Object.values(otherSections).flat() };
}

/** @param benefits All of the organization's benefits, eligible or not. */
function summarizeMembership(membership, organization, benefits, today) {
  const isOffered = organization.status === 'published';
  const usageEvents = benefits.flatMap(({ state }) => state.usageEvents);
  return {
    id: membership.id,
    membership,
    organization,
    benefits,
    isOffered,
    isTierMissing: isOffered && membership.tier === null && organization.tiers.length > 0,
    activeCount: benefits.filter(isUsable).length,
    useCount: usageEvents.filter(({ isReverted }) => !isReverted).length,
    campaigns: listCurrentCampaigns(organization, today),
  };
}

/** Leaves out a membership whose organization is not in `organizationById` yet. */
export function summarizeMemberships({ memberships, organizationById, benefits }, today) {
  const benefitsByOrgId = Object.fromEntries(memberships.map(({ orgId }) => [orgId, []]));
  for (const benefit of benefits) benefitsByOrgId[benefit.organization.id].push(benefit);
  return memberships
    .filter(({ orgId }) => orgId in organizationById)
    .map((membership) => {
      const { orgId } = membership;
      return summarizeMembership(
        membership,
        organizationById[orgId],
        benefitsByOrgId[orgId],
        today,
      );
    });
}
