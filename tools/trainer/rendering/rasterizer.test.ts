import type { Triple } from '../math/vector';
import { packPixel, Rasterizer } from './rasterizer';

const SIZE = 8;
const BLACK: Triple = [0, 0, 0];
const RED: Triple = [200, 0, 0];
const BLUE: Triple = [0, 0, 200];

/** A full-height rectangle from the left edge to `right`. */
function createRectangle(leftColor: Triple, { rightColor = leftColor, right = SIZE, inverseDepth = 1 } = {}) {
  return {
    screen: Float32Array.of(
      0,
      0,
      inverseDepth,
      0,
      SIZE,
      inverseDepth,
      right,
      SIZE,
      inverseDepth,
      right,
      0,
      inverseDepth,
    ),
    colors: Float32Array.of(...leftColor, ...leftColor, ...rightColor, ...rightColor),
    indices: Uint32Array.of(0, 1, 2, 0, 2, 3),
  };
}

function render(rectangles: ReturnType<typeof createRectangle>[], rasterizer = new Rasterizer(SIZE, 2)) {
  const pixels = new Int32Array(SIZE * SIZE).fill(packPixel(BLACK));
  for (const rectangle of rectangles) rasterizer.drawTriangles(rectangle);
  rasterizer.resolveOnto(pixels);
  return [...pixels];
}

function getRedsOfRow(pixels: number[], row: number) {
  return pixels.slice(row * SIZE, (row + 1) * SIZE).map((pixel) => pixel & 0xff);
}

describe('Rasterizer', () => {
  test('leaves no gap between adjoining triangles', () => {
    expect(new Set(render([createRectangle(RED)]))).toEqual(new Set([packPixel(RED)]));
  });

  test('shows the nearer surface in either drawing order', () => {
    const near = createRectangle(RED, { inverseDepth: 2 });
    const far = createRectangle(BLUE);

    expect([render([near, far])[0], render([far, near])[0]]).toEqual([packPixel(RED), packPixel(RED)]);
  });

  test('blends a partly covered pixel with the background', () => {
    expect(getRedsOfRow(render([createRectangle(RED, { right: 2.25 })]), 3)).toEqual([200, 200, 50, 0, 0, 0, 0, 0]);
  });

  test('interpolates vertex colours at pixel centres', () => {
    const pixels = render([createRectangle(BLACK, { rightColor: [128, 0, 0] })]);

    expect(getRedsOfRow(pixels, 3)).toEqual([8, 24, 40, 56, 72, 88, 104, 120]);
  });

  test('clips at the right edge without wrapping into the next row', () => {
    const pixels = render([createRectangle(BLACK, { rightColor: [240, 0, 0], right: 3 * SIZE })]);

    expect(getRedsOfRow(pixels, 3)[0]).toBe(5);
  });

  test('keeps nothing of the previous frame', () => {
    const rasterizer = new Rasterizer(SIZE, 2);
    render([createRectangle(RED, { inverseDepth: 2 })], rasterizer);

    expect(render([createRectangle(BLUE, { right: 4 })], rasterizer)).toEqual(
      render([createRectangle(BLUE, { right: 4 })]),
    );
  });

  test('tints pixels by the opacity in the red channel', () => {
    const rasterizer = new Rasterizer(SIZE, 1);
    const pixels = new Int32Array(SIZE * SIZE).fill(packPixel(RED));
    rasterizer.drawTriangles(createRectangle([128, 0, 0]));

    rasterizer.tintOnto(pixels, packPixel(BLUE));

    expect(pixels[0]).toBe(packPixel([100, 0, 100]));
  });
});
