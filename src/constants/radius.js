export const RADIUS = {
  small: 8,
  tile: 12,
  control: 14,
  card: 18,
  hero: 24,
  sheet: 28,
  round: 999,
};
