import { MAX_PHOTO_BYTES } from '../../domain/limits';
import { WHOLE_PICTURE } from './crop';
import { preparePhoto } from './preparePhoto';

/** Its JPEGs are named for their size and quality. */
function aBitmap(width: number, height: number, bytesAt = (_quality: number) => 1000) {
  return {
    width,
    height,
    toJpeg: async ({ size, quality }) => ({
      uri: `${size.width}x${size.height} at ${quality}`,
      bytes: bytesAt(quality),
    }),
    release() {},
  };
}

it.each([
  [4032, 3024, '2048x1536'],
  [3024, 4032, '1536x2048'],
  [4096, 1, '2048x1'],
])('shrinks %ix%i to %s', async (width, height, size) => {
  expect(await preparePhoto(aBitmap(width, height), WHOLE_PICTURE)).toBe(`${size} at 0.8`);
});

it('does not enlarge a small picture', async () => {
  expect(await preparePhoto(aBitmap(640, 480), WHOLE_PICTURE)).toBe('640x480 at 0.8');
});

it('measures the long edge after the crop', async () => {
  const band = { x: 0, y: 0.5, width: 1, height: 0.25 };

  expect(await preparePhoto(aBitmap(3000, 4000), band)).toBe('2048x683 at 0.8');
});

it('lowers the quality until the file is under the limit', async () => {
  const gravel = aBitmap(2048, 2048, (quality) => MAX_PHOTO_BYTES - (quality < 0.8 ? 1 : 0));

  expect(await preparePhoto(gravel, WHOLE_PICTURE)).toBe('2048x2048 at 0.6');
});

it('refuses a picture that no quality brings under the limit', async () => {
  const noise = aBitmap(2048, 2048, () => MAX_PHOTO_BYTES);

  await expect(preparePhoto(noise, WHOLE_PICTURE)).rejects.toThrow('too large');
});
