// A phone's picker, image editor and photo folder. Its files are sizes, and its uploads are real.
import { createMemoryFolder } from '../../../dev/preview/photos';
import { createMediaStore, type FileUpload } from '../../../src/api/mediaStore';
import type { Server } from '../../../src/services';

const JPEG_START = Buffer.from('ffd8ffe0', 'hex');

/** At a byte a pixel, which is what full quality takes here, it is a file of 12 MB. */
export const LARGE_PHOTO = { uri: 'file:///picked/car.jpg', width: 4032, height: 3024 };

export function aCamera() {
  const bytesByUri = new Map<string, number>();
  const folder = createMemoryFolder();
  const pick = jest.fn().mockResolvedValue(LARGE_PHOTO);
  const recoverPick = jest.fn().mockResolvedValue('cancelled');

  const toJpeg = jest.fn(async ({ size, quality }) => {
    const jpeg = {
      uri: `file:///made/${bytesByUri.size}.jpg`,
      bytes: Math.round(size.width * size.height * quality),
    };
    bytesByUri.set(jpeg.uri, jpeg.bytes);
    return jpeg;
  });
  const decode = jest.fn().mockResolvedValue({ ...LARGE_PHOTO, toJpeg, release() {} });

  const putFile = jest.fn(async ({ uri, url, headers }: FileUpload) => {
    const body = Buffer.concat([JPEG_START], bytesByUri.get(uri) ?? 0);
    const response = await fetch(url, { method: 'PUT', headers, body });
    return { status: response.status, body: await response.text() };
  });

  const services = (server: Server) => ({
    photos: {
      pick,
      recoverPick,
      decode,
      folderOf: () => folder,
      mediaStore: createMediaStore(server, putFile),
    },
  });
  return { services, pick, recoverPick, decode, toJpeg, putFile, folder };
}
