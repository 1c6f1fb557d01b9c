/** What each tab of the Benefits screen lists, and in which order. */
import { isUnused, isUsable } from './benefits';
import { addCalendarDays, compareDeadlines } from './calendarDates';

const RECENT_DAY_COUNT = 30;

/** Sorts by `periodEnd`. The sort is stable, so ties stay in the catalog's order. */
export function sortByDeadline(benefits) {
  return [...benefits].sort((first, second) => compareDeadlines(first.periodEnd, second.periodEnd));
}

/** Returns the eligible benefits that expired in the last 30 days, the latest first. */
export function selectRecentlyExpired(benefits, today) {
  const earliestDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  return benefits
    .filter((benefit) => benefit.isEligible && benefit.status === 'expired')
    .filter(({ effectiveEndDate }) => effectiveEndDate >= earliestDate && effectiveEndDate < today)
    .sort((first, second) => compareDeadlines(second.effectiveEndDate, first.effectiveEndDate));
}

function selectExpiring(benefits) {
  return benefits.filter((benefit) => isUsable(benefit) && benefit.status === 'expiring');
}

function selectResettingSoon(benefits) {
  return benefits.filter(
    (benefit) => isUsable(benefit) && benefit.status === 'active' && benefit.isPeriodExpiring,
  );
}

/** Returns how many benefits the Expiring tab lists. */
export function countEndingSoon(benefits) {
  return selectExpiring(benefits).length + selectResettingSoon(benefits).length;
}

/** Returns the eligible benefits with `status` that are not hidden. */
export function selectByStatus(benefits, status) {
  return benefits.filter(
    (benefit) => benefit.isEligible && benefit.status === status && !benefit.state.dismissed,
  );
}

function buildAllSections(benefits, today) {
  const hiddenBenefits = benefits.filter(
    (benefit) => benefit.isEligible && benefit.state.dismissed && benefit.status !== 'expired',
  );
  return {
    available: sortByDeadline(benefits.filter(isUsable)),
    missingDate: selectByStatus(benefits, 'missing_anchor_date'),
    used: sortByDeadline(selectByStatus(benefits, 'used')),
    upcoming: selectByStatus(benefits, 'upcoming').sort((first, second) =>
      compareDeadlines(first.nextStartDate, second.nextStartDate),
    ),
    expired: selectRecentlyExpired(benefits, today),
    hidden: hiddenBenefits,
  };
}

/** Returns the tab's benefits by section name, in display order. */
export function buildTabSections(tab, benefits, today) {
  switch (tab) {
    case 'active':
      return { main: sortByDeadline(benefits.filter(isUsable)) };
    case 'expiring':
      return {
        main: sortByDeadline(selectExpiring(benefits)),
        resettingSoon: sortByDeadline(selectResettingSoon(benefits)),
      };
    case 'unused':
      return { main: sortByDeadline(benefits.filter(isUnused)) };
    default:
      return buildAllSections(benefits, today);
  }
}
