import { normalizeTriple, type Triple } from '../math/vector';

/** A signed distance in metres: negative inside the shape. */
export type Field = (x: number, y: number, z: number) => number;

const GRADIENT_STEP = 0.001;

/** Cubic smooth minimum: the union of two shapes, filleted over `radius`. */
export function smoothMin(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * overlap * radius) / 6;
}

/** Cubic smooth maximum: the intersection of two shapes, rounded over `radius`. */
export function smoothMax(first: number, second: number, radius: number): number {
  return -smoothMin(-first, -second, radius);
}

export function uniteFields(fields: readonly Field[]): Field {
  return (x, y, z) => {
    let distance = Infinity;
    for (const field of fields) distance = Math.min(distance, field(x, y, z));
    return distance;
  };
}

/** Repeats the +X half of `field` on the -X side. */
export function mirrorField(field: Field): Field {
  return (x, y, z) => field(Math.abs(x), y, z);
}

export function computeGradient(field: Field, [x, y, z]: Triple): Triple {
  const step = GRADIENT_STEP;
  return [
    (field(x + step, y, z) - field(x - step, y, z)) / (2 * step),
    (field(x, y + step, z) - field(x, y - step, z)) / (2 * step),
    (field(x, y, z + step) - field(x, y, z - step)) / (2 * step),
  ];
}

export function computeNormal(field: Field, point: Triple): Triple {
  return normalizeTriple(computeGradient(field, point));
}
