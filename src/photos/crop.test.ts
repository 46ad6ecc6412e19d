import * as fc from 'fast-check';

import { cropToShape, dragCorner, inPixels, moveCrop, WHOLE_PICTURE } from './crop';

const PORTRAIT = { width: 3024, height: 4032 };
const MIDDLE = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

it('cuts a wide shape from the middle of a tall picture', () => {
  const crop = cropToShape(PORTRAIT, { width: 16, height: 9 });

  expect(inPixels(crop, PORTRAIT)).toEqual({ x: 0, y: 1166, width: 3024, height: 1701 });
});

it('stops a moved frame at the edge, and keeps its size', () => {
  expect(moveCrop(MIDDLE, { x: 0.9, y: -0.9 })).toEqual({ ...MIDDLE, x: 0.5, y: 0 });
});

it('holds the opposite corner still while one is dragged', () => {
  const crop = dragCorner(MIDDLE, { x: 0, y: 0 }, { x: -0.25, y: 0.25 });

  expect(crop).toEqual({ x: 0, y: 0.5, width: 0.75, height: 0.25 });
});

it('does not let a corner be dragged past its opposite', () => {
  const crop = dragCorner(MIDDLE, { x: 1, y: 1 }, { x: -1, y: -1 });

  expect(crop).toEqual({ ...MIDDLE, width: 0.15, height: 0.15 });
});

it('stays inside the picture after any drags', () => {
  const side = fc.integer({ min: 1, max: 5000 });
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const edge = fc.constantFrom(0, 1);
  const drag = fc.record({
    corner: fc.option(fc.record({ x: edge, y: edge })),
    by: fc.record({ x: distance, y: distance }),
  });

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(drag), (picture, drags) => {
      const crop = drags.reduce(
        (from, { corner, by }) => (corner ? dragCorner(from, corner, by) : moveCrop(from, by)),
        WHOLE_PICTURE,
      );

      const { x, y, width, height } = inPixels(crop, picture);

      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(picture.width);
      expect(y + height).toBeLessThanOrEqual(picture.height);
    }),
    { seed: 1 },
  );
});
