// Colour in two layers: the few fixed values, then the roles that screens use.

export const fills = {
  orange: '#EFA04E',
  deepOrange: '#E07042',
  sage: '#8E9A7C',
  /** Text and icons on any of the three fills. */
  ink: '#0A0A0A',
  black: '#000000',
  white: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
} as const;

/** The colours that text and icons can take. */
export type Tone =
  'text' | 'second' | 'faint' | 'accent' | 'danger' | 'calm' | 'onInverse' | 'onFill';

type Surface = 'page' | 'card' | 'raised' | 'inverse' | 'dangerWash';

export type Palette = Record<Tone | Surface | 'border' | 'outline', string>;

export const dayPalette: Palette = {
  page: '#FFFFFF',
  card: '#FAFAFA',
  raised: '#F0F0F0',
  inverse: fills.black,
  dangerWash: '#FCF1EC',
  border: '#E5E5E5',
  outline: '#D9D9D9',
  text: '#0A0A0A',
  second: '#666666',
  faint: '#6B6B6B',
  accent: '#A2590F',
  danger: '#B54A1E',
  calm: '#656F56',
  onInverse: fills.white,
  onFill: fills.ink,
};

export const nightPalette: Palette = {
  page: '#242424',
  card: '#2A2A2A',
  raised: '#383838',
  inverse: fills.white,
  dangerWash: '#3E2E28',
  border: '#333333',
  outline: '#4A4A4A',
  text: '#E5E5E5',
  second: '#B8B8B8',
  faint: '#A1A1A1',
  accent: '#EFA04E',
  danger: '#E58962',
  calm: '#9AA58A',
  onInverse: fills.black,
  onFill: fills.ink,
};
