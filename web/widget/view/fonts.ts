// Readex Pro, from our own server. A shadow root cannot declare a font, so it goes on the page,
// under a name that the page will not use. A browser fetches each file once it has text to draw.
import arabic from '@fontsource-variable/readex-pro/files/readex-pro-arabic-wght-normal.woff2';
import latin from '@fontsource-variable/readex-pro/files/readex-pro-latin-wght-normal.woff2';

const FILES = [
  { file: latin, unicodeRange: 'U+0-FF, U+2010-2027' },
  { file: arabic, unicodeRange: 'U+600-6FF, U+200C-200F' },
];

export function addFonts(scriptUrl: string): void {
  for (const { file, unicodeRange } of FILES) {
    const source = `url("${new URL(file, scriptUrl).href}")`;
    const descriptors: FontFaceDescriptors = { unicodeRange, weight: '160 700', display: 'swap' };
    document.fonts.add(new FontFace('MiftahReadex', source, descriptors));
  }
}
