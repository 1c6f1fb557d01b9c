import {
  formatCoordinate,
  parseDecimalInput,
  parseIntegerInput,
  splitCoordinatePair,
} from './numberInput';

test.each([
  [' 12 ', 12],
  ['', null],
  ['1.5', NaN],
  ['1e3', NaN],
])('parseIntegerInput reads "%s" as %p', (text, expected) => {
  expect(parseIntegerInput(text)).toBe(expected);
});

test.each([
  ['48.137', 48.137],
  ['48,137', 48.137],
  ['\u2212122.68', -122.68],
  [' ', null],
  ['45 N', NaN],
])('parseDecimalInput reads "%s" as %p', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each([
  ['45.52, -122.68', { lat: '45.52', lon: '-122.68' }],
  ['48.137,11.575', { lat: '48.137', lon: '11.575' }],
  ['(45, 9)', { lat: '45', lon: '9' }],
  ['48,137; 11,575', { lat: '48,137', lon: '11,575' }],
  ['48,137', null],
  ['45.52, ', null],
])('splitCoordinatePair reads "%s" as %j', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});

test.each([
  [0, '0'],
  [100, '100'],
  [-122.68, '-122.68'],
  [1e-7, '0.0000001'],
])('formatCoordinate writes %p as "%s"', (degrees, expected) => {
  expect(formatCoordinate(degrees)).toBe(expected);
});
