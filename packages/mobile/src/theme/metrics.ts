// Spacing, radii and elevation.

export const spacing = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { s: 8, m: 12, l: 16, sheet: 22, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 52;

export const NARROW_PHONE_WIDTH = 360;

export const LARGE_FONT_SCALE = 1.5;

/** Only for elements that float: map buttons, banners and the sheet. */
export const FLOATING_SHADOW = '0 2px 12px #00000029';
