// Turns any picked picture into a JPEG that WhatsApp takes.
import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE_PX } from '../../domain/limits';
import type { Bitmap, Rect, Size } from '../services/photos';
import { inPixels } from './crop';

/** The first nearly always fits. Fine detail, such as gravel, can need the next. */
const QUALITIES = [0.8, 0.6, 0.4];

function sizeToSend({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Resolves to the new file's URI. */
export async function preparePhoto(bitmap: Bitmap, chosen: Rect): Promise<string> {
  const crop = inPixels(chosen, bitmap);
  for (const quality of QUALITIES) {
    const { uri, bytes } = await bitmap.toJpeg({ crop, size: sizeToSend(crop), quality });
    if (bytes < MAX_PHOTO_BYTES) return uri;
  }
  throw new Error('The photo is too large at every quality.');
}
