/** The sections of For You and their ranking. docs/rules.md states the score. */
import { isUnused, isUsable } from './benefits';
import { selectRecentlyExpired } from './benefitTabs';
import {
  compareDeadlines,
  countDaysBetween,
  findLatestDate,
  toCalendarDate,
} from './calendarDates';

export const NEW_DAY_COUNT = 14;
const MAX_ALTERNATIVE_COUNT = 3;
const POINTS_BY_TERM = { new: 3, unused: 2, topCategory: 2, nearby: 1 };

/** Returns the category with the most "Go to offer" taps; a tie goes to the latest tap. */
export function findTopCategory(offerClickTotals) {
  const [topTotal] = [...offerClickTotals].sort(
    (first, second) =>
      second.clickCount - first.clickCount ||
      Date.parse(second.lastClickedAt) - Date.parse(first.lastClickedAt),
  );
  return topTotal?.category ?? null;
}

export function countDaysSincePublication({ privilege, today }) {
  return countDaysBetween(toCalendarDate(new Date(privilege.publishedAt)), today);
}

/** Returns `{id, benefit, terms, score}`. `terms` says which parts of the score apply. */
export function scoreBenefit(benefit, { topCategory, nearbyPrivilegeIds }) {
  const terms = {
    new: countDaysSincePublication(benefit) < NEW_DAY_COUNT,
    unused: isUnused(benefit),
    topCategory: benefit.privilege.category === topCategory,
    nearby: nearbyPrivilegeIds.has(benefit.id),
  };
  const score = Object.entries(POINTS_BY_TERM).reduce(
    (sum, [term, points]) => (terms[term] ? sum + points : sum),
    0,
  );
  return { id: benefit.id, benefit, terms, score };
}

const titleCollator = new Intl.Collator();

function compareRecommendations(first, second) {
  return (
    second.score - first.score ||
    compareDeadlines(first.benefit.effectiveEndDate, second.benefit.effectiveEndDate) ||
    titleCollator.compare(first.benefit.privilege.title, second.benefit.privilege.title)
  );
}

/** False if no day of the privilege was open to this member, such as a birthday outside its dates. */
function wasEverUsable({ firstUsableDate, effectiveEndDate, membership }) {
  const startDate = findLatestDate(firstUsableDate, membership.membershipStartDate);
  return firstUsableDate !== null && startDate <= effectiveEndDate;
}

function wasNeverUsed({ state }) {
  return state.usageEvents.every((event) => event.isReverted);
}

export function buildRecommendations({ benefits, offerClickTotals, nearbyPrivilegeIds, today }) {
  const context = { topCategory: findTopCategory(offerClickTotals), nearbyPrivilegeIds };
  const rankBenefits = (list) =>
    list.map((benefit) => scoreBenefit(benefit, context)).sort(compareRecommendations);
  const visibleBenefits = benefits.filter(
    (benefit) => benefit.isEligible && !benefit.state.dismissed,
  );
  const current = rankBenefits(visibleBenefits.filter(({ status }) => status !== 'expired'));
  const missed = rankBenefits(
    selectRecentlyExpired(visibleBenefits, today).filter(wasEverUsable).filter(wasNeverUsed),
  );

  function findAlternatives({ category }) {
    return current
      .map(({ benefit }) => benefit)
      .filter((benefit) => isUsable(benefit) && benefit.privilege.category === category)
      .slice(0, MAX_ALTERNATIVE_COUNT);
  }

  return {
    newItems: current.filter(({ terms }) => terms.new),
    unusedItems: current.filter(({ terms }) => terms.unused),
    expiredItems: missed.map((item) => ({
      ...item,
      alternatives: findAlternatives(item.benefit.privilege),
    })),
  };
}
