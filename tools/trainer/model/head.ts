import { MathUtils } from 'three';
import { createCurve } from '../math/curve';
import { smoothstep } from '../math/scalar';
import { addScaled, getLength, type Triple } from '../math/vector';
import { mirrorField, smoothMax, smoothMin, uniteFields, type Field } from '../sculpting/field';
import { createCone, createEllipsoid } from '../sculpting/shapes';
import type { Part } from './meshBuilder';
import { collarOpening, neckAndTorso, shirtVolume } from './torso';

/** The head is sculpted at life size around the origin ("head space") and then enlarged. */
const HEAD_SCALE = 1.12;
const HEAD_CENTRE: Triple = [0, 1.562, 0.002];
/** The bun sits high enough to stay in front of the back of the skull, so it clears the mat when supine. */
const BUN_TILT = MathUtils.degToRad(24);

export function fromHeadSpace(point: Triple): Triple {
  return addScaled(HEAD_CENTRE, point, HEAD_SCALE);
}

function placeOnHead(field: Field): Field {
  return (x, y, z) =>
    field(x / HEAD_SCALE, (y - HEAD_CENTRE[1]) / HEAD_SCALE, (z - HEAD_CENTRE[2]) / HEAD_SCALE) * HEAD_SCALE;
}

const skull = createEllipsoid([0, 0.016, -0.005], [0.071, 0.082, 0.087]);
const cheeks = createEllipsoid([0, -0.03, 0.02], [0.059, 0.06, 0.061]);
const jaw = createCone([0.028, -0.046, 0.014, 0.02], [0.002, -0.077, 0.053, 0.018]);
const eyeSocket = createEllipsoid([0.033, -0.002, 0.095], [0.024, 0.014, 0.016]);
const noseBridge = createCone([0, -0.002, 0.075, 0.004], [0, -0.029, 0.0885, 0.0072]);
const nostril = createEllipsoid([0.007, -0.033, 0.082], [0.007, 0.0052, 0.007]);
const mouthMound = createEllipsoid([0, -0.054, 0.066], [0.02, 0.011, 0.0115]);
const earOutline = createEllipsoid([0, -0.014, -0.004], [0.007, 0.02, 0.013]);
const earHollow = createEllipsoid([0.007, -0.013, -0.003], [0.005, 0.012, 0.007]);

const ear: Field = (x, y, z) => {
  const outward = x - 0.071 + (z + 0.004) * 0.4;
  return smoothMax(earOutline(outward, y, z + (y + 0.014) * 0.2), -earHollow(outward, y, z), 0.004);
};

/** In head space. */
export const bareHead = mirrorField((x, y, z) => {
  let distance = smoothMin(skull(x, y, z), cheeks(x, y, z), 0.025);
  distance = smoothMin(distance, jaw(x, y, z), 0.032);
  distance = smoothMax(distance, -eyeSocket(x, y, z), 0.024);
  distance = smoothMin(distance, noseBridge(x, y, z), 0.014);
  distance = smoothMin(distance, nostril(x, y, z), 0.006);
  distance = smoothMin(distance, mouthMound(x, y, z), 0.014);
  return smoothMin(distance, ear(x, y, z), 0.006);
});

const placedHead = placeOnHead(bareHead);
export const headAndNeck: Field = (x, y, z) => smoothMin(placedHead(x, y, z), neckAndTorso(x, y, z), 0.016);

/** Height of the hairline by azimuth in degrees, with a parting at 20. */
const getHairlineHeight = createCurve([
  [-180, -0.06],
  [-140, -0.05],
  [-114, -0.02],
  [-100, 0.008],
  [-88, 0.01],
  [-76, -0.008],
  [-62, 0.008],
  [-40, 0.03],
  [-15, 0.046],
  [8, 0.059],
  [20, 0.068],
  [30, 0.058],
  [48, 0.034],
  [64, 0.01],
  [76, -0.008],
  [88, 0.01],
  [100, 0.008],
  [114, -0.02],
  [140, -0.05],
  [180, -0.06],
]);

const crownHair = createEllipsoid([0, 0.02, -0.006], [0.081, 0.089, 0.097]);
const napeHair = createEllipsoid([0, -0.022, -0.022], [0.054, 0.052, 0.052]);
const bun = createEllipsoid([0, 0.11, 0], [0.044, 0.033, 0.044]);

/** Cylindrical coordinates around the axis through the bun. */
function toBunSpace(x: number, y: number, z: number): { along: number; radius: number; angle: number } {
  const along = (y - 0.02) * Math.cos(BUN_TILT) - (z + 0.008) * Math.sin(BUN_TILT);
  const across = (y - 0.02) * Math.sin(BUN_TILT) + (z + 0.008) * Math.cos(BUN_TILT);
  return { along, radius: getLength(x, across), angle: Math.atan2(x, across) };
}

function getGrooveDepth(phase: number): number {
  return 0.6 - Math.sqrt(Math.sin(phase) ** 2 + 0.03);
}

const hair = placeOnHead((x, y, z) => {
  const { along, radius, angle } = toBunSpace(x, y, z);
  const parting = Math.tanh((0.3 - angle) * 5) * smoothstep(2, 0.6, Math.abs(angle));
  const strand = angle + 0.55 * smoothstep(0.06, -0.05, along) * parting;
  const grooves = 0.0032 * getGrooveDepth(strand * 6 + 0.7 * Math.sin(strand * 3)) * smoothstep(0.015, 0.05, radius);
  const belowHairline = getHairlineHeight(Math.atan2(x, z) / MathUtils.DEG2RAD) - y;
  const cap = smoothMax(smoothMin(crownHair(x, y, z), napeHair(x, y, z), 0.02) + grooves, belowHairline * 0.6, 0.016);
  const bunGrooves = 0.0035 * getGrooveDepth(angle * 3.5 + along * 55) * smoothstep(0.004, 0.025, radius);
  return smoothMin(cap, bun(radius, along, 0) + bunGrooves, 0.008);
});

export const HEAD: Part = {
  field: headAndNeck,
  volume: { minimum: [-0.12, 1.31, -0.13], maximum: [0.12, 1.7, 0.13], cellSize: 0.0022 },
  triangleCount: 11000,
  material: 'skin',
  occluder: uniteFields([shirtVolume, hair]),
  regions: [
    { material: null, field: (x, y, z) => Math.max(0.025 - collarOpening(x, y, z), y - 1.44) },
    { material: null, field: (x, y, z) => hair(x, y, z) + 0.006 },
  ],
};

export const HAIR: Part = {
  field: hair,
  volume: { minimum: [-0.11, 1.46, -0.16], maximum: [0.11, 1.79, 0.13], cellSize: 0.0018 },
  triangleCount: 14000,
  material: 'hair',
  regions: [{ material: null, field: (x, y, z) => headAndNeck(x, y, z) + 0.004 }],
};

export const HAIR_TIE: Part = {
  field: placeOnHead((x, y, z) => {
    const { along, radius } = toBunSpace(x, y, z);
    return getLength(radius - 0.033, along - 0.0875) - 0.0058;
  }),
  volume: { minimum: [-0.06, 1.6, -0.15], maximum: [0.06, 1.74, 0.03], cellSize: 0.002 },
  triangleCount: 700,
  material: 'hairTie',
};
