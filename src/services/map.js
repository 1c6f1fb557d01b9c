import Constants from 'expo-constants';
import { memo, useEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { BranchPin, OriginPin } from '../components/nearby/MapPins';
import { MAP_COLORS } from '../constants/mapColors';
import { buildDirectionsUrl } from '../domain/directions';
import { buildRegion, computeKmPerLongitudeDegree } from '../domain/geography';

const CAMERA_ANIMATION_MILLISECONDS = 350;
const MARKER_DRAW_MILLISECONDS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const PICKER_RADIUS_KM = 0.3;
const PICKER_DECIMAL_COUNT = 6;
const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** Moves to `camera` whenever its identity changes. It never reads the phone's location. */
function CameraMapView({ camera, mapPadding, ...mapProps }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => (camera ? buildRegion(camera) : WORLD_REGION));
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MILLISECONDS;

  useEffect(() => {
    if (isReady && camera) mapRef.current.animateToRegion(buildRegion(camera), duration);
  }, [isReady, camera, duration]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      // Android applies the padding to a map object that exists only from `onMapReady` on.
      mapPadding={isReady ? mapPadding : undefined}
      onMapReady={() => setIsReady(true)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}

/** Android reads `userInterfaceStyle` only when it creates the map. */
function ThemedMapView(mapProps) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <CameraMapView key={colorScheme} userInterfaceStyle={colorScheme} {...mapProps} />;
}

/** A tracked marker is rasterized continuously, so it tracks only just after `appearance` changes. */
function StaticMarker({ position, appearance = 'default', ...markerProps }) {
  const [drawnAppearance, setDrawnAppearance] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), MARKER_DRAW_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [appearance]);
  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnAppearance !== appearance}
      {...markerProps}
    />
  );
}

const BranchMarker = memo(function BranchMarker({ id, lat, lon, label, onPress, ...pinProps }) {
  const [isLogoDisplayed, setIsLogoDisplayed] = useState(false);
  const { branchCount, isSelected } = pinProps;
  return (
    <StaticMarker
      position={{ lat, lon }}
      appearance={[branchCount, isSelected, isLogoDisplayed].join()}
      accessibilityLabel={label}
      zIndex={isSelected ? 2 : 1}
      onPress={() => onPress(id, branchCount)}
    >
      <BranchPin {...pinProps} onDisplay={() => setIsLogoDisplayed(true)} />
    </StaticMarker>
  );
});

/**
 * Fills its parent, which is `size.width` by `size.height` points.
 *
 * @param {object} props
 * @param {{top: number, bottom: number}} props.padding The points that other views cover.
 * @param {number | null} props.radiusKm The circle around `origin`.
 * @param {object[]} props.markers Each is `{id, lat, lon, label}` with the props of `BranchPin`.
 * @param {(id: string, branchCount: number) => void} props.onMarkerPress Has a stable identity.
 * @param {(viewport: {lat, lon, kmPerPoint}) => void} props.onViewportChange Follows each move.
 */
function BranchMap({
  size,
  padding,
  camera,
  origin,
  radiusKm,
  markers,
  onMarkerPress,
  onViewportChange,
}) {
  function reportViewport({ latitude, longitude, longitudeDelta }) {
    const widthKm = longitudeDelta * computeKmPerLongitudeDegree(latitude);
    if (widthKm > 0) {
      onViewportChange({ lat: latitude, lon: longitude, kmPerPoint: widthKm / size.width });
    }
  }

  return (
    <ThemedMapView
      camera={camera}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      showsPointsOfInterests={false}
      onRegionChangeComplete={reportViewport}
    >
      {radiusKm !== null && (
        <Circle
          center={toCoordinate(origin)}
          radius={radiusKm * 1000}
          fillColor={MAP_COLORS.radiusFill}
          strokeColor={MAP_COLORS.radiusStroke}
        />
      )}
      <StaticMarker position={origin} zIndex={3} tappable={false}>
        <OriginPin />
      </StaticMarker>
      {markers.map((marker) => (
        <BranchMarker key={marker.id} {...marker} onPress={onMarkerPress} />
      ))}
    </ThemedMapView>
  );
}

const isSamePosition = (first, second) => first?.lat === second?.lat && first?.lon === second?.lon;

/** A tap, or a drag of the pin, calls `onChange({lat, lon})`. `position` can be null. */
function PositionPicker({ position, onChange, style }) {
  const [pickedPosition, setPickedPosition] = useState(null);
  const [camera, setCamera] = useState(null);
  // The camera follows typed coordinates, and stays where it is for those picked on the map.
  if (position && !isSamePosition(position, pickedPosition) && !isSamePosition(position, camera)) {
    setCamera({ ...position, radiusKm: PICKER_RADIUS_KM });
  }

  function pickPosition({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    const newPosition = {
      lat: Number(coordinate.latitude.toFixed(PICKER_DECIMAL_COUNT)),
      lon: Number(coordinate.longitude.toFixed(PICKER_DECIMAL_COUNT)),
    };
    setPickedPosition(newPosition);
    onChange(newPosition);
  }

  return (
    <View style={[styles.picker, style]}>
      <ThemedMapView camera={camera} onPress={pickPosition} onPoiClick={pickPosition}>
        {position && (
          <Marker draggable coordinate={toCoordinate(position)} onDragEnd={pickPosition} />
        )}
      </ThemedMapView>
    </View>
  );
}

export const map = {
  /** An Android build without a Google Maps key crashes when a map mounts. */
  isAvailable: Platform.OS !== 'android' || Constants.expoConfig.extra.hasAndroidMapsKey === true,
  BranchMap,
  PositionPicker,
  /** Rejects if the phone has no maps app. */
  openDirections: (branch) => Linking.openURL(buildDirectionsUrl(Platform.OS, branch)),
};

const styles = StyleSheet.create({
  picker: { minHeight: 200, overflow: 'hidden' },
});
