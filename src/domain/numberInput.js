/** Reads numbers from typed text. An empty text is null, and one that is not a number is NaN. */

const DECIMAL_SOURCE = String.raw`[+-]?\d+(?:[.,]\d*)?`;
const DECIMAL_PATTERN = new RegExp(`^${DECIMAL_SOURCE}$`);
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?(${DECIMAL_SOURCE})\s*[,;\s]\s*(${DECIMAL_SOURCE})\)?$`,
);

/** Web pages print negative coordinates with U+2212. */
function normalizeText(text) {
  return text.trim().replaceAll('\u2212', '-');
}

export function parseIntegerInput(text) {
  if (text.trim() === '') return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimalInput(text) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : NaN;
}

/** Returns the two texts of "lat, lon", or null. `48,137` is one number with a decimal comma. */
export function splitCoordinatePair(text) {
  const normalizedText = normalizeText(text);
  const match = !DECIMAL_PATTERN.test(normalizedText) && PAIR_PATTERN.exec(normalizedText);
  return match ? { lat: match[1].replace(/,$/, ''), lon: match[2] } : null;
}

/** Avoids the exponent that `String` gives a number below 1e-6. */
export function formatCoordinate(degrees) {
  return degrees.toFixed(7).replace(/\.?0+$/, '');
}
