import { smoothstep } from '../math/scalar';
import { getLength } from '../math/vector';
import { mirrorField, smoothMin, type Field } from '../sculpting/field';
import { createCone, createEllipsoid, createLoft } from '../sculpting/shapes';
import { placeField, toArmSpace } from './boneSpace';
import type { Part } from './meshBuilder';

const TORSO_SHAPE = { exponent: 2.25, capRadius: 0.06 };
const TRIM_WIDTH = 0.011;
/** The hem dips towards the front and rises by `sideRise` at `halfWidth`. */
const HEM = { height: 0.972, forwardSlope: 0.06, sideRise: 0.012, halfWidth: 0.15 };

export const torsoLoft = createLoft(
  [
    [0.795, 0.05, 0.03, -0.05],
    [0.84, 0.11, 0.06, -0.08],
    [0.9, 0.148, 0.079, -0.095],
    [0.96, 0.147, 0.086, -0.088],
    [1.02, 0.129, 0.085, -0.072],
    [1.08, 0.114, 0.082, -0.063],
    [1.14, 0.117, 0.086, -0.068],
    [1.2, 0.122, 0.09, -0.081],
    [1.27, 0.127, 0.084, -0.092],
    [1.33, 0.126, 0.062, -0.093],
    [1.39, 0.1, 0.024, -0.076],
  ],
  TORSO_SHAPE,
);

export const shirtLoft = createLoft(
  [
    [0.9, 0.17, 0.094, -0.12],
    [0.96, 0.16, 0.095, -0.106],
    [1.02, 0.141, 0.097, -0.088],
    [1.08, 0.127, 0.099, -0.078],
    [1.14, 0.125, 0.105, -0.079],
    [1.2, 0.129, 0.108, -0.088],
    [1.27, 0.133, 0.094, -0.098],
    [1.33, 0.132, 0.068, -0.099],
    [1.395, 0.105, 0.029, -0.082],
  ],
  TORSO_SHAPE,
);

const sleeveLoft = createLoft(
  [
    [0, 0.042, 0.047, -0.047],
    [0.06, 0.046, 0.049, -0.049],
    [0.14, 0.043, 0.046, -0.047],
    [0.2, 0.041, 0.044, -0.045],
  ],
  { exponent: 2, capRadius: 0.012 },
);

const trapezius = mirrorField(createCone([0.02, 1.39, -0.036, 0.034], [0.135, 1.35, -0.02, 0.033]));
const neck = createCone([0, 1.38, -0.026, 0.045], [0, 1.52, -0.01, 0.039]);
const bust = mirrorField(createCone([0, 1.236, 0.064, 0.051], [0.05, 1.236, 0.063, 0.053]));
const sleeve = placeField(toArmSpace, (x, y, z) => smoothMin(sleeveLoft(x, y, z), getLength(x, y, z) - 0.042, 0.004));

export const neckAndTorso: Field = (x, y, z) =>
  smoothMin(neck(x, y, z), smoothMin(torsoLoft(x, y, z), trapezius(x, y, z), 0.04), 0.035);

const waistFolds: Field = (x, y, z) => {
  const angle = Math.atan2(x, z);
  const mask = smoothstep(1.17, 1.08, y) * smoothstep(0.96, 1.02, y) * (0.25 + 0.75 * Math.sin(angle) ** 2);
  const patches = smoothstep(-0.6, 0.8, Math.sin(angle * 3 + y * 30));
  return 0.0022 * mask * patches * Math.sin(y * 105 + 3.2 * Math.sin(angle * 2 + 0.6));
};

const closedShirt: Field = (x, y, z) => {
  let distance = smoothMin(shirtLoft(x, y, z), trapezius(x, y, z) - 0.006, 0.04);
  distance = smoothMin(distance, bust(x, y, z), 0.06);
  distance = smoothMin(distance, neck(x, y, z) - 0.005, 0.03);
  return smoothMin(distance + waistFolds(x, y, z), sleeve(x, y, z), 0.035);
};

function getHemHeight(x: number, z: number): number {
  return HEM.height - z * HEM.forwardSlope + HEM.sideRise * (x / HEM.halfWidth) ** 2;
}

const cuffOpening = placeField(toArmSpace, (x, y, z) => Math.max(0.118 - y + x * 0.22, getLength(x, z) - 0.075));

/** The neckline is lower at the front than at the back. */
export const collarOpening: Field = (x, y, z) =>
  createEllipsoid([0, 1.44, 0.004], [0.074, 0.088 - 0.03 * smoothstep(0.03, -0.07, z), 0.108])(x, y, z);

const trimmedOpenings: Field = (x, y, z) => Math.min(collarOpening(x, y, z), cuffOpening(x, y, z));
const openings: Field = (x, y, z) => Math.min(y - getHemHeight(x, z), trimmedOpenings(x, y, z));

export const shirtVolume: Field = (x, y, z) => Math.max(closedShirt(x, y, z), -openings(x, y, z));

export const SHIRT: Part = {
  field: closedShirt,
  volume: { minimum: [-0.36, 0.93, -0.15], maximum: [0.36, 1.48, 0.17], cellSize: 0.005 },
  triangleCount: 14000,
  material: 'shirt',
  rimDepth: 0.011,
  regions: [
    { material: 'shirtTrim', field: (x, y, z) => trimmedOpenings(x, y, z) - TRIM_WIDTH },
    { material: null, field: openings },
  ],
};
