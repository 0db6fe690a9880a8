export type Triple = readonly [number, number, number];

/** Several times faster than `Math.hypot`, which guards against overflow. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function normalizeTriple([x, y, z]: Triple): Triple {
  const length = getLength(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

export function addScaled(origin: Triple, direction: Triple, scale: number): Triple {
  return [origin[0] + direction[0] * scale, origin[1] + direction[1] * scale, origin[2] + direction[2] * scale];
}

/** Reads element `index` of an array that packs three numbers per element. */
export function readTriple(packed: ArrayLike<number>, index: number): Triple {
  return [packed[index * 3]!, packed[index * 3 + 1]!, packed[index * 3 + 2]!];
}
