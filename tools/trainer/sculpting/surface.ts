import type { Triple } from '../math/vector';

/** Triangles without attributes. Front faces wind counter-clockwise. */
export interface Surface {
  positions: number[];
  indices: number[];
}

/** A grid of `columnCount` by `rowCount` quads. It faces the viewer when columns run right and rows run up. */
export function createGridSurface(
  columnCount: number,
  rowCount: number,
  getPosition: (column: number, row: number) => Triple,
): Surface {
  const surface: Surface = { positions: [], indices: [] };
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      surface.positions.push(...getPosition(column, row));
      if (column === columnCount || row === rowCount) continue;
      const lower = row * (columnCount + 1) + column;
      const upper = lower + columnCount + 1;
      surface.indices.push(lower, lower + 1, upper + 1, lower, upper + 1, upper);
    }
  }
  return surface;
}
