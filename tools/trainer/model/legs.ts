import { smoothstep } from '../math/scalar';
import { smoothMax, smoothMin, uniteFields, type Field } from '../sculpting/field';
import { createCone, createEllipsoid, createLoft } from '../sculpting/shapes';
import { placeField, toFootSpace, toLegSpace } from './boneSpace';
import type { Part, Region } from './meshBuilder';
import { shirtVolume, torsoLoft } from './torso';

const LEGGINGS_LENGTH = 0.715;
const SOCK_START = 0.765;
const STRIPE = { backZ: -0.01, frontZ: 0.002 };
const SOLE_THICKNESS = 0.013;
const LACE_POSITIONS = [0.052, 0.072, 0.092];

const legLoft = createLoft(
  [
    [-0.07, 0.05, 0.045, -0.06],
    [0, 0.075, 0.074, -0.08],
    [0.08, 0.086, 0.086, -0.088],
    [0.18, 0.079, 0.084, -0.079],
    [0.3, 0.062, 0.067, -0.061],
    [0.37, 0.049, 0.053, -0.048],
    [0.41, 0.047, 0.052, -0.045],
    [0.46, 0.045, 0.043, -0.05],
    [0.54, 0.051, 0.04, -0.067],
    [0.62, 0.044, 0.035, -0.056],
    [0.72, 0.03, 0.029, -0.035],
    [0.78, 0.027, 0.029, -0.03],
    [0.85, 0.027, 0.034, -0.03],
  ],
  { exponent: 2, capRadius: 0.03 },
);

/** Lofted from heel to toe, so its "front" and "back" columns are the top and the bottom. */
const shoeLoft = createLoft(
  [
    [-0.058, 0.02, -0.012, -0.11],
    [-0.04, 0.031, 0, -0.122],
    [0, 0.036, 0.004, -0.128],
    [0.04, 0.04, -0.002, -0.125],
    [0.08, 0.044, -0.02, -0.115],
    [0.125, 0.046, -0.032, -0.108],
    [0.16, 0.038, -0.036, -0.104],
    [0.185, 0.02, -0.044, -0.096],
  ],
  { exponent: 2.5, capRadius: 0.025 },
);

const leg = placeField(toLegSpace, legLoft);
const glute = createEllipsoid([0.062, 0.875, -0.05], [0.078, 0.088, 0.074]);
const instep = createCone([0, -0.012, 0.004, 0.035], [0, -0.045, 0.06, 0.03]);

const hipsAndLegs: Field = (x, y, z) => {
  // A smooth absolute value leaves no crease along the centre line.
  const outward = Math.sqrt(x * x + 1e-5);
  if (y < 0.62) return leg(outward, y, z);
  return smoothMin(smoothMin(torsoLoft(outward, y, z), glute(outward, y, z), 0.04), leg(outward, y, z), 0.035);
};

function getSoleHeight(forward: number): number {
  return -0.075 + 0.009 * smoothstep(0.12, 0.2, forward);
}

const shoe = placeField(toFootSpace, (x, y, z) => {
  const upper = smoothMin(shoeLoft(x, z, y), instep(x, y, z), 0.02) - 0.002 * smoothstep(-0.052, -0.06, y);
  return smoothMax(smoothMax(upper, getSoleHeight(z) - y, 0.008), y + 0.003 - 0.22 * Math.max(z, 0), 0.014);
});

function selectOuterLegBeyond(forward: number): Field {
  return (x, y, z) => Math.max(-toLegSpace(x, y, z)[0], forward - z);
}

export const LEGS: Part = {
  field: hipsAndLegs,
  volume: { minimum: [-0.26, 0.04, -0.15], maximum: [0.26, 1.04, 0.13], cellSize: 0.0055 },
  triangleCount: 15000,
  material: 'leggings',
  occluder: uniteFields([shirtVolume, shoe]),
  regions: [
    // The stripe is narrower than a triangle, so its two edges are cut one after the other.
    { material: 'stripe', field: selectOuterLegBeyond(STRIPE.backZ) },
    { material: 'leggings', field: selectOuterLegBeyond(STRIPE.frontZ) },
    { material: 'skin', field: placeField(toLegSpace, (_x, y) => LEGGINGS_LENGTH - y) },
    { material: 'sock', field: placeField(toLegSpace, (_x, y) => SOCK_START - y) },
  ],
};

export const SHOES: Part = {
  field: shoe,
  volume: { minimum: [0.1, -0.02, -0.09], maximum: [0.27, 0.13, 0.22], cellSize: 0.003 },
  triangleCount: 5400,
  material: 'shoe',
  isMirrored: true,
  regions: [
    ...LACE_POSITIONS.map((position): Region => ({
      material: 'lace',
      field: placeField(toFootSpace, (x, y, z) =>
        Math.max(Math.abs(z - position) - 0.0045, Math.abs(x) - 0.02, -0.05 - y),
      ),
    })),
    { material: 'sole', field: placeField(toFootSpace, (_x, y, z) => y - getSoleHeight(z) - SOLE_THICKNESS) },
  ],
};
