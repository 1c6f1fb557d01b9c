import { StyleSheet, View } from 'react-native';

import { DEFAULT_POSITION } from './location';
import { MapDrawing } from './MapDrawing';
import {
  BRANCH_PIN_FRAME_SIZE,
  BranchPin,
  ORIGIN_PIN_SIZE,
  OriginPin,
} from '../../src/components/nearby/MapPins';
import { Icon } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import { MAP_COLORS } from '../../src/constants/mapColors';
import { RADIUS } from '../../src/constants/radius';
import { computeKmPerPoint, computeOffsetKm } from '../../src/domain/geography';

function FakeBranchMap({ size, padding, camera, origin, radiusKm, markers, onMarkerPress }) {
  const area = { width: size.width, height: size.height - padding.top - padding.bottom };
  const kmPerPoint = computeKmPerPoint(camera, area);

  function buildFrame(position, frameSize) {
    const { eastKm, northKm } = computeOffsetKm(camera, position);
    return {
      position: 'absolute',
      left: (area.width - frameSize) / 2 + eastKm / kmPerPoint,
      top: padding.top + (area.height - frameSize) / 2 - northKm / kmPerPoint,
      width: frameSize,
      height: frameSize,
    };
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <MapDrawing />
      {radiusKm !== null && (
        <View style={[styles.circle, buildFrame(origin, (2 * radiusKm) / kmPerPoint)]} />
      )}
      {markers.map(({ id, lat, lon, label, ...pinProps }) => (
        <Touchable
          key={id}
          label={label}
          aria-selected={pinProps.isSelected}
          onPress={() => onMarkerPress(id, pinProps.branchCount)}
          style={[
            buildFrame({ lat, lon }, BRANCH_PIN_FRAME_SIZE),
            pinProps.isSelected && styles.selectedMarker,
          ]}
        >
          <BranchPin {...pinProps} />
        </Touchable>
      ))}
      <View style={[styles.origin, buildFrame(origin, ORIGIN_PIN_SIZE)]}>
        <OriginPin />
      </View>
    </View>
  );
}

/** A press on the `PositionPicker`, a button labelled "Map", picks `pickedPosition`. */
export function createFakeMap({ isAvailable = true, pickedPosition = DEFAULT_POSITION } = {}) {
  function FakePositionPicker({ position, onChange, style }) {
    return (
      <Touchable
        label="Map"
        onPress={() => onChange(pickedPosition)}
        style={[styles.picker, style]}
      >
        <MapDrawing />
        {position && <Icon name="location" size={40} color="danger" />}
      </Touchable>
    );
  }

  const directionsBranches = [];
  return {
    isAvailable,
    BranchMap: FakeBranchMap,
    PositionPicker: FakePositionPicker,
    openDirections: async (branch) => void directionsBranches.push(branch),

    directionsBranches,
  };
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  circle: {
    borderRadius: RADIUS.round * 10,
    borderWidth: 1,
    borderColor: MAP_COLORS.radiusStroke,
    backgroundColor: MAP_COLORS.radiusFill,
  },
  selectedMarker: { zIndex: 1 },
  origin: { zIndex: 2, pointerEvents: 'none' },
  picker: { minHeight: 200, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
