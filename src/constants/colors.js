/** Colors that are the same in both themes: the navy surfaces and what is drawn on them. */
const BRAND_COLORS = {
  brand: '#0B2253',
  brandGradient: ['#0B2253', '#173B8C'],
  onBrand: '#FFFFFF',
  onBrandMuted: '#C7D5F5',
  onBrandPositive: '#86EFAC',
  onBrandWarning: '#FBBF24',
  onBrandTrack: '#FFFFFF33',
  onBrandInset: '#06153880',
  progress: '#4ADE80',
  danger: '#DC2626',
  switchOn: '#16A34A',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  button: '#173B8C',
  accent: '#173B8C',
  accentTint: '#EEF4FF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  neutralTint: '#EEF2F7',
  selectedSegment: '#FFFFFF',
  switchOff: '#CBD5E1',
  toast: '#0F172A',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#64748B',
  urgent: '#B91C1C',
  urgentTint: '#FEF2F2',
  warning: '#B45309',
  warningTint: '#FFF7ED',
  success: '#15803D',
  successTint: '#ECFDF5',
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  button: '#2F5FD0',
  accent: '#9DBBFF',
  accentTint: '#1B2A50',
  page: '#0A1020',
  card: '#141D33',
  border: '#24304D',
  neutralTint: '#1C2742',
  selectedSegment: '#2A3A63',
  switchOff: '#3A4868',
  toast: '#2A3A63',
  text: '#F1F5F9',
  secondary: '#B6C2D6',
  muted: '#94A3B8',
  urgent: '#FCA5A5',
  urgentTint: '#3B1719',
  warning: '#FBBF24',
  warningTint: '#3A2A10',
  success: '#6EE7A0',
  successTint: '#10301F',
};

/** The color names of a status: its text and icon, and the tint behind them. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'secondary', background: 'neutralTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  urgent: { foreground: 'urgent', background: 'urgentTint' },
};

/** Backgrounds for organizations without a logo. Each one carries white text. */
export const MONOGRAM_COLORS = ['#0E7490', '#15803D', '#6D28D9', '#C2410C', '#BE185D', '#1D4ED8'];
