import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ServicesContext } from './context';
import { map } from './map';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey: false } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View aria-label="Map" {...props} />;
  }
  return { __esModule: true, default: MapView, Circle: View, Marker: View };
});

const POSITION = { lat: 45.52, lon: -122.68 };
const MARKER = { ...POSITION, id: 'id', label: 'Marker', organization: { name: 'Ember' } };

function emitMapEvent(eventName, event) {
  fireEvent(screen.getByLabelText('Map'), eventName, event);
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('without an Android Maps key, the map is available only on iOS', () => {
  expect(map.isAvailable).toBe(process.env.EXPO_OS === 'ios');
});

describe('BranchMap', () => {
  const buildMap = (isSelected) => (
    <ServicesContext value={{}}>
      <map.BranchMap
        padding={{ top: 100, bottom: 400 }}
        origin={POSITION}
        radiusKm={5}
        markers={[{ ...MARKER, branchCount: 1, isSelected }]}
      />
    </ServicesContext>
  );
  const isTracking = () => screen.getByLabelText('Marker').props.tracksViewChanges;

  test('a marker stops tracking its view once drawn, and resumes when it is selected', () => {
    jest.useFakeTimers();
    render(buildMap(false));

    act(() => jest.runAllTimers());
    expect(isTracking()).toBe(false);

    screen.rerender(buildMap(true));
    expect(isTracking()).toBe(true);
  });
});

describe('PositionPicker', () => {
  function StatefulPicker() {
    const [position, setPosition] = useState(null);
    return <map.PositionPicker position={position} onChange={setPosition} />;
  }

  test('a tap reports the position to six decimals', () => {
    const onChange = jest.fn();
    render(<map.PositionPicker position={null} onChange={onChange} />);

    emitMapEvent('press', { nativeEvent: { coordinate: { latitude: 1 / 3, longitude: 2 } } });

    expect(onChange).toHaveBeenCalledWith({ lat: 0.333333, lon: 2 });
  });

  test('a tap leaves the camera where it is', () => {
    render(<StatefulPicker />);
    emitMapEvent('mapReady');

    emitMapEvent('press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('a typed position moves the camera', () => {
    render(<map.PositionPicker position={null} />);
    emitMapEvent('mapReady');

    screen.rerender(<map.PositionPicker position={POSITION} />);

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: POSITION.lat,
      longitude: POSITION.lon,
    });
  });
});
