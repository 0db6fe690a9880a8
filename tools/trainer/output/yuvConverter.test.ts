import { packPixel } from '../rendering/rasterizer';
import { createYuvConverter } from './yuvConverter';

describe('createYuvConverter', () => {
  test.each([
    { name: 'black', color: [0, 0, 0], expected: [16, 128, 128] },
    { name: 'white', color: [255, 255, 255], expected: [235, 128, 128] },
    { name: 'red', color: [255, 0, 0], expected: [63, 102, 240] },
    { name: 'blue', color: [0, 0, 255], expected: [32, 240, 118] },
  ] as const)('gives the BT.709 values of $name', ({ color, expected }) => {
    const planes = createYuvConverter(2)(new Int32Array(4).fill(packPixel(color)));

    expect([...planes.subarray(3)]).toEqual(expected);
  });

  test('converts a changed frame as if it were the first', () => {
    const pixels = new Int32Array(16).fill(packPixel([228, 237, 238]));
    const convert = createYuvConverter(4);
    convert(pixels);

    pixels[15] = packPixel([60, 210, 170]);

    expect(convert(pixels)).toEqual(createYuvConverter(4)(pixels));
  });
});
