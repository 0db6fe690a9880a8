import type { Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { FINGERS, SIDE_SIGNS, SIDES, transformPoint, type BoneName, type Side, type Skeleton } from '../rig/bones';

export type BodyRegion = 'head' | 'chest' | 'waist' | 'pelvis' | 'arm' | 'hand' | 'thigh' | 'lowerLeg';

interface CapsuleDefinition {
  bone: BoneName;
  region: BodyRegion;
  /** In the bone's space. */
  ends: [Triple, Triple];
  radius: number;
  /** Multiplies the occlusion on floors and props. Without it, thin hands and feet appear to float. */
  contactGain?: number;
}

export interface Capsule extends Omit<Required<CapsuleDefinition>, 'ends'> {
  start: Vector3;
  end: Vector3;
}

function defineSideCapsules(side: Side): CapsuleDefinition[] {
  const sign = SIDE_SIGNS[side];
  return [
    {
      bone: 'pelvis',
      region: 'pelvis',
      ends: [
        [0.055 * sign, 0, -0.012],
        [0.045 * sign, 0.1, 0.005],
      ],
      radius: 0.082,
    },
    {
      bone: 'spine2',
      region: 'waist',
      ends: [
        [0.04 * sign, -0.04, 0.02],
        [0.045 * sign, 0.08, 0.02],
      ],
      radius: 0.074,
    },
    {
      bone: 'chest',
      region: 'chest',
      ends: [
        [0.04 * sign, -0.04, 0.025],
        [0.052 * sign, 0.04, 0.005],
      ],
      radius: 0.072,
    },
    {
      bone: `shoulder${side}`,
      region: 'arm',
      ends: [
        [0, 0, 0],
        [0, -0.27, 0],
      ],
      radius: 0.035,
    },
    {
      bone: `elbow${side}`,
      region: 'arm',
      ends: [
        [0, 0, 0],
        [0, -0.23, 0],
      ],
      radius: 0.025,
    },
    {
      bone: `wrist${side}`,
      region: 'hand',
      ends: [
        [0, -0.03, 0],
        [0, -0.11, 0],
      ],
      radius: 0.011,
      contactGain: 9,
    },
    {
      bone: `hip${side}`,
      region: 'thigh',
      ends: [
        [0, -0.06, 0],
        [0, -0.2, 0],
      ],
      radius: 0.07,
    },
    {
      bone: `hip${side}`,
      region: 'thigh',
      ends: [
        [0, -0.28, 0],
        [0, -0.41, 0],
      ],
      radius: 0.048,
      contactGain: 1.5,
    },
    {
      bone: `knee${side}`,
      region: 'lowerLeg',
      ends: [
        [0, -0.07, -0.008],
        [0, -0.34, -0.003],
      ],
      radius: 0.037,
    },
    {
      bone: `ankle${side}`,
      region: 'lowerLeg',
      ends: [
        [0, -0.04, -0.02],
        [0, -0.048, 0.14],
      ],
      radius: 0.032,
      contactGain: 3.5,
    },
  ];
}

const OCCLUDERS: CapsuleDefinition[] = [
  {
    bone: 'head',
    region: 'head',
    ends: [
      [0, 0.1, 0.01],
      [0, 0.045, 0.035],
    ],
    radius: 0.076,
  },
  {
    bone: 'neck',
    region: 'head',
    ends: [
      [0, 0, 0],
      [0, 0.08, 0.01],
    ],
    radius: 0.038,
  },
  ...SIDES.flatMap(defineSideCapsules),
];

/** Parts that reach beyond the occluders: the hair, the bun, the fingers, the knees and the toes. */
const EXTREMITIES: CapsuleDefinition[] = [
  {
    bone: 'head',
    region: 'head',
    ends: [
      [0, 0.09, 0.008],
      [0, 0.06, 0.01],
    ],
    radius: 0.1,
  },
  {
    bone: 'head',
    region: 'head',
    ends: [
      [0, 0.16, -0.03],
      [0, 0.195, -0.045],
    ],
    radius: 0.046,
  },
  ...SIDES.flatMap((side): CapsuleDefinition[] => [
    {
      bone: `knee${side}`,
      region: 'lowerLeg',
      ends: [
        [0, 0, 0],
        [0, -0.13, -0.01],
      ],
      radius: 0.052,
    },
    {
      bone: `toe${side}`,
      region: 'lowerLeg',
      ends: [
        [0, 0, 0],
        [0, 0, 0.05],
      ],
      radius: 0.022,
    },
    ...[...FINGERS, 'thumb' as const].map((finger): CapsuleDefinition => ({
      bone: `${finger}Tip${side}`,
      region: 'hand',
      ends: [
        [0, 0, 0],
        [0, -0.035, 0],
      ],
      radius: 0.01,
    })),
  ]),
];

function poseCapsules(definitions: CapsuleDefinition[], skeleton: Skeleton): Capsule[] {
  return definitions.map(({ bone, region, ends, radius, contactGain = 1 }) => ({
    bone,
    region,
    radius,
    contactGain,
    start: transformPoint(skeleton[bone], ends[0]),
    end: transformPoint(skeleton[bone], ends[1]),
  }));
}

/** Invisible capsules inside the body that cast its shadows. */
export function poseOccluders(skeleton: Skeleton): Capsule[] {
  return poseCapsules(OCCLUDERS, skeleton);
}

/** Capsules that together approximate the whole silhouette. */
export function poseSilhouette(skeleton: Skeleton): Capsule[] {
  return poseCapsules([...OCCLUDERS, ...EXTREMITIES], skeleton);
}
