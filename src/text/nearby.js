/** The words of the Nearby tab. */
import { describeBenefitBadges } from './badges';
import { CATEGORIES } from './catalogLabels';
import { joinDetails } from './counts';
import { isUsable } from '../domain/benefits';

const MIN_DISTANCE_KM = 0.1;
const MAX_FRACTIONAL_DISTANCE_KM = 100;
const DEADLINE_TONES = ['warning', 'urgent'];

export const DEVICE_ORIGIN_LABEL = 'Near you';

/** Returns "0.8 km", or "234 km" where a fraction would be noise. */
export function formatDistance(distanceKm) {
  const digitCount = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
  const number = Math.max(distanceKm, MIN_DISTANCE_KM).toLocaleString(undefined, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return `${number} km`;
}

export function describeCityRegion({ region, country }) {
  return [region, country].filter(Boolean).join(', ');
}

/** Returns the props of a benefit's `Pill`: its title, with a near deadline or why it is unusable. */
export function describeBranchBenefit(benefit) {
  const { title, category } = benefit.privilege;
  const badges = describeBenefitBadges(benefit);
  const badge = isUsable(benefit)
    ? badges.findLast(({ tone }) => DEADLINE_TONES.includes(tone))
    : badges[0];
  return badge
    ? { ...badge, label: joinDetails(title, badge.label) }
    : { label: title, icon: CATEGORIES[category].icon };
}
