import { Quaternion, Vector3 } from 'three';
import { clamp } from '../math/scalar';
import { addScaled, getLength, type Triple } from '../math/vector';
import { TOWEL_STRAP, type Towel } from '../rig/props';
import { smoothMax, unite, type Field } from '../sculpting/field';
import { createCone, createRoundBox } from '../sculpting/shapes';
import { createGridSurface } from '../sculpting/surface';
import { padBounds } from './furniture';
import type { Mesh } from './mesh';
import { MeshBuilder, type Part } from './meshBuilder';

type StaticTowel = Exclude<Towel, { shape: 'strap' }>;

const TRIANGLE_COUNT = 4000;
/** A folded towel thicker than this shows two layers. */
const LAYER_THICKNESS = 0.02;
const ROLL_LAYER_THICKNESS = 0.018;
/** A gripped towel bunches into a rope. */
const STRAP_RADIUS = (TOWEL_STRAP.width + TOWEL_STRAP.thickness) / 4.6;
const STRAP_TAIL_LENGTH = 0.08;
const STRAP_SIDES = 14;
const CAP_ROWS = 4;
const STRAP_ROWS = 2 * CAP_ROWS + 12;

function createTowelPart(field: Field, center: Triple, halfSize: Triple): Part {
  const bounds = { minimum: addScaled(center, halfSize, -1), maximum: addScaled(center, halfSize, 1) };
  const cellSize = clamp(Math.min(...halfSize) / 4, 0.003, 0.005);
  return { field, material: 'towel', volume: padBounds(bounds, cellSize), triangleCount: TRIANGLE_COUNT };
}

export function createStaticTowel(towel: StaticTowel): Part {
  if (towel.shape === 'folded') {
    const [width, height, depth] = towel.size;
    const layerCenters = height > LAYER_THICKNESS ? [0.25, 0.75] : [0.5];
    const halfLayer = height / layerCenters.length / 2;
    const layers = layerCenters.map((level) =>
      createRoundBox([towel.x, height * level, towel.z], [width / 2, halfLayer, depth / 2], halfLayer * 0.95),
    );
    return createTowelPart(unite(layers), [towel.x, height / 2, towel.z], [width / 2, height / 2, depth / 2]);
  }
  const { centre, radius, length } = towel;
  const axisIndex = 'xyz'.indexOf(towel.axis);
  const roll: Field = (x, y, z) => {
    const offset = addScaled([x, y, z], centre, -1);
    const first = offset[(axisIndex + 1) % 3]!;
    const second = offset[(axisIndex + 2) % 3]!;
    const distance = getLength(first, second);
    const spiral = 0.002 * Math.sin((2 * Math.PI * distance) / ROLL_LAYER_THICKNESS + Math.atan2(first, second));
    return smoothMax(distance - radius, Math.abs(offset[axisIndex]!) - length / 2 + spiral, 0.015);
  };
  const getHalfSize = (axis: number) => (axis === axisIndex ? length / 2 : radius);
  return createTowelPart(roll, centre, [getHalfSize(0), getHalfSize(1), getHalfSize(2)]);
}

/** A rope through `points` that continues a little beyond both grips. */
export function buildStrap(points: readonly Vector3[]): Mesh {
  const builder = new MeshBuilder();
  points.slice(1).forEach((point, index) => {
    const direction = point.clone().sub(points[index]!).normalize();
    const start = points[index]!.clone().addScaledVector(direction, index === 0 ? -STRAP_TAIL_LENGTH : 0);
    const end = point.clone().addScaledVector(direction, index === points.length - 2 ? STRAP_TAIL_LENGTH : 0);
    const rotation = new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), direction);
    const surface = createGridSurface(STRAP_SIDES, STRAP_ROWS, (column, row) => {
      const along = clamp((row - CAP_ROWS) / (STRAP_ROWS - 2 * CAP_ROWS));
      const capRows = row - clamp(row, CAP_ROWS, STRAP_ROWS - CAP_ROWS);
      const polarAngle = ((1 - capRows / CAP_ROWS) * Math.PI) / 2;
      const offset = new Vector3().setFromSphericalCoords(
        STRAP_RADIUS,
        polarAngle,
        (2 * Math.PI * column) / STRAP_SIDES,
      );
      return offset.applyQuaternion(rotation).add(start.clone().lerp(end, along)).toArray();
    });
    const field = createCone([...start.toArray(), STRAP_RADIUS], [...end.toArray(), STRAP_RADIUS]);
    builder.addSurface(surface, { field, material: 'towel' });
  });
  return builder.build();
}
