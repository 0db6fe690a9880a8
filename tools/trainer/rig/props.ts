import { MathUtils, Matrix4, Plane, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import type { BoneName } from './bones';

/** The figure's support plane is y = 0: the top of the mat when there is one, otherwise the floor. */
export const MAT_THICKNESS = 0.014;

/** In the chair's space the origin is on the floor under the seat's centre and a sitter faces +Z. */
export const CHAIR = {
  seatHeight: 0.43,
  seatThickness: 0.044,
  seatHalfWidth: 0.21,
  seatHalfDepth: 0.2,
  backrestCentre: [0, 0.76, -0.225],
  backrestHalfSize: [0.215, 0.07, 0.013],
} as const;

/** The top is a slab on four corner legs. Its near edge is parallel to X and it extends towards +Z. */
export const DESK = { height: 0.85, thickness: 0.035, halfWidth: 0.55, depth: 0.55 } as const;

/** The centre and half size of each slab, in the space of its prop. */
export const SEAT_BOX = [
  [0, CHAIR.seatHeight - CHAIR.seatThickness / 2, 0],
  [CHAIR.seatHalfWidth, CHAIR.seatThickness / 2, CHAIR.seatHalfDepth],
] as const;
export const DESK_TOP_BOX = [
  [0, DESK.height - DESK.thickness / 2, DESK.depth / 2],
  [DESK.halfWidth, DESK.thickness / 2, DESK.depth / 2],
] as const;

export const TOWEL_STRAP = { width: 0.07, thickness: 0.016 } as const;

export interface ChairPlacement {
  /** World Z of the seat's centre. */
  z: number;
  /** Degrees about +Y; at 180 the seat faces -Z. */
  yaw?: number;
}

export interface DeskPlacement {
  /** World Z of the near edge. */
  z: number;
}

export interface WallPlacement {
  /** front is +Z, back is -Z, left is +X and right is -X. */
  side: 'front' | 'back' | 'left' | 'right';
  /** Distance from the world origin to the wall's surface. */
  distance: number;
}

/** Unit normal of each wall, pointing into the room. */
const WALL_NORMALS: Record<WallPlacement['side'], Triple> = {
  front: [0, 0, -1],
  back: [0, 0, 1],
  left: [-1, 0, 0],
  right: [1, 0, 0],
};

export interface BodyPoint {
  bone: BoneName;
  offset: Triple;
}

export type Towel =
  /** A static rounded box on the floor: folded under the head, or thin and flat under a foot. */
  | { shape: 'folded'; x: number; z: number; size: Triple }
  /** A static cylinder: under a knee, or between the knees. */
  | { shape: 'rolled'; centre: Triple; axis: 'x' | 'y' | 'z'; radius: number; length: number }
  /** A taut band through points that follow the body; `Frame.towelPoints` holds their world positions. */
  | { shape: 'strap'; points: readonly BodyPoint[] };

export interface Props {
  /** The renderer sizes the mat to the contact footprint. */
  mat?: boolean;
  chair?: ChairPlacement;
  desk?: DeskPlacement;
  wall?: WallPlacement;
  towel?: Towel;
}

export function getChairMatrix({ z, yaw = 0 }: ChairPlacement): Matrix4 {
  return new Matrix4().makeRotationY(MathUtils.degToRad(yaw)).setPosition(0, 0, z);
}

export function getDeskMatrix({ z }: DeskPlacement): Matrix4 {
  return new Matrix4().makeTranslation(0, 0, z);
}

/** Its normal points into the room. */
export function getWallPlane({ side, distance }: WallPlacement): Plane {
  return new Plane(new Vector3(...WALL_NORMALS[side]), distance);
}
