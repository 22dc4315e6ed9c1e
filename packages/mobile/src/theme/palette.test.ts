import { palettes, toneColors } from './palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorA, colorB) {
  const [darker, lighter] = [colorA, colorB]
    .map(getLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accent',
  'danger',
  'success',
  'warning',
];
const SURFACES = ['background', 'card', 'fill', 'floatingSurface'];
const SOLID_FILLS = [
  'sos',
  'sosDeep',
  'banner',
  'avatarViolet',
  'avatarTeal',
  'avatarSlate',
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(color => SURFACES.map(surface => [color, surface])),
  ...Object.values(toneColors).map(tone => [tone.foreground, tone.background]),
  ...SOLID_FILLS.map(fill => ['onSolid', fill]),
  ['onAccent', 'accent'],
];

test.each(['light', 'dark'])('%s text has a contrast of 4.5:1', scheme => {
  const palette = palettes[scheme];

  const lowContrastPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5
  );

  expect(lowContrastPairs).toEqual([]);
});
