/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 2px 8px #0F172A0A',
  raised: '0 1px 4px #0F172A1F',
  hero: '0 6px 14px #0B225333',
  floating: '0 8px 20px #0B22534D',
};
