import { describeRawInput, runFfmpeg } from './ffmpeg';

const GUTTER = 2;
const WHITE = -1;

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
  return runFfmpeg(
    [
      ...describeRawInput('rgba', width, height),
      '-i',
      '-',
      '-pix_fmt',
      'rgb24',
      '-c:v',
      'png',
      '-f',
      'image2pipe',
      '-',
    ],
    [new Uint8Array(sheet.buffer)],
  );
}
