/** Which markers the map draws, and where its camera points. */
import { estimateDistanceKm, KM_PER_DEGREE } from './geography';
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

/** Groups `branches` around the first of each group, and keeps their order. */
function groupBranches(branches, radiusKm) {
  const clusters = [];
  // Clusters are indexed by latitude band, so that a branch is compared with few of them.
  const clustersByBand = new Map();
  const listBandClusters = (band) => clustersByBand.get(band) ?? [];
  for (const branch of branches) {
    const band = Math.floor((branch.lat * KM_PER_DEGREE) / radiusKm);
    const cluster = [band, band - 1, band + 1]
      .flatMap(listBandClusters)
      .find((item) => estimateDistanceKm(item.branch, branch) < radiusKm);
    if (cluster) {
      cluster.branchCount += 1;
    } else {
      clusters.push({ branch, branchCount: 1 });
      clustersByBand.set(band, [...listBandClusters(band), clusters.at(-1)]);
    }
  }
  return clusters;
}

/**
 * Returns `{branch, branchCount}` for the `MAX_MARKER_COUNT` clusters closest to the center of
 * `viewport` (`{lat, lon, kmPerPoint}`). The selected branch always has a marker of its own.
 */
export function buildClusters(branches, viewport, selectedId) {
  const clusterRadiusKm = CLUSTER_DISTANCE_POINTS * quantizeScale(viewport.kmPerPoint);
  const clusters = groupBranches(
    branches.filter(({ id }) => id !== selectedId),
    clusterRadiusKm,
  );
  const selectedClusters = branches
    .filter(({ id }) => id === selectedId)
    .map((branch) => ({ branch, branchCount: 1 }));

  const visibleClusters = new Set(
    clusters
      .map((cluster) => ({ cluster, distanceKm: estimateDistanceKm(viewport, cluster.branch) }))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, MAX_MARKER_COUNT)
      .map(({ cluster }) => cluster),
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
