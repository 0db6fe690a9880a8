import { MathUtils, type Vector3 } from 'three';
import { SIDES, type Side, transformPoint } from './bones';
import { poseDetailBones } from './kinematics';
import type { Movement } from './movement';
import { getBlink } from './secondaryMotion';
import type { Solution } from './solver';
import { solveTimeline } from './timeline';

export interface Frame extends Solution {
  /** 0 is open and 1 is closed. */
  eyeClosure: number;
  /** 0 is fully exhaled and 1 a deep breath into the belly. Resting breaths stay under 0.3. */
  bellyExpansion: number;
  /** 0 to 1, for every area in `Movement.highlights`. */
  highlightStrength: Record<Side, number>;
  /** World positions of a strap towel's points; empty for any other towel. */
  towelPoints: Vector3[];
}

export function sampleFrame(movement: Movement, timeSeconds: number): Frame {
  const time = MathUtils.euclideanModulo(timeSeconds, movement.duration);
  const solution = solveTimeline(movement, time);
  const { skeleton, values } = solution;
  for (const side of SIDES) poseDetailBones(skeleton, values, side);
  const { towel } = movement.props;
  const strapPoints = towel?.shape === 'strap' ? towel.points : [];
  return {
    ...solution,
    eyeClosure: Math.max(values.eyeClosure, getBlink(movement, time)),
    bellyExpansion: Math.min(1, values.bellyExpansion),
    highlightStrength: { L: values.highlightL, R: values.highlightR },
    towelPoints: strapPoints.map(({ bone, offset }) => transformPoint(skeleton[bone], offset)),
  };
}

/** `count` evenly spaced frames of one loop. */
export function sampleFrames(movement: Movement, count: number): Frame[] {
  return Array.from({ length: count }, (_unused, index) => sampleFrame(movement, (movement.duration * index) / count));
}
