import { StyleSheet, useColorScheme, View } from 'react-native';

const PALETTES = {
  light: { land: '#E8EDF2', road: '#FFFFFF', park: '#CDEBD0', water: '#BCD9F8' },
  dark: { land: '#182238', road: '#2B3957', park: '#1A3A30', water: '#15345C' },
};

/** Each shape is `[color, left %, top %, width, height, rotation in degrees, corner radius]`. */
const SHAPES = [
  ['park', 64, 19, '28%', '10%', 0, 14],
  ['park', -4, 24, '14%', '9%', -4, 12],
  ['park', 26, 68, '30%', '11%', -4, 14],
  ['water', -20, 44, '140%', 68, -11, 0],
  ['road', -10, 16, '120%', 8, -5, 0],
  ['road', -10, 30, '120%', 7, -3, 0],
  ['road', -10, 23, '72%', 3, -4, 0],
  ['road', -10, 39, '76%', 3, -4, 0],
  ['road', -10, 7, '120%', 3, -5, 0],
  ['road', -10, 64, '120%', 7, -4, 0],
  ['road', -10, 83, '120%', 4, -4, 0],
  ['road', 20, -10, 9, '120%', -2.5, 0],
  ['road', 57, -10, 7, '120%', 0.5, 0],
  ['road', 40, -10, 3, '51%', -2.5, 0],
  ['road', 80, -10, 3, '49%', 2, 0],
  ['road', 82, 57, 3, '50%', 2, 0],
];

/** An invented town that fills its parent. It does not move with the camera. */
export function MapDrawing() {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <View style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor: palette.land }]}>
      {SHAPES.map(([color, left, top, width, height, rotation, borderRadius], index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: `${left}%`,
            top: `${top}%`,
            width,
            height,
            borderRadius,
            backgroundColor: palette[color],
            transform: [{ rotate: `${rotation}deg` }],
          }}
        />
      ))}
    </View>
  );
}
