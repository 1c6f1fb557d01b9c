/**
 * Map geometry. A position is `{lat, lon}` in degrees, and a camera is a position with the
 * `radiusKm` that has to be visible around it. The server computes the distances that members read.
 */

export const KM_PER_DEGREE = 111.195;

/** The share of the map's uncovered area that a camera's circle spans. */
const CAMERA_FILL_RATIO = 0.9;
const MAX_MAP_LATITUDE = 85;

export function computeKmPerLongitudeDegree(lat) {
  return KM_PER_DEGREE * Math.cos((Math.min(Math.abs(lat), MAX_MAP_LATITUDE) * Math.PI) / 180);
}

/** An equirectangular projection around `origin`, which takes the short way at the antimeridian. */
export function computeOffsetKm(origin, position) {
  const longitudeDifference = ((position.lon - origin.lon + 540) % 360) - 180;
  return {
    eastKm: longitudeDifference * computeKmPerLongitudeDegree(origin.lat),
    northKm: (position.lat - origin.lat) * KM_PER_DEGREE,
  };
}

export function estimateDistanceKm(origin, position) {
  const { eastKm, northKm } = computeOffsetKm(origin, position);
  return Math.hypot(eastKm, northKm);
}

/** Returns the map's scale when `camera` fits an uncovered area of `width` by `height` points. */
export function computeKmPerPoint(camera, { width, height }) {
  return (2 * camera.radiusKm) / (CAMERA_FILL_RATIO * Math.min(width, height));
}

/** Returns the region of react-native-maps that shows `camera`. */
export function buildRegion({ lat, lon, radiusKm }) {
  const spanKm = (2 * radiusKm) / CAMERA_FILL_RATIO;
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: spanKm / KM_PER_DEGREE,
    longitudeDelta: spanKm / computeKmPerLongitudeDegree(lat),
  };
}
