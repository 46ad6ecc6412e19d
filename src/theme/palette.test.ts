import { dayPalette, fills, nightPalette } from './palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['text', 'second', 'faint', 'accent', 'danger', 'calm'];
const PAIRS = [
  ...TONES.flatMap((tone) => ['page', 'card', 'raised'].map((surface) => [tone, surface])),
  ['danger', 'dangerWash'],
  ['onInverse', 'inverse'],
  ['onFill', 'orange'],
  ['onFill', 'deepOrange'],
  ['onFill', 'sage'],
];

describe.each([
  ['light', { ...fills, ...dayPalette }],
  ['dark', { ...fills, ...nightPalette }],
])('in the %s theme', (_name, colours) => {
  it.each(PAIRS)('%s on %s has a contrast of at least 4.5', (tone, surface) => {
    expect(contrast(colours[tone], colours[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
