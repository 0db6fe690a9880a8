import { lerp, smoothstep } from '../math/scalar';
import { getLength } from '../math/vector';
import { FINGERS, FOREARM_LENGTH, UPPER_ARM_LENGTH, type Finger } from '../rig/bones';
import { smoothMin, uniteFields, type Field } from '../sculpting/field';
import { createCone, createLoft, createRoundBox } from '../sculpting/shapes';
import { placeField, toArmSpace, toHandSpace } from './boneSpace';
import type { Part } from './meshBuilder';
import { shirtVolume } from './torso';

export const ARM_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH;
const FINGER_ROOT = 0.084;
/** Skin closer to the shoulder than this is under the sleeve. */
const COVERED_LENGTH = 0.095;

const FINGER_SHAPES: Record<Finger, { offset: number; length: number; splay: number }> = {
  index: { offset: 0.0245, length: 0.07, splay: 0.003 },
  middle: { offset: 0.008, length: 0.078, splay: 0.001 },
  ring: { offset: -0.008, length: 0.072, splay: -0.0015 },
  little: { offset: -0.0235, length: 0.057, splay: -0.004 },
};

const armLoft = createLoft(
  [
    [0, 0.038, 0.041, -0.041],
    [0.05, 0.04, 0.042, -0.042],
    [0.13, 0.037, 0.04, -0.041],
    [0.22, 0.033, 0.035, -0.036],
    [0.275, 0.031, 0.031, -0.032],
    [0.33, 0.032, 0.035, -0.034],
    [0.42, 0.026, 0.03, -0.029],
    [0.5, 0.019, 0.0235, -0.023],
    [0.535, 0.016, 0.025, -0.024],
  ],
  { exponent: 2, capRadius: 0.012 },
);

// The hand's fields are in hand space: the palm faces -X and the thumb lies towards +Z.
export const palm: Field = (x, y, z) => {
  const halfThickness = lerp(0.0125, 0.0098, smoothstep(0.05, 0.09, y));
  const halfWidth = lerp(0.026, 0.0345, smoothstep(0, 0.07, y));
  return createRoundBox([0, 0.052, 0], [halfThickness, 0.045, halfWidth], 0.0095)(x, y, z);
};

const thumbRoot = createCone([-0.004, 0.022, 0.016, 0.015], [-0.008, 0.056, 0.043, 0.011]);
const thumbEnd = createCone([-0.008, 0.056, 0.043, 0.0106], [-0.008, 0.09, 0.057, 0.0085]);
export const thumb: Field = (x, y, z) => smoothMin(thumbRoot(x, y, z), thumbEnd(x, y, z), 0.004);

const armAndPalm = placeField(toArmSpace, (x, y, z) => {
  const arm = Math.min(armLoft(x, y, z), getLength(x, y, z) - 0.041);
  const pastWrist = y - ARM_LENGTH;
  if (pastWrist < -0.08) return arm;
  return smoothMin(arm, smoothMin(palm(x, pastWrist, z), thumb(x, pastWrist, z), 0.012), 0.016);
});

function createFinger(finger: Finger): Field {
  const { offset, length, splay } = FINGER_SHAPES[finger];
  return placeField(
    toHandSpace,
    createCone([0, FINGER_ROOT, offset, 0.0098], [-0.002, FINGER_ROOT + length, offset + splay, 0.0074]),
  );
}

function blendIntoPalm(fingers: Field): Field {
  return (x, y, z) => smoothMin(armAndPalm(x, y, z), fingers(x, y, z), 0.008);
}

export const ARMS: Part = {
  field: armAndPalm,
  shadingField: blendIntoPalm(uniteFields(FINGERS.map(createFinger))),
  volume: { minimum: [0.16, 0.88, -0.08], maximum: [0.72, 1.38, 0.08], cellSize: 0.0025 },
  triangleCount: 4400,
  material: 'skin',
  isMirrored: true,
  occluder: shirtVolume,
  regions: [{ material: null, field: placeField(toArmSpace, (_x, y) => y - COVERED_LENGTH) }],
};

/** Each finger is a mesh of its own, so that spreading the fingers stretches no skin between them. */
export function createFingerPart(finger: Finger): Part {
  return {
    field: createFinger(finger),
    shadingField: blendIntoPalm(createFinger(finger)),
    volume: { minimum: [0.58, 0.88, -0.08], maximum: [0.74, 1.01, 0.05], cellSize: 0.002 },
    triangleCount: 440,
    material: 'skin',
    isMirrored: true,
  };
}
