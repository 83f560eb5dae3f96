export const GUTTER = 16;

export const RADII = { badge: 5, chip: 8, field: 10, card: 16, sheet: 24, round: 999 };

export const HEIGHTS = {
  touchTarget: 44,
  compactControl: 44,
  header: 48,
  button: 50,
  field: 52,
  listRow: 60,
};

export const ANIMATION_DURATION_MS = 200;
