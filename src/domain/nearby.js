/** What Nearby lists. An entry is a branch with its `organization` and matching `benefits`. */
import { isUsable } from './benefits';

export const RADII_KM = [1, 5, 20];
export const DEFAULT_RADIUS_KM = 5;

/** For You counts a privilege as nearby up to this distance. */
const RECOMMENDATION_RADIUS_KM = 5;

function isEndingSoon({ status, isPeriodExpiring }) {
  return status === 'expiring' || isPeriodExpiring;
}

/** Puts those that end soon first, the earliest at the top, and keeps the order of the others. */
function sortByDeadline(benefits) {
  const endingBenefits = benefits
    .filter(isEndingSoon)
    .sort((first, second) => first.periodEnd.localeCompare(second.periodEnd));
  return [...endingBenefits, ...benefits.filter((benefit) => !isEndingSoon(benefit))];
}

/** Leaves out the privileges that are not among `benefits`, and the branches left with none. */
export function buildEntries(branches, benefits) {
  const benefitById = new Map(benefits.map((benefit) => [benefit.id, benefit]));
  return branches.flatMap((branch) => {
    const matches = branch.privilegeIds.flatMap((id) => benefitById.get(id) ?? []);
    if (matches.length === 0) return [];
    return { ...branch, organization: matches[0].organization, benefits: sortByDeadline(matches) };
  });
}

/** The server does not know about waiting changes, so the phone's status decides. */
export function buildUsableEntries(branches, benefits) {
  return buildEntries(branches, benefits.filter(isUsable));
}

export function collectNearbyPrivilegeIds(branches) {
  return new Set(
    branches
      .filter(({ distanceKm }) => distanceKm <= RECOMMENDATION_RADIUS_KM)
      .flatMap(({ privilegeIds }) => privilegeIds),
  );
}

/** Returns the smallest radius above `radiusKm` that reaches `distanceKm`, or undefined. */
export function findWiderRadius(radiusKm, distanceKm) {
  return RADII_KM.find((candidateKm) => candidateKm > radiusKm && candidateKm >= distanceKm);
}
