import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import type { Movement } from '../rig/movement';
import { WALL_NORMALS } from '../rig/props';
import { fitShot, isInsideVertically, outlineFigure, sampleFrames, type CutEdge } from './framing';
import { projectSphere, type FrameBounds } from './view';

const CHECKS_PER_SECOND = 10;
/** Seen at a shallower angle than this, in degrees, a wall is a sliver. */
const MINIMUM_WALL_ANGLE = 14;

function findCrossedEdges(bounds: FrameBounds, allowedEdge: CutEdge): string[] {
  const isInView = isInsideVertically(bounds);
  const crossings = {
    left: isInView && bounds.left < -0.5,
    right: isInView && bounds.right > 0.5,
    top: bounds.top > 0.5,
    bottom: bounds.bottom < -0.5,
  };
  return Object.entries(crossings).flatMap(([edge, isCrossed]) => (isCrossed && edge !== allowedEdge ? [edge] : []));
}

/** Describes each part that the fitted view crops, and a wall that the camera cannot see. Empty when all is well. */
export function findFramingProblems(movement: Movement): string[] {
  const { view, cutEdge } = fitShot(movement);
  const frames = sampleFrames(movement, Math.ceil(movement.duration * CHECKS_PER_SECOND));
  const problems = new Set<string>();
  for (const { bone, center, radius, isSubject } of outlineFigure(frames, movement.camera.framing ?? 'fullBody')) {
    for (const edge of findCrossedEdges(projectSphere(view, center, radius), isSubject ? null : cutEdge)) {
      problems.add(`${bone} crosses the ${edge} edge of the frame`);
    }
  }
  const { wall } = movement.props;
  const minimumFacing = Math.sin(MINIMUM_WALL_ANGLE * RADIANS_PER_DEGREE);
  if (wall && new Vector3(...WALL_NORMALS[wall.side]).dot(view.backward) < minimumFacing) {
    problems.add(
      `azimuth=${movement.camera.azimuth} must be at least ${MINIMUM_WALL_ANGLE + 1} degrees in front of the ${wall.side} wall`,
    );
  }
  return [...problems];
}
