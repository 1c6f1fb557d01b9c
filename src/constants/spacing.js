export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
};

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
