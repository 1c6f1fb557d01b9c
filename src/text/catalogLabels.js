/** The words and icons for the catalog's value sets, in display order. */

export const CATEGORIES = {
  food: { label: 'Food', icon: 'restaurant' },
  travel: { label: 'Travel', icon: 'airplane' },
  health: { label: 'Health', icon: 'heart' },
  transportation: { label: 'Transportation', icon: 'bus' },
  sports: { label: 'Sports', icon: 'barbell' },
  entertainment: { label: 'Entertainment', icon: 'film' },
  shopping: { label: 'Shopping', icon: 'bag-handle' },
  other: { label: 'Other', icon: 'apps' },
};

export const ORGANIZATION_TYPES = {
  bank: { label: 'Bank' },
  insurer: { label: 'Insurer' },
  employer: { label: 'Employer' },
  merchant: { label: 'Merchant' },
  other: { label: 'Other' },
};

/** By ISO weekday. */
export const WEEKDAYS = {
  1: { label: 'Mon' },
  2: { label: 'Tue' },
  3: { label: 'Wed' },
  4: { label: 'Thu' },
  5: { label: 'Fri' },
  6: { label: 'Sat' },
  7: { label: 'Sun' },
};

/** The renewals that have a name of their own. */
export const NAMED_RENEWALS = [
  { label: 'Never', renewPeriod: 'none', renewInterval: 1 },
  { label: 'Weekly', renewPeriod: 'weekly', renewInterval: 1 },
  { label: 'Monthly', renewPeriod: 'monthly', renewInterval: 1 },
  { label: 'Quarterly', renewPeriod: 'monthly', renewInterval: 3 },
  { label: 'Half-yearly', renewPeriod: 'monthly', renewInterval: 6 },
  { label: 'Yearly', renewPeriod: 'yearly', renewInterval: 1 },
];

export const UNIT_BY_RENEW_PERIOD = { weekly: 'week', monthly: 'month', yearly: 'year' };

/** Returns "Quarterly" or "Every 4 years", and "Never" for a privilege that does not renew. */
export function describeRenewal({ renewPeriod, renewInterval }) {
  const namedRenewal = NAMED_RENEWALS.find(
    (renewal) =>
      renewal.renewPeriod === renewPeriod &&
      (renewPeriod === 'none' || renewal.renewInterval === renewInterval),
  );
  return namedRenewal?.label ?? `Every ${renewInterval} ${UNIT_BY_RENEW_PERIOD[renewPeriod]}s`;
}

/** Turns a value set into the `options` of `ChipGroup` or `SegmentedControl`. */
export function listOptions(valueSet) {
  return Object.entries(valueSet).map(([value, option]) => ({ value, ...option }));
}
