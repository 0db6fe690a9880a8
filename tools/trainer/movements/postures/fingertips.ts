import type { HandPin } from '../../rig/handPins';

/** Distance from the wall to the palm's centre at which the curled fingertips touch it. */
const PALM_CLEARANCE = 0.07;
const FINGER_CURL = 12;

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
