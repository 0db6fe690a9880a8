import type { Triple } from '../math/vector';
import { DirtySpans, type Span } from './dirtySpans';

/** Per vertex, `screen` holds x and y in pixels and inverse depth, and `colors` holds sRGB from 0 to 255. */
export interface ShadedTriangles {
  screen: Float32Array;
  colors: Float32Array;
  /** Front-facing triangles only. */
  indices: Uint32Array;
}

const FIXED_POINT_ONE = 0x10000;
/** A sample is 0xCCBBGGRR, where CC counts coverage; two of its bytes are summed per addition. */
const COVERED = 0x01000000;
const ALTERNATE_BYTES = 0x00ff00ff;
const OPAQUE = 0xff000000;

export function packPixel([red, green, blue]: Triple): number {
  return red | (green << 8) | (blue << 16) | OPAQUE;
}

/** A depth-buffered Gouraud rasterizer for a square image, with `supersampling` squared samples per pixel. */
export class Rasterizer {
  private readonly width: number;
  private readonly samples: Int32Array;
  private readonly depths: Float32Array;
  /** The columns of samples that were drawn in each row of pixels. */
  private readonly dirtySpans: DirtySpans;
  /** Each row of samples within a pixel is shifted sideways, which smooths upright edges at no cost. */
  private readonly staggers: Float64Array;

  constructor(
    private readonly size: number,
    private readonly supersampling: number,
  ) {
    this.width = size * supersampling;
    this.samples = new Int32Array(this.width ** 2);
    this.depths = new Float32Array(this.width ** 2);
    this.dirtySpans = new DirtySpans(size, this.width);
    this.staggers = Float64Array.from(
      { length: this.width },
      (_unused, row) => ((row % supersampling) + 0.5) / supersampling - 0.5,
    );
  }

  drawTriangles(triangles: ShadedTriangles): void {
    for (let offset = 0; offset < triangles.indices.length; offset += 3) this.drawTriangle(triangles, offset);
  }

  /** Averages the samples over `pixels` (RGBA) and clears them for the next frame. */
  resolveOnto(pixels: Int32Array): void {
    this.flushRows((y, columns) => this.resolveRow(pixels, y, columns));
  }

  /** Blends `pixels` towards `color` (0xBBGGRR) by each sample's red, as an opacity. `supersampling` must be 1. */
  tintOnto(pixels: Int32Array, color: number): void {
    const { samples, size } = this;
    this.flushRows((y, [startX, endX]) => {
      for (let index = y * size + startX; index < y * size + endX; index++) {
        const opacity = samples[index]! & 0xff;
        if (opacity === 0) continue;
        const background = pixels[index]!;
        const blueAndRed =
          (background & ALTERNATE_BYTES) * (256 - opacity) + (color & ALTERNATE_BYTES) * opacity + 0x800080;
        const green = (background & 0xff00) * (256 - opacity) + (color & 0xff00) * opacity + 0x8000;
        pixels[index] = ((blueAndRed >>> 8) & ALTERNATE_BYTES) | ((green >>> 8) & 0xff00) | OPAQUE;
      }
    });
  }

  private flushRows(readRow: (y: number, columns: Span) => void): void {
    const { width, supersampling } = this;
    this.dirtySpans.drainSpans((y, [start, end]) => {
      readRow(y, [Math.floor(start / supersampling), Math.ceil(end / supersampling)]);
      for (let rowOffset = y * supersampling * width; rowOffset < (y + 1) * supersampling * width; rowOffset += width) {
        this.samples.fill(0, rowOffset + start, rowOffset + end);
        this.depths.fill(0, rowOffset + start, rowOffset + end);
      }
    });
  }

  private resolveRow(pixels: Int32Array, y: number, [startX, endX]: Span): void {
    const { width, supersampling, size, samples } = this;
    const sampleCount = supersampling * supersampling;
    const weight = 1 / sampleCount;
    for (let x = startX; x < endX; x++) {
      let blueAndRed = 0;
      let coverageAndGreen = 0;
      for (let row = 0, first = (y * width + x) * supersampling; row < supersampling; row++, first += width) {
        for (let index = first; index < first + supersampling; index++) {
          blueAndRed += samples[index]! & ALTERNATE_BYTES;
          coverageAndGreen += (samples[index]! >> 8) & ALTERNATE_BYTES;
        }
      }
      if (coverageAndGreen === 0) continue;
      const uncoveredCount = sampleCount - (coverageAndGreen >> 16);
      const background = pixels[y * size + x]!;
      blueAndRed += (background & ALTERNATE_BYTES) * uncoveredCount;
      const green = (coverageAndGreen & 0xffff) + ((background >> 8) & 0xff) * uncoveredCount;
      pixels[y * size + x] =
        ((blueAndRed & 0xffff) * weight + 0.5) |
        ((green * weight + 0.5) << 8) |
        (((blueAndRed >> 16) * weight + 0.5) << 16) |
        OPAQUE;
    }
  }

