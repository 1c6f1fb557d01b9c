/** What benefits are worth. Amounts in different currencies are never added together. */
import { computeRemainingValue, isUsable } from './benefits';
import { addCalendarMonths } from './calendarDates';

const CHART_MONTH_COUNT = 12;

/** Returns `{id, event, benefit}` for each use that was not undone, the latest first. */
export function listUses(benefits) {
  const getSortKey = ({ event }) => event.usageDate + event.usedAt;
  return benefits
    .flatMap((benefit) =>
      benefit.state.usageEvents
        .filter((event) => !event.isReverted)
        .map((event) => ({ id: event.id, event, benefit })),
    )
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

/** Sums the value that each use had when it was made. */
function sumSavedAmount(uses, currency) {
  return uses.reduce(
    (sum, { event }) => (event.currency === currency ? sum + event.valueAmount : sum),
    0,
  );
}

/** Returns each distinct currency of `currencies`, the most frequent first. */
function rankCurrencies(currencies) {
  const countByCurrency = new Map();
  for (const currency of currencies.filter(Boolean)) {
    countByCurrency.set(currency, (countByCurrency.get(currency) ?? 0) + 1);
  }
  return [...countByCurrency].sort((first, second) => second[1] - first[1]).map(([key]) => key);
}

export function listUseCurrencies(uses) {
  return rankCurrencies(uses.map(({ event }) => event.currency));
}

/** `totals` has one entry per currency, and is empty if nothing has a value. */
export function summarizeValue(benefits, today) {
  const usableBenefits = benefits.filter(isUsable);
  const year = today.slice(0, 4);
  const usesThisYear = listUses(benefits).filter(({ event }) => event.usageDate.startsWith(year));
  const currencies = rankCurrencies([
    ...usableBenefits.map(({ privilege }) => privilege.currency),
    ...usesThisYear.map(({ event }) => event.currency),
  ]);
  const totals = currencies.map((currency) => ({
    currency,
    remainingAmount: usableBenefits
      .filter(({ privilege }) => privilege.currency === currency)
      .reduce((sum, benefit) => sum + computeRemainingValue(benefit), 0),
    savedAmount: sumSavedAmount(usesThisYear, currency),
  }));
  return { totals, usableCount: usableBenefits.length, useCount: usesThisYear.length };
}

/** Returns `[key, uses]` pairs in the order in which the keys first appear. */
function groupUses(uses, getKey) {
  const usesByKey = new Map();
  for (const use of uses) {
    const key = getKey(use);
    if (!usesByKey.has(key)) usesByKey.set(key, []);
    usesByKey.get(key).push(use);
  }
  return [...usesByKey];
}

function getMonthStart(calendarDate) {
  return `${calendarDate.slice(0, 7)}-01`;
}

export function groupUsesByMonth(uses) {
  return groupUses(uses, ({ event }) => getMonthStart(event.usageDate)).map(
    ([monthStart, monthUses]) => ({
      monthStart,
      uses: monthUses,
    }),
  );
}

/** Returns the value saved in `currency`, or the number of uses if `currency` is null. */
function measureUses(uses, currency) {
  return currency ? sumSavedAmount(uses, currency) : uses.length;
}

/** Returns the last 12 months' totals: `total`, by month (oldest first) and by organization. */
export function summarizeLastYear(allUses, currency, today) {
  const firstMonthStart = addCalendarMonths(getMonthStart(today), 1 - CHART_MONTH_COUNT);
  const uses = allUses.filter(({ event }) => event.usageDate >= firstMonthStart);
  const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const monthStart = addCalendarMonths(firstMonthStart, index);
    const monthUses = uses.filter(({ event }) => getMonthStart(event.usageDate) === monthStart);
    return { monthStart, total: measureUses(monthUses, currency) };
  });
  const organizations = groupUses(uses, ({ benefit }) => benefit.organization)
    .map(([organization, group]) => ({ organization, total: measureUses(group, currency) }))
    .filter(({ total }) => total > 0)
    .sort((first, second) => second.total - first.total);
  return { total: measureUses(uses, currency), months, organizations };
}
