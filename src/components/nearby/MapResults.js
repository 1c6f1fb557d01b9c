import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BranchList } from './BranchList';
import { BranchSheet, HALF_SNAP_INDEX } from './BranchSheet';
import { ClusteredMap } from './ClusteredMap';
import { ORIGIN_BAR_HEIGHT } from './OriginBar';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { buildCamera, buildNearestBranchCamera } from '../../domain/mapLayout';
import { DEFAULT_RADIUS_KM } from '../../domain/nearby';

const HALF_SHEET_RATIO = 0.5;
const INITIAL_HEADER_HEIGHT = 78;
const NO_ENTRIES = [];

/** Returns `[camera, moveCamera]`. A move lasts until the search, or `recenterCount`, changes. */
function useCamera({ origin, radiusKm, nearestEntry, recenterCount }) {
  const searchCamera =
    radiusKm === null && nearestEntry
      ? buildNearestBranchCamera(origin, nearestEntry)
      : buildCamera(origin, radiusKm ?? DEFAULT_RADIUS_KM);
  const searchKey = JSON.stringify([searchCamera, recenterCount]);
  const [state, setState] = useState({ searchKey, camera: searchCamera });
  if (state.searchKey !== searchKey) setState({ searchKey, camera: searchCamera });
  const moveCamera = useCallback((camera) => setState((current) => ({ ...current, camera })), []);
  return [state.camera, moveCamera];
}

/** The map under its sheet. `radiusKm` is null for a list that is filtered by privilege. */
export function MapResults({
  query,
  origin,
  radiusKm,
  recenterCount,
  originBar,
  header,
  emptyState,
}) {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const listRef = useRef(null);
  const revealedSelectionRef = useRef(null);
  const entries = query.entries ?? NO_ENTRIES;
  const [size, setSize] = useState(windowSize);
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const [snapIndex, setSnapIndex] = useState(HALF_SNAP_INDEX);
  const [settledIndex, setSettledIndex] = useState(HALF_SNAP_INDEX);
  const [selection, setSelection] = useState(null);
  const nearestEntry = entries[0];
  const [camera, moveCamera] = useCamera({ origin, radiusKm, nearestEntry, recenterCount });

  const barTop = insets.top + SPACING.sm;
  const barBottom = barTop + ORIGIN_BAR_HEIGHT;
  const snapPoints = useMemo(
    () => [
      // The tab bar overlaps the screen by the radius of its corners.
      headerHeight + RADIUS.hero,
      Math.max(size.height * HALF_SHEET_RATIO, headerHeight + 2 * RADIUS.hero),
      size.height - barBottom - SPACING.md,
    ],
    [headerHeight, size.height, barBottom],
  );

  function updateSize({ nativeEvent: { layout } }) {
    // A hidden tab measures zero, and the sheet rejects a snap point that is not positive.
    if (layout.height > 0) setSize(layout);
  }

  const selectEntry = useCallback(({ id }) => {
    setSelection({ id });
    setSnapIndex(HALF_SNAP_INDEX);
  }, []);
  const selectRow = useCallback(
    (entry) => {
      selectEntry(entry);
      moveCamera(buildCamera(entry));
    },
    [selectEntry, moveCamera],
  );

  // The list is resized while the sheet moves, so it scrolls once the sheet has settled.
  const isSettled = settledIndex === snapIndex;
  const scrollToEntry = useEffectEvent((id) => {
    const index = entries.findIndex((entry) => entry.id === id);
    if (index >= 0) listRef.current.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (!isSettled || revealedSelectionRef.current === selection) return;
    revealedSelectionRef.current = selection;
    scrollToEntry(selection.id);
  }, [isSettled, selection]);

  function settleSheet(index) {
    setSnapIndex(index);
    setSettledIndex(index);
  }

  return (
    <View style={styles.container} onLayout={updateSize}>
      <ClusteredMap
        size={size}
        padding={{ top: barBottom, bottom: snapPoints[Math.min(snapIndex, HALF_SNAP_INDEX)] }}
        camera={camera}
        origin={origin}
        radiusKm={radiusKm}
        entries={entries}
        selectedId={selection?.id}
        onSelect={selectEntry}
        onCameraChange={moveCamera}
      />
      <View style={[styles.originBar, { top: barTop }]}>{originBar}</View>
      <BranchSheet
        header={header}
        snapPoints={snapPoints}
        snapIndex={snapIndex}
        onSnapIndexChange={setSnapIndex}
        onSettle={settleSheet}
        onHeaderHeightChange={setHeaderHeight}
      >
        <BranchList
          // Another search starts at the top of its list.
          key={query.scopeKey}
          ref={listRef}
          query={query}
          selectedId={selection?.id}
          onSelect={selectRow}
          emptyState={emptyState}
        />
      </BranchSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  originBar: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
});
