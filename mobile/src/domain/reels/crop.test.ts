import fc from 'fast-check';
import { getCropRect, getFrameSize } from './crop';
import { ASPECT_RATIOS } from './reelProject';

const rotatedFrame = getFrameSize({ encodedWidth: 1920, encodedHeight: 1080, rotationDegrees: 90 });

test('a rotated 1920×1080 video needs no crop at 9:16', () => {
  expect(getCropRect(rotatedFrame, '9:16', 0.5)).toEqual({ x: 0, y: 0, width: 1080, height: 1920 });
});

test('the centred square of a rotated 1920×1080 video starts at y 420', () => {
  expect(getCropRect(rotatedFrame, '1:1', 0.5)).toEqual({
    x: 0,
    y: 420,
    width: 1080,
    height: 1080,
  });
});

test('the crop lies inside the frame and spans one of its axes', () => {
  const edges = fc.integer({ min: 16, max: 8192 });
  fc.assert(
    fc.property(
      fc.record({ width: edges, height: edges }),
      fc.constantFrom(...ASPECT_RATIOS),
      fc.nat(1000),
      (frame, aspect, positionPerMille) => {
        const { x, y, width, height } = getCropRect(frame, aspect, positionPerMille / 1000);
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(frame.width);
        expect(y + height).toBeLessThanOrEqual(frame.height);
        expect(width === frame.width || height === frame.height).toBe(true);
      },
    ),
  );
});
