import { Euler, type EulerOrder, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import type { Side } from './bones';

const { degToRad, radToDeg } = MathUtils;

export function createRotation([x, y, z]: Triple, order: EulerOrder = 'YZX'): Quaternion {
  return new Quaternion().setFromEuler(new Euler(degToRad(x), degToRad(y), degToRad(z), order));
}

export function getEulerDegrees(rotation: Quaternion, order: EulerOrder): Triple {
  const { x, y, z } = new Euler().setFromQuaternion(rotation, order);
  return [radToDeg(x), radToDeg(y), radToDeg(z)];
}

/** Converts, in place, between a left-side rotation and the same rotation of `side`. */
export function mirrorRotation(rotation: Quaternion, side: Side): Quaternion {
  return side === 'L' ? rotation : rotation.set(rotation.x, -rotation.y, -rotation.z, rotation.w);
}

export function getRelativeRotation(parent: Quaternion, child: Quaternion): Quaternion {
  return parent.clone().invert().multiply(child);
}

export function createBasisRotation(xAxis: Vector3, yAxis: Vector3): Quaternion {
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis)));
}

/** Degrees about the local Y axis, within 180 of `centre`. */
export function getTwist(rotation: Quaternion, centre = 0): number {
  const angle = radToDeg(2 * Math.atan2(rotation.y, rotation.w));
  return MathUtils.euclideanModulo(angle - centre + 180, 360) - 180 + centre;
}

/** Flexion and abduction form one swing vector, which has no gimbal lock below 180 degrees of elevation. */
export function createSwingTwist(flexion: number, abduction: number, twist: number): Quaternion {
  const axis = new Vector3(-flexion, 0, abduction);
  const angle = degToRad(axis.length());
  return new Quaternion().setFromAxisAngle(axis.normalize(), angle).multiply(createRotation([0, twist, 0]));
}

export function getSwingTwist(rotation: Quaternion): { flexion: number; abduction: number; twist: number } {
  const direction = new Vector3(0, -1, 0).applyQuaternion(rotation);
  const horizontalLength = Math.hypot(direction.x, direction.z);
  const scale = radToDeg(Math.atan2(horizontalLength, -direction.y)) / (horizontalLength || 1);
  return { flexion: direction.z * scale, abduction: direction.x * scale, twist: getTwist(rotation) };
}