  // The renderer's innermost loop: it allocates nothing and steps colours in 16.16 fixed point.
  private drawTriangle({ screen, colors, indices }: ShadedTriangles, offset: number): void {
    const { width, supersampling, samples, depths, dirtySpans, staggers } = this;
    const first = indices[offset]! * 3;
    const second = indices[offset + 1]! * 3;
    const third = indices[offset + 2]! * 3;
    const isFirstHigher = screen[first + 1]! <= screen[second + 1]!;
    const higher = isFirstHigher ? first : second;
    const lower = isFirstHigher ? second : first;
    const top = screen[third + 1]! < screen[higher + 1]! ? third : higher;
    const bottom = screen[third + 1]! >= screen[lower + 1]! ? third : lower;
    const middle = first + second + third - top - bottom;

    const topY = screen[top + 1]! * supersampling - 0.5;
    const middleY = screen[middle + 1]! * supersampling - 0.5;
    const bottomY = screen[bottom + 1]! * supersampling - 0.5;
    const startRow = Math.max(Math.ceil(topY), 0) | 0;
    const endRow = Math.min(Math.ceil(bottomY), width) | 0;
    if (startRow >= endRow) return;
    const topX = screen[top]! * supersampling - 0.5;
    const middleX = screen[middle]! * supersampling - 0.5;
    const bottomX = screen[bottom]! * supersampling - 0.5;
    const longSlope = (bottomX - topX) / (bottomY - topY);
    const upperSlope = (middleX - topX) / (middleY - topY);
    const lowerSlope = (bottomX - middleX) / (bottomY - middleY);

    // Each attribute changes by a "rise" per row along the long edge and by a "step" per sample along a row.
    const perRow = 1 / (bottomY - topY);
    const middleRows = middleY - topY;
    const perColumn = 1 / (middleX - topX - middleRows * longSlope);
    const topDepth = screen[top + 2]!;
    const depthRise = (screen[bottom + 2]! - topDepth) * perRow;
    const depthStep = (screen[middle + 2]! - topDepth - depthRise * middleRows) * perColumn;
    const topRed = colors[top]!;
    const redRise = (colors[bottom]! - topRed) * perRow;
    const redStep = (colors[middle]! - topRed - redRise * middleRows) * perColumn;
    const topGreen = colors[top + 1]!;
    const greenRise = (colors[bottom + 1]! - topGreen) * perRow;
    const greenStep = (colors[middle + 1]! - topGreen - greenRise * middleRows) * perColumn;
    const topBlue = colors[top + 2]!;
    const blueRise = (colors[bottom + 2]! - topBlue) * perRow;
    const blueStep = (colors[middle + 2]! - topBlue - blueRise * middleRows) * perColumn;
    const fixedRedStep = (redStep * FIXED_POINT_ONE) | 0;
    const fixedGreenStep = (greenStep * FIXED_POINT_ONE) | 0;
    const fixedBlueStep = (blueStep * FIXED_POINT_ONE) | 0;

    for (let row = startRow; row < endRow; row++) {
      const rows = row - topY;
      const stagger = staggers[row]!;
      const longX = topX + rows * longSlope - stagger;
      const shortX = (row < middleY ? topX + rows * upperSlope : middleX + (row - middleY) * lowerSlope) - stagger;
      const start = Math.max(Math.ceil(perColumn > 0 ? longX : shortX) | 0, 0);
      const end = Math.min(Math.ceil(perColumn > 0 ? shortX : longX) | 0, width);
      if (start >= end) continue;
      dirtySpans.includeSpan((row / supersampling) | 0, start, end);
      const columns = start - longX;
      let depth = topDepth + depthRise * rows + depthStep * columns;
      let red = ((topRed + redRise * rows + redStep * columns + 0.5) * FIXED_POINT_ONE) | 0;
      let green = ((topGreen + greenRise * rows + greenStep * columns + 0.5) * FIXED_POINT_ONE) | 0;
      let blue = ((topBlue + blueRise * rows + blueStep * columns + 0.5) * FIXED_POINT_ONE) | 0;
      for (let index = row * width + start, endIndex = row * width + end; index < endIndex; index++) {
        if (depth > depths[index]!) {
          depths[index] = depth;
          samples[index] = ((red >> 16) & 0xff) | ((green >> 8) & 0xff00) | (blue & 0xff0000) | COVERED;
        }
        depth += depthStep;
        red = (red + fixedRedStep) | 0;
        green = (green + fixedGreenStep) | 0;
        blue = (blue + fixedBlueStep) | 0;
      }
    }
  }
}
