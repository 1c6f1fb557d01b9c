const COORDINATE_DECIMAL_COUNT = 6;

/** A `geo:` URI ends its label at a parenthesis, which `encodeURIComponent` leaves as it is. */
function encodeLabel(label) {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns the URL that opens a branch in the maps app of `platform`, "ios" or "android". */
export function buildDirectionsUrl(platform, { name, lat, lon }) {
  const point = [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join();
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${point}&q=${encodeLabel(name)}`
    : `geo:${point}?q=${point}(${encodeLabel(name)})`;
}
