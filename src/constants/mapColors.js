/** What the app draws on a map, in both themes. */
export const MAP_COLORS = {
  origin: '#2563EB',
  outline: '#FFFFFF',
  radiusFill: '#2563EB14',
  radiusStroke: '#5B8DEF99',
};
