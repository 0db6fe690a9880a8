import { clamp } from '../math/scalar';
import { addScaled, getLength, type Triple } from '../math/vector';
import type { Towel } from '../rig/props';
import { smoothMax, uniteFields, type Field } from '../sculpting/field';
import { createRoundBox } from '../sculpting/shapes';
import { padBounds } from '../sculpting/surfaceNets';
import type { Part } from './meshBuilder';

type StaticTowel = Exclude<Towel, { shape: 'strap' }>;

const TRIANGLE_COUNT = 4000;
/** A folded towel thicker than this shows two layers. */
const LAYER_THICKNESS = 0.02;
const ROLL_LAYER_THICKNESS = 0.018;

function createTowelPart(field: Field, centre: Triple, halfSize: Triple): Part {
  const bounds = { minimum: addScaled(centre, halfSize, -1), maximum: addScaled(centre, halfSize, 1) };
  const cellSize = clamp(Math.min(...halfSize) / 4, 0.003, 0.005);
  return { field, material: 'towel', volume: padBounds(bounds, cellSize), triangleCount: TRIANGLE_COUNT };
}

export function createStaticTowel(towel: StaticTowel): Part {
  if (towel.shape === 'folded') {
    const [width, height, depth] = towel.size;
    const layerCentres = height > LAYER_THICKNESS ? [0.25, 0.75] : [0.5];
    const halfLayer = height / layerCentres.length / 2;
    const layers = layerCentres.map((level) =>
      createRoundBox([towel.x, height * level, towel.z], [width / 2, halfLayer, depth / 2], halfLayer * 0.95),
    );
    return createTowelPart(uniteFields(layers), [towel.x, height / 2, towel.z], [width / 2, height / 2, depth / 2]);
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
