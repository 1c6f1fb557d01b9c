export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  screenTitle: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  cardTitle: { fontSize: 15, lineHeight: 21, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

/** Body text follows the phone's text size up to this factor. */
export const MAX_FONT_SCALE = 2;
