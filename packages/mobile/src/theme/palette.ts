// Interface colours. Text keeps a contrast of 4.5:1 on the surfaces it uses.

export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  banner: '#0761E0',
  sos: '#D70015',
  sosDeep: '#AB0011',
  onSolid: '#FFFFFF',
  onSolidTrack: '#FFFFFF40',
  avatarViolet: '#6747C7',
  avatarTeal: '#0B7480',
  avatarSlate: '#505D75',
  sceneRoad: '#505D75',
  sceneTyre: '#111114',
  transparent: 'transparent',
};

export const lightPalette = {
  ...sharedColors,
  background: '#FCFCFC',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  skeleton: '#E9E9EE',
  border: '#E5E5E5',
  handle: '#C7C7CC',
  text: '#111114',
  textSecondary: '#6A6A6A',
  accent: '#0761E0',
  onAccent: '#FFFFFF',
  accentSoft: '#E9F1FE',
  stepLine: '#B9D5FB',
  danger: '#D70015',
  dangerSoft: '#FFF0F0',
  success: '#15753A',
  successSoft: '#E7F6EC',
  warning: '#955400',
  warningSoft: '#FFF3DC',
  rating: '#C77700',
  floatingSurface: '#FFFFFF',
  scrim: '#00000073',
  sceneGrass: '#A8D8B0',
  sceneSun: '#FFD66B',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...sharedColors,
  background: '#1C1C1E',
  card: '#242426',
  fill: '#2C2C2E',
  skeleton: '#38383B',
  border: '#48484A',
  handle: '#636366',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  accent: '#4DA3FF',
  onAccent: '#06172B',
  accentSoft: '#1B2F47',
  stepLine: '#2F5783',
  danger: '#FF7B72',
  dangerSoft: '#3F2223',
  success: '#4CD77B',
  successSoft: '#1B3325',
  warning: '#FFB840',
  warningSoft: '#3A2E18',
  rating: '#FFB840',
  floatingSurface: '#2C2C2E',
  scrim: '#000000A6',
  sceneGrass: '#24493A',
  sceneSun: '#E8ECF5',
};

export const palettes: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: darkPalette,
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
