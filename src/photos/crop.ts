// The arithmetic of cropping. A crop is a rectangle in fractions of the upright picture, so it means
// the same on the screen as in pixels.
import type { Rect, Size } from '../services/photos';

export const WHOLE_PICTURE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** The least that a dragged corner leaves of each side. */
const SMALLEST_SIDE = 0.15;

export interface Point {
  x: number;
  y: number;
}

/** 0 is the left or the top, and 1 the right or the bottom. */
export interface Corner {
  x: 0 | 1;
  y: 0 | 1;
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

/** The largest size of the same shape inside `bounds`. */
export function fitInside({ width, height }: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

/** The largest centred crop of a shape such as 16 by 9. */
export function cropToShape(picture: Size, shape: Size): Rect {
  const fitted = fitInside(shape, picture);
  const width = fitted.width / picture.width;
  const height = fitted.height / picture.height;
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

export function moveCrop(crop: Rect, by: Point): Rect {
  return {
    ...crop,
    x: clamp(crop.x + by.x, 0, 1 - crop.width),
    y: clamp(crop.y + by.y, 0, 1 - crop.height),
  };
}

function dragEdge(start: number, length: number, edge: 0 | 1, by: number): [number, number] {
  const end = start + length;
  const shortest = Math.min(SMALLEST_SIDE, length);
  if (edge === 1) return [start, clamp(length + by, shortest, 1 - start)];
  const movedStart = clamp(start + by, 0, end - shortest);
  return [movedStart, end - movedStart];
}

/** The opposite corner stays where it is. */
export function dragCorner(crop: Rect, corner: Corner, by: Point): Rect {
  const [x, width] = dragEdge(crop.x, crop.width, corner.x, by.x);
  const [y, height] = dragEdge(crop.y, crop.height, corner.y, by.y);
  return { x, y, width, height };
}

/** Whole numbers that never reach outside the picture, which Android would refuse. */
export function inPixels(crop: Rect, picture: Size): Rect {
  const width = clamp(Math.round(crop.width * picture.width), 1, picture.width);
  const height = clamp(Math.round(crop.height * picture.height), 1, picture.height);
  return {
    x: clamp(Math.round(crop.x * picture.width), 0, picture.width - width),
    y: clamp(Math.round(crop.y * picture.height), 0, picture.height - height),
    width,
    height,
  };
}
