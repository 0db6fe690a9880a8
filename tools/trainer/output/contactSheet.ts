import { packPixel } from '../rendering/rasterizer';
import { describeRawInput, runFfmpeg } from './ffmpeg';

const GUTTER = 2;
const WHITE = packPixel([255, 255, 255]);
const PNG_OUTPUT = ['-pix_fmt', 'rgb24', '-c:v', 'png', '-f', 'image2pipe', '-'];

/** Encodes rows of square RGBA cells, each `cellSize` pixels wide, as one PNG. */
export function encodeContactSheet(rows: Int32Array[][], cellSize: number): Promise<Buffer> {
  const pitch = cellSize + GUTTER;
  const width = Math.max(...rows.map((cells) => cells.length)) * pitch - GUTTER;
  const height = rows.length * pitch - GUTTER;
  const sheet = new Int32Array(width * height).fill(WHITE);
  rows.forEach((cells, row) =>
    cells.forEach((cell, column) => {
      for (let y = 0; y < cellSize; y++) {
        sheet.set(cell.subarray(y * cellSize, (y + 1) * cellSize), (row * pitch + y) * width + column * pitch);
      }
    }),
  );
  const input = [...describeRawInput('rgba', width, height), '-i', '-'];
  return runFfmpeg([...input, ...PNG_OUTPUT], [new Uint8Array(sheet.buffer)]);
}
