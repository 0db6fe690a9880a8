import { MathUtils, Vector3 } from 'three';
import type { Camera } from '../rig/movement';

/** A long lens, which keeps proportions true. */
const CAMERA_DISTANCE = 5.5;

/** A square perspective view. */
export interface View {
  eye: Vector3;
  right: Vector3;
  up: Vector3;
  /** Points from the scene towards the eye. */
  backward: Vector3;
  /** The frame's width in metres at `CAMERA_DISTANCE`. */
  extent: number;
}

export function createView(camera: Camera, target: Vector3, extent: number): View {
  const azimuth = MathUtils.degToRad(camera.azimuth);
  const backward = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - camera.elevation), azimuth);
  const right = new Vector3(Math.cos(azimuth), 0, -Math.sin(azimuth));
  const eye = target.clone().addScaledVector(backward, CAMERA_DISTANCE);
  return { eye, right, up: backward.clone().cross(right), backward, extent };
}

/** The frame spans from `-FRAME_EDGE` to `FRAME_EDGE` on both axes, with +Y up. */
export const FRAME_EDGE = 0.5;

/** The edges of a projected sphere. */
export interface FrameBounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function projectSphere(view: View, centre: Vector3, radius: number): FrameBounds {
  const offset = centre.clone().sub(view.eye);
  const scale = CAMERA_DISTANCE / (-offset.dot(view.backward) * view.extent);
  const x = offset.dot(view.right);
  const y = offset.dot(view.up);
  return {
    left: (x - radius) * scale,
    right: (x + radius) * scale,
    bottom: (y - radius) * scale,
    top: (y + radius) * scale,
  };
}

/** Writes x and y in pixels (+Y down) and the inverse depth of each position to `screen`. */
export function projectPositions(
  { positions, screen }: { positions: Float32Array; screen: Float32Array },
  { eye, right, up, backward, extent }: View,
  size: number,
): void {
  const focalLength = (size * CAMERA_DISTANCE) / extent;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset]! - eye.x;
    const y = positions[offset + 1]! - eye.y;
    const z = positions[offset + 2]! - eye.z;
    const inverseDepth = -1 / (x * backward.x + y * backward.y + z * backward.z);
    screen[offset] = size / 2 + (x * right.x + z * right.z) * inverseDepth * focalLength;
    screen[offset + 1] = size / 2 - (x * up.x + y * up.y + z * up.z) * inverseDepth * focalLength;
    screen[offset + 2] = inverseDepth;
  }
}
