/** Which markers the map draws, and where its camera points. */
import { estimateDistanceKm } from './geography';
import { RADII_KM } from './nearby';

export const MAX_MARKER_COUNT = 80;

/** Branches that are fewer points apart than this share a marker. */
const CLUSTER_DISTANCE_POINTS = 42;
const BRANCH_CAMERA_RADIUS_KM = 0.5;
const NEAREST_BRANCH_MARGIN_RATIO = 1.4;

/** Rounds to half a zoom level, so that panning, which alters the scale slightly, keeps clusters. */
function quantizeScale(kmPerPoint) {
  return 2 ** (Math.ceil(Math.log2(kmPerPoint) * 2) / 2);
}

/**
 * Returns `{branch, branchCount}` for the `MAX_MARKER_COUNT` clusters closest to the center of
 * `viewport` (`{lat, lon, kmPerPoint}`). The selected branch always has a marker of its own.
 */
export function buildClusters(branches, viewport, selectedId) {
  const clusterRadiusKm = CLUSTER_DISTANCE_POINTS * quantizeScale(viewport.kmPerPoint);
  const clusters = [];
  const selectedClusters = [];
  for (const branch of branches) {
    if (branch.id === selectedId) {
      selectedClusters.push({ branch, branchCount: 1 });
      continue;
    }
    const cluster = clusters.find(
      (item) => estimateDistanceKm(item.branch, branch) < clusterRadiusKm,
    );
    if (cluster) cluster.branchCount += 1;
    else clusters.push({ branch, branchCount: 1 });
  }

  const computeCenterDistance = ({ branch }) => estimateDistanceKm(viewport, branch);
  const visibleClusters = new Set(
    [...clusters]
      .sort((first, second) => computeCenterDistance(first) - computeCenterDistance(second))
      .slice(0, MAX_MARKER_COUNT),
  );
  // The input order is kept, because a native map removes and adds each marker that changes index.
  return [...clusters.filter((cluster) => visibleClusters.has(cluster)), ...selectedClusters];
}

export function buildCamera({ lat, lon }, radiusKm = BRANCH_CAMERA_RADIUS_KM) {
  return { lat, lon, radiusKm };
}

/** Shows `origin` with `nearestBranch`, or only the branch if it is beyond the widest radius. */
export function buildNearestBranchCamera(origin, nearestBranch) {
  const [minRadiusKm] = RADII_KM;
  if (nearestBranch.distanceKm > RADII_KM.at(-1)) return buildCamera(nearestBranch, minRadiusKm);
  const radiusKm = nearestBranch.distanceKm * NEAREST_BRANCH_MARGIN_RATIO;
  return buildCamera(origin, Math.max(radiusKm, minRadiusKm));
}
