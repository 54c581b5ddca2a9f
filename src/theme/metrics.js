export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};

export const RADII = {
  field: 10,
  button: 12,
  card: 14,
  dialog: 18,
  header: 20,
  sheet: 22,
  pill: 999,
};

export const HEIGHTS = {touchTarget: 44, button: 52, field: 54, amountField: 72};

export const DURATIONS_MS = {fade: 200, slide: 250, grow: 450};
