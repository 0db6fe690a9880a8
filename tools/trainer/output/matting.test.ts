import { extractAlpha, findContentBounds } from './matting';

test('extractAlpha recovers the colour and opacity of a translucent pixel', () => {
  const rgba = extractAlpha(Uint8Array.of(40, 20, 0, 255), Uint8Array.of(244, 224, 204, 255));

  expect([...rgba]).toEqual([200, 100, 0, 51]);
});

test('findContentBounds encloses the visible pixels', () => {
  const size = 4;
  const rgba = new Uint8ClampedArray(size * size * 4);
  for (const pixel of [1 * size + 1, 3 * size + 2]) rgba[pixel * 4 + 3] = 255;

  expect(findContentBounds(rgba, size)).toEqual({ left: 1, top: 1, width: 2, height: 3 });
});
