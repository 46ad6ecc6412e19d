import { PHOTO_LONG_EDGE_PX } from '../../domain/limits';

const JPEG_QUALITY = 0.85;

/** Bytes and not a Blob, which Safari's private windows cannot store. */
export interface Photo {
  bytes: ArrayBuffer;
  type: string;
}

/** An upright JPEG of a size to send, without the camera's record of where it was taken. */
export async function preparePhoto(file: Blob): Promise<Photo> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height));
  const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');

  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: await jpeg.arrayBuffer(), type: jpeg.type };
}
