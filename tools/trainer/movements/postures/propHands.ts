import type { Triple } from '../../math/vector';
import type { HandPin } from '../../rig/handPins';
import { CHAIR, DESK } from '../../rig/props';

/** Distance from the wall to the palm's centre at which the curled fingertips touch it. */
const PALM_CLEARANCE = 0.07;
const FINGER_CURL = 12;

/** Flat on a level surface, fingers towards +Z. */
function placeHandOnSurface(at: Triple): HandPin {
  return { at, fingers: [0.04, -0.08, 1], palm: [0, -1, 0], elbow: [0.6, 0.15, -0.8], curl: 0 };
}

export function placeHandOnFloor(z: number, x = 0.17): HandPin {
  return placeHandOnSurface([x, 0, z]);
}

/** With the elbow down; add a `touchFloor('elbow')` goal to rest the forearm. */
export function placeForearmOnFloor(z: number, x = 0.14): HandPin {
  return { ...placeHandOnSurface([x, 0, z]), fingers: [-0.04, -0.08, 1], elbow: [0, -1, -1] };
}

export function placeHandOnDesk(z: number, x = 0.19): HandPin {
  return placeHandOnSurface([x, DESK.height, z]);
}

export function placeHandOnFrontWall(distance: number, { x = 0.2, y = 1.28 } = {}): HandPin {
  return { at: [x, y, distance], fingers: [-0.05, 1, 0.08], palm: [0, 0, 1], elbow: [0.45, -1, -0.2], curl: 0 };
}

/** On the wall at the hand's own side. */
export function placeHandOnSideWall(distance: number, { y = 1.27, z = 0.12 } = {}): HandPin {
  return { at: [distance, y, z], fingers: [0.08, 1, 0.15], palm: [1, 0, 0], elbow: [0, -1, -0.25], curl: 0 };
}

/** Holds the side of a seat whose centre is at X = 0. */
export function placeHandOnSeatEdge(z: number): HandPin {
  const at: Triple = [CHAIR.seatHalfWidth + 0.002, CHAIR.seatHeight + 0.004, z];
  return { at, fingers: [0.12, -1, 0], palm: [-1, 0, 0], elbow: [0.3, 0, -1], curl: 14 };
}

export function placeFingertipsOnFrontWall(distance: number, { x = 0.22, y = 1.22 } = {}): HandPin {
  return {
    at: [x, y, distance - PALM_CLEARANCE],
    fingers: [0, 0.85, 0.5],
    palm: [0, -0.5, 0.85],
    elbow: [0.45, -1, -0.2],
    curl: FINGER_CURL,
  };
}

/** On the wall at the hand's own side. */
export function placeFingertipsOnSideWall(distance: number, { y = 1.24, z = 0.12 } = {}): HandPin {
  return {
    at: [distance - PALM_CLEARANCE, y, z],
    fingers: [0.5, 0.85, 0.15],
    palm: [0.85, -0.5, 0],
    elbow: [0, -1, -0.25],
    curl: FINGER_CURL,
  };
}
