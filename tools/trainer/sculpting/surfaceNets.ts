import { clamp } from '../math/scalar';
import { addScaled, getLength, type Triple } from '../math/vector';
import { computeGradient, type Field } from './field';
import type { Surface } from './surface';

export interface SamplingVolume {
  minimum: Triple;
  maximum: Triple;
  cellSize: number;
}

interface SampledGrid {
  values: Float32Array;
  strides: Triple;
  /** Indices of the cells that are close enough to the surface to contain it. */
  nearCells: number[];
}

const BLOCK_SIZE = 4;
const NARROW_BAND_CELLS = 7;
const PADDING_CELLS = 3.3;
const AXES = [0, 1, 2] as const;
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7].map((bits): Triple => [bits & 1, (bits >> 1) & 1, bits >> 2]);
const CELL_EDGES = CORNERS.flatMap((corner) => AXES.filter((axis) => !corner[axis]).map((axis) => ({ corner, axis })));

/** A volume with enough cells around `bounds` for the surface to close. */
export function padBounds(bounds: { minimum: Triple; maximum: Triple }, cellSize: number): SamplingVolume {
  const padding = PADDING_CELLS * cellSize;
  return {
    minimum: addScaled(bounds.minimum, [1, 1, 1], -padding),
    maximum: addScaled(bounds.maximum, [1, 1, 1], padding),
    cellSize,
  };
}

/** Evaluates `field` at every grid point of the blocks near the surface, and once for each other block. */
function sampleGrid(field: Field, { minimum, maximum, cellSize }: SamplingVolume): SampledGrid {
  const countPoints = (axis: 0 | 1 | 2) =>
    Math.ceil(((maximum[axis] - minimum[axis]) / cellSize + 1) / BLOCK_SIZE) * BLOCK_SIZE;
  const [countX, countY, countZ] = [countPoints(0), countPoints(1), countPoints(2)];
  const values = new Float32Array(countX * countY * countZ);
  const nearCells: number[] = [];
  const sampleField: Field = (x, y, z) =>
    field(minimum[0] + x * cellSize, minimum[1] + y * cellSize, minimum[2] + z * cellSize);

  const sampleBlock = (startX: number, startY: number, startZ: number) => {
    const middle = (BLOCK_SIZE - 1) / 2;
    const centreValue = sampleField(startX + middle, startY + middle, startZ + middle);
    const isNear = Math.abs(centreValue) < cellSize * NARROW_BAND_CELLS;
    for (let z = startZ; z < startZ + BLOCK_SIZE; z++) {
      for (let y = startY; y < startY + BLOCK_SIZE; y++) {
        for (let x = startX; x < startX + BLOCK_SIZE; x++) {
          const index = x + (y + z * countY) * countX;
          values[index] = isNear ? sampleField(x, y, z) : centreValue;
          if (isNear && x < countX - 1 && y < countY - 1 && z < countZ - 1) nearCells.push(index);
        }
      }
    }
  };
  for (let z = 0; z < countZ; z += BLOCK_SIZE) {
    for (let y = 0; y < countY; y += BLOCK_SIZE) {
      for (let x = 0; x < countX; x += BLOCK_SIZE) sampleBlock(x, y, z);
    }
  }
  return { values, strides: [1, countX, countX * countY], nearCells };
}

/** The mean of the zero crossings on a cell's edges in grid coordinates, or undefined if there are none. */
function findCellVertex({ values, strides }: SampledGrid, cell: number): Triple | undefined {
  const sum: [number, number, number] = [0, 0, 0];
  let crossingCount = 0;
  for (const { corner, axis } of CELL_EDGES) {
    const start = cell + corner[0] + corner[1] * strides[1] + corner[2] * strides[2];
    const startValue = values[start]!;
    const endValue = values[start + strides[axis]]!;
    if (startValue < 0 === endValue < 0) continue;
    for (const component of AXES) sum[component] += corner[component];
    sum[axis] += startValue / (startValue - endValue);
    crossingCount++;
  }
  if (crossingCount === 0) return undefined;
  const origin: Triple = [
    cell % strides[1],
    Math.floor((cell % strides[2]) / strides[1]),
    Math.floor(cell / strides[2]),
  ];
  return addScaled(origin, sum, 1 / crossingCount);
}

function projectOntoSurface(field: Field, point: Triple, maximumStep: number): Triple {
  const gradient = computeGradient(field, point);
  const newtonStep = field(...point) / (getLength(...gradient) ** 2 + 1e-6);
  return addScaled(point, gradient, -clamp(newtonStep, -maximumStep, maximumStep));
}

/** Triangulates the zero level set of `field` with narrow-band surface nets. */
export function extractSurface(field: Field, volume: SamplingVolume): Surface {
  const grid = sampleGrid(field, volume);
  const { values, strides } = grid;
  const surface: Surface = { positions: [], indices: [] };
  const vertexByCell = new Map<number, number>();
  for (const cell of grid.nearCells) {
    const gridPoint = findCellVertex(grid, cell);
    if (!gridPoint) continue;
    vertexByCell.set(cell, vertexByCell.size);
    const point = addScaled(volume.minimum, gridPoint, volume.cellSize);
    surface.positions.push(...projectOntoSurface(field, point, volume.cellSize / 2));
  }
  for (const [cell, first] of vertexByCell) {
    for (const axis of AXES) {
      const isInside = values[cell]! < 0;
      if (isInside === values[cell + strides[axis]]! < 0) continue;
      const nextStride = strides[(axis + 1) % 3]!;
      const lastStride = strides[(axis + 2) % 3]!;
      const second = vertexByCell.get(cell - nextStride);
      const third = vertexByCell.get(cell - nextStride - lastStride);
      const fourth = vertexByCell.get(cell - lastStride);
      if (second === undefined || third === undefined || fourth === undefined) continue;
      if (isInside) surface.indices.push(first, second, third, first, third, fourth);
      else surface.indices.push(first, third, second, first, fourth, third);
    }
  }
  return surface;
}
