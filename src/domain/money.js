/** Amounts are integers in the minor units of an ISO 4217 currency. */

const formatterByKey = new Map();

/** Cached, because Hermes builds an `Intl` formatter far more slowly than it uses one. */
function getFormatter(currency, isWhole) {
  const key = `${currency}/${isWhole}`;
  if (!formatterByKey.has(key)) {
    const digits = isWhole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    formatterByKey.set(
      key,
      new Intl.NumberFormat(undefined, { style: 'currency', currency, ...digits }),
    );
  }
  return formatterByKey.get(key);
}

/** Returns 2 for USD, 0 for JPY and 3 for KWD. */
function getFractionDigitCount(currency) {
  return getFormatter(currency, false).resolvedOptions().maximumFractionDigits;
}

function toMajorUnits(amount, currency) {
  return amount / 10 ** getFractionDigitCount(currency);
}

/** Follows the phone's locale, and omits the fraction of a whole amount. */
export function formatMoney(amount, currency) {
  const majorUnits = toMajorUnits(amount, currency);
  return getFormatter(currency, Number.isInteger(majorUnits)).format(majorUnits);
}

/** Returns `amount` as the text of an input: the locale's decimal separator and no grouping. */
export function formatAmountInput(amount, currency) {
  const text = toMajorUnits(amount, currency).toFixed(getFractionDigitCount(currency));
  // Not `toLocaleString`, whose digits in some locales `parseAmountInput` cannot read.
  const hasDecimalComma = (0.5).toLocaleString().includes(',');
  return hasDecimalComma ? text.replace('.', ',') : text;
}

/**
 * Reads `4.65` or `4,65` as minor units. Returns null for anything else, and for more decimals
 * than `currency` has: in `1,234` the comma may be a thousands separator.
 */
export function parseAmountInput(text, currency) {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  const [, whole = '', fraction = ''] = match ?? [];
  const digitCount = getFractionDigitCount(currency);
  if (whole + fraction === '' || fraction.length > digitCount) return null;
  return Number(whole + fraction.padEnd(digitCount, '0'));
}
