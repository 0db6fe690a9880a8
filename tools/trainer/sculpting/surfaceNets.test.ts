import { Triangle, Vector3 } from 'three';
import { readTriple } from '../math/vector';
import { createEllipsoid } from './shapes';
import { splitSurface } from './splitSurface';
import type { Surface } from './surface';
import { extractSurface } from './surfaceNets';

const RADIUS = 0.1;
const sphere = extractSurface(createEllipsoid([0, 0, 0], [RADIUS, RADIUS, RADIUS]), {
  minimum: [-0.153, -0.153, -0.153],
  maximum: [0.15, 0.15, 0.15],
  cellSize: 0.01,
});

function getTriangles({ positions, indices }: Surface) {
  return Array.from({ length: indices.length / 3 }, (_unused, index) => {
    const corners = readTriple(indices, index).map((vertex) => new Vector3().fromArray(positions, vertex * 3));
    return new Triangle(...corners);
  });
}

function findOpenEdges({ indices }: Surface) {
  const edges = indices.map((start, offset) => [start, indices[offset % 3 === 2 ? offset - 2 : offset + 1]]);
  const keys = new Set(edges.map(([start, end]) => `${start}/${end}`));
  return edges.filter(([start, end]) => !keys.has(`${end}/${start}`));
}

describe('extractSurface', () => {
  test('places every vertex on the surface', () => {
    const errors = getTriangles(sphere).map((triangle) => Math.abs(triangle.a.length() - RADIUS));

    expect(Math.max(...errors)).toBeLessThan(1e-4);
  });

  test('covers the area of the shape', () => {
    const area = getTriangles(sphere).reduce((sum, triangle) => sum + triangle.getArea(), 0);

    expect(area / (4 * Math.PI * RADIUS ** 2)).toBeCloseTo(1, 1);
  });

  test('leaves no holes', () => {
    expect(findOpenEdges(sphere)).toEqual([]);
  });

  test('winds every triangle to face outwards', () => {
    const inward = getTriangles(sphere).filter((triangle) => triangle.getNormal(new Vector3()).dot(triangle.a) < 0);

    expect(inward).toEqual([]);
  });
});

describe('splitSurface', () => {
  const CUT_HEIGHT = 0.031;
  const { surface, origins } = splitSurface(sphere, (_x, y) => y - CUT_HEIGHT);

  test('leaves each triangle wholly on its reported side of the contour', () => {
    const misplaced = getTriangles(surface).filter((triangle, index) =>
      [triangle.a, triangle.b, triangle.c].some(
        ({ y }) => (y - CUT_HEIGHT) * (origins[index]!.isInside ? 1 : -1) > 1e-9,
      ),
    );

    expect(misplaced).toEqual([]);
  });

  test('opens no crack along the contour', () => {
    expect(findOpenEdges(surface)).toEqual([]);
  });
});
