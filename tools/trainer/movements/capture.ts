import { Vector3 } from 'three';
import { SIDE_SIGNS, type Side, type Triple } from '../rig/bones';
import { type FootPin, pinFoot } from '../rig/footPins';
import { type HandPin, PALM_DEPTH, PALM_DISTANCE } from '../rig/handPins';
import { getCurrentTarget } from '../rig/inverseKinematics';
import type { Pose } from '../rig/pose';
import { solvePose } from '../rig/poseSolver';
import { getEulerDegrees, mirrorRotation } from '../rig/rotations';

/** A pin that keeps the foot where the complete `pose` puts it. */
export function captureFoot(pose: Pose, side: Side): FootPin {
  const { position, rotation } = getCurrentTarget(solvePose(pose).skeleton, 'foot', side);
  const [pitch, yaw, roll] = getEulerDegrees(mirrorRotation(rotation, side), 'YZX');
  return pinFoot({ x: position.x * SIDE_SIGNS[side], y: position.y, z: position.z, pitch, yaw, roll: -roll });
}

/** A world-space pin that keeps the hand where the complete `pose` puts it. */
export function captureHand(pose: Pose, side: Side): HandPin {
  const { position, rotation, pole } = getCurrentTarget(solvePose(pose).skeleton, 'hand', side);
  const toLeftSide = ({ x, y, z }: Vector3): Triple => [x * SIDE_SIGNS[side], y, z];
  const fingers = new Vector3(0, -1, 0).applyQuaternion(rotation);
  const palm = new Vector3(-SIDE_SIGNS[side], 0, 0).applyQuaternion(rotation);
  position.addScaledVector(fingers, PALM_DISTANCE).addScaledVector(palm, PALM_DEPTH);
  return { at: toLeftSide(position), fingers: toLeftSide(fingers), palm: toLeftSide(palm), elbow: toLeftSide(pole) };
}
