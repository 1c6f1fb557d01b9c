import { useCallback, useMemo, useState } from 'react';

import { computeKmPerPoint } from '../../domain/geography';
import { buildCamera, buildClusters } from '../../domain/mapLayout';
import { useServices } from '../../services/context';
import { formatCount } from '../../text/counts';

/** A press on a cluster shows this many points around it, at the scale before the press. */
const CLUSTER_ZOOM_RADIUS_POINTS = 50;
const MIN_CAMERA_RADIUS_KM = 0.05;

function buildMarker({ branch, branchCount }, selectedId) {
  const { id, lat, lon, name, organization } = branch;
  const others = branchCount > 1 ? ` and ${formatCount(branchCount - 1, 'more place')}` : '';
  const label = `Map marker: ${name}${others}`;
  return { id, lat, lon, label, organization, branchCount, isSelected: id === selectedId };
}

/** A press on a marker selects its branch, and on a cluster also zooms in. Other props go to `BranchMap`. */
export function ClusteredMap({ entries, selectedId, onSelect, onCameraChange, ...mapProps }) {
  const { BranchMap } = useServices().map;
  const { camera, size, padding } = mapProps;
  const uncoveredHeight = size.height - padding.top - padding.bottom;
  const [lastMove, setLastMove] = useState(null);

  // iOS reports no region after an animated move, so each new camera is also the viewport.
  const viewport = useMemo(() => {
    if (lastMove?.camera === camera) return lastMove.viewport;
    const kmPerPoint = computeKmPerPoint(camera, { width: size.width, height: uncoveredHeight });
    return { lat: camera.lat, lon: camera.lon, kmPerPoint };
  }, [lastMove, camera, size.width, uncoveredHeight]);

  const markers = useMemo(
    () =>
      buildClusters(entries, viewport, selectedId).map((cluster) =>
        buildMarker(cluster, selectedId),
      ),
    [entries, viewport, selectedId],
  );

  const { kmPerPoint } = viewport;
  const pressMarker = useCallback(
    (id, branchCount) => {
      const entry = entries.find((item) => item.id === id);
      onSelect(entry);
      if (branchCount === 1) return;
      const radiusKm = Math.max(CLUSTER_ZOOM_RADIUS_POINTS * kmPerPoint, MIN_CAMERA_RADIUS_KM);
      onCameraChange(buildCamera(entry, radiusKm));
    },
    [entries, kmPerPoint, onSelect, onCameraChange],
  );

  return (
    <BranchMap
      markers={markers}
      onMarkerPress={pressMarker}
      onViewportChange={(newViewport) => setLastMove({ camera, viewport: newViewport })}
      {...mapProps}
    />
  );
}
