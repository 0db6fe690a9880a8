import { SIDE_SIGNS, type Side } from '../rig/bones';
import { type FootPin, pinFoot } from '../rig/footPins';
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
