import { MathUtils } from 'three';
import { sampleFrames } from '../rig/frame';
import type { Movement } from '../rig/movement';
import { getWallPlane } from '../rig/props';
import { fitShot, isInsideVertically, outlineFigure, type CutEdge } from './framing';
import { FRAME_EDGE, projectSphere, type FrameBounds } from './view';

const CHECKS_PER_SECOND = 10;
/** Seen at a shallower angle than this, in degrees, a wall is a sliver. */
const MIN_WALL_ANGLE = 14;

function findCrossedEdges(bounds: FrameBounds, allowedEdge: CutEdge): string[] {
  const isInView = isInsideVertically(bounds);
  const crossings = {
    left: isInView && bounds.left < -FRAME_EDGE,
    right: isInView && bounds.right > FRAME_EDGE,
    top: bounds.top > FRAME_EDGE,
    bottom: bounds.bottom < -FRAME_EDGE,
  };
  return Object.entries(crossings).flatMap(([edge, isCrossed]) => (isCrossed && edge !== allowedEdge ? [edge] : []));
}

/** Describes each part that the fitted view crops, and a wall that the camera cannot see. Empty if there is neither. */
export function findFramingProblems(movement: Movement): string[] {
  const { view, cutEdge } = fitShot(movement);
  const frames = sampleFrames(movement, Math.ceil(movement.duration * CHECKS_PER_SECOND));
  const problems = new Set<string>();
  for (const { bone, centre, radius, isSubject } of outlineFigure(frames, movement.camera.framing ?? 'fullBody')) {
    for (const edge of findCrossedEdges(projectSphere(view, centre, radius), isSubject ? null : cutEdge)) {
      problems.add(`${bone} crosses the ${edge} edge of the frame`);
    }
  }
  const { wall } = movement.props;
  const minimumFacing = Math.sin(MathUtils.degToRad(MIN_WALL_ANGLE));
  if (wall && getWallPlane(wall).normal.dot(view.backward) < minimumFacing) {
    problems.add(
      `azimuth=${movement.camera.azimuth} must be at least ${MIN_WALL_ANGLE + 1} degrees in front of the ${wall.side} wall`,
    );
  }
  return [...problems];
}
