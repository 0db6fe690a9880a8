import { Vector3 } from 'three';
import type { Triple } from '../math/vector';
import {
  BALL_OFFSET,
  SIDES,
  SIDE_SIGNS,
  getBoneName,
  transformPoint,
  type AxialBoneName,
  type LimbBoneName,
  type Side,
  type Skeleton,
} from './bones';
import { HEEL_OFFSET } from './footPins';

interface LandmarkDefinition {
  bone: AxialBoneName | LimbBoneName;
  /** For the left side. */
  offset: Triple;
  radius: number;
  /** Share of the body's mass, per side. */
  mass: number;
}

/** Spheres that fit the clothed body where it can touch a support. */
const LANDMARKS = {
  head: { bone: 'head', offset: [0, 0.08, 0.01], radius: 0.1, mass: 0.035 },
  neck: { bone: 'neck', offset: [0, 0, 0], radius: 0.045, mass: 0.005 },
  upperBack: { bone: 'chest', offset: [0.04, 0.07, 0], radius: 0.075, mass: 0.03 },
  chest: { bone: 'chest', offset: [0.035, -0.01, 0.022], radius: 0.1, mass: 0.06 },
  waist: { bone: 'spine2', offset: [0.035, 0, 0.018], radius: 0.082, mass: 0.07 },
  buttocks: { bone: 'pelvis', offset: [0.06, 0, -0.012], radius: 0.088, mass: 0.06 },
  shoulder: { bone: 'shoulder', offset: [0, 0, 0], radius: 0.044, mass: 0.013 },
  elbow: { bone: 'elbow', offset: [0, 0, 0], radius: 0.032, mass: 0.021 },
  wrist: { bone: 'wrist', offset: [0, 0, 0], radius: 0.02, mass: 0.011 },
  knuckles: { bone: 'wrist', offset: [0, -0.088, 0], radius: 0.012, mass: 0.002 },
  hip: { bone: 'hip', offset: [0, 0, 0], radius: 0.07, mass: 0.02 },
  thigh: { bone: 'hip', offset: [0, -0.18, 0], radius: 0.075, mass: 0.1 },
  knee: { bone: 'knee', offset: [0, 0, 0], radius: 0.049, mass: 0.025 },
  calf: { bone: 'knee', offset: [0, -0.14, -0.012], radius: 0.05, mass: 0.03 },
  ankle: { bone: 'ankle', offset: [0, 0, 0], radius: 0.035, mass: 0.012 },
  heel: { bone: 'ankle', offset: HEEL_OFFSET, radius: 0.03, mass: 0.003 },
  ball: { bone: 'ankle', offset: BALL_OFFSET, radius: 0.02, mass: 0.003 },
  toes: { bone: 'toe', offset: [0, 0, 0.045], radius: 0.02, mass: 0 },
} satisfies Record<string, LandmarkDefinition>;

export type Landmark = keyof typeof LANDMARKS;
export const LANDMARK_NAMES = Object.keys(LANDMARKS) as Landmark[];

export interface Sphere {
  centre: Vector3;
  radius: number;
}

export function getLandmark(skeleton: Skeleton, name: Landmark, side: Side): Sphere {
  const { bone, offset, radius } = LANDMARKS[name];
  const transform = skeleton[getBoneName(bone, side)];
  return { centre: transformPoint(transform, [offset[0] * SIDE_SIGNS[side], offset[1], offset[2]]), radius };
}

/** Distance from the landmark's surface down to the floor; negative below it. */
export function getClearance(skeleton: Skeleton, name: Landmark, side: Side): number {
  const { centre, radius } = getLandmark(skeleton, name, side);
  return centre.y - radius;
}

export function computeCentreOfMass(skeleton: Skeleton): Vector3 {
  const centre = new Vector3();
  for (const side of SIDES) {
    for (const name of LANDMARK_NAMES) {
      centre.addScaledVector(getLandmark(skeleton, name, side).centre, LANDMARKS[name].mass);
    }
  }
  return centre;
}
