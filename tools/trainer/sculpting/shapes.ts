import { createCurve } from '../math/curve';
import { clamp, lerp } from '../math/scalar';
import { getLength, type Triple } from '../math/vector';
import { smoothMax, type Field } from './field';

export type Sphere = readonly [x: number, y: number, z: number, radius: number];
export type LoftSection = readonly [y: number, halfWidth: number, frontZ: number, backZ: number];

const EPSILON = 1e-9;

export function createEllipsoid([centreX, centreY, centreZ]: Triple, [radiusX, radiusY, radiusZ]: Triple): Field {
  return (x, y, z) => {
    const unitX = (x - centreX) / radiusX;
    const unitY = (y - centreY) / radiusY;
    const unitZ = (z - centreZ) / radiusZ;
    const unitLength = getLength(unitX, unitY, unitZ);
    const slope = getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);
    return slope < EPSILON ? -Math.min(radiusX, radiusY, radiusZ) : (unitLength * (unitLength - 1)) / slope;
  };
}

/** A capsule that tapers from the sphere `start` to the sphere `end`. */
export function createCone(start: Sphere, end: Sphere): Field {
  const [startX, startY, startZ, startRadius] = start;
  const [axisX, axisY, axisZ, endRadius] = [end[0] - startX, end[1] - startY, end[2] - startZ, end[3]];
  const squaredLength = axisX * axisX + axisY * axisY + axisZ * axisZ;
  return (x, y, z) => {
    const along = clamp(((x - startX) * axisX + (y - startY) * axisY + (z - startZ) * axisZ) / squaredLength);
    const axisDistance = getLength(x - startX - axisX * along, y - startY - axisY * along, z - startZ - axisZ * along);
    return axisDistance - lerp(startRadius, endRadius, along);
  };
}

export function createRoundBox(centre: Triple, halfSize: Triple, radius: number): Field {
  return (x, y, z) => {
    const beyondX = Math.abs(x - centre[0]) - halfSize[0] + radius;
    const beyondY = Math.abs(y - centre[1]) - halfSize[1] + radius;
    const beyondZ = Math.abs(z - centre[2]) - halfSize[2] + radius;
    const outside = getLength(Math.max(beyondX, 0), Math.max(beyondY, 0), Math.max(beyondZ, 0));
    return outside + Math.min(Math.max(beyondX, beyondY, beyondZ), 0) - radius;
  };
}

/** Superellipse sections joined along Y. An `exponent` of 2 gives ellipses; a higher one is squarer. */
export function createLoft(sections: readonly LoftSection[], shape: { exponent: number; capRadius: number }): Field {
  const { exponent, capRadius } = shape;
  const getHalfWidth = createCurve(sections.map(([y, halfWidth]) => [y, halfWidth]));
  const getFront = createCurve(sections.map(([y, , front]) => [y, front]));
  const getBack = createCurve(sections.map(([y, , , back]) => [y, back]));
  const startY = sections[0]![0];
  const endY = sections[sections.length - 1]![0];
  return (x, y, z) => {
    const halfWidth = getHalfWidth(y);
    const front = getFront(y);
    const halfDepth = (front - getBack(y)) / 2;
    const unitX = Math.abs(x / halfWidth) + EPSILON;
    const unitZ = Math.abs((z - front + halfDepth) / halfDepth) + EPSILON;
    const unitLength = getLength(unitX, unitZ);
    const norm = exponent === 2 ? unitLength : (unitX ** exponent + unitZ ** exponent) ** (1 / exponent);
    const localRadius = getLength(unitX * halfWidth, unitZ * halfDepth) / unitLength;
    return smoothMax((norm - 1) * localRadius, Math.max(startY - y, y - endY), capRadius);
  };
}
