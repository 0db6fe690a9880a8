import { Vector3 } from 'three';
import { SIDES, type Side, type Skeleton } from './bones';
import type { Goal } from './goals';
import { LIMBS, type Limb } from './inverseKinematics';
import { type Landmark, computeCentreOfMass, getClearance, getLandmark } from './landmarks';

/** World positions at which the pins ask for each wrist and ankle; a free limb has none. */
export type PinPositions = Record<Limb, Partial<Record<Side, Vector3>>>;

function getMidpoint(skeleton: Skeleton, landmark: Landmark, sides: readonly Side[]): Vector3 {
  const sum = new Vector3();
  for (const side of sides) sum.add(getLandmark(skeleton, landmark, side).centre);
  return sum.divideScalar(sides.length);
}

/** The sides that `goal` measures. A span goal has none when its limbs are free. */
export function getMeasuredSides(goal: Goal, pinned: Record<Limb, Partial<Record<Side, unknown>>>): readonly Side[] {
  const { measure } = goal;
  const sides = goal.side ? [goal.side] : SIDES;
  return measure.kind === 'span' ? sides.filter((side) => pinned[measure.limb][side]) : sides;
}

export function measureGoal(
  { measure }: Goal,
  sides: readonly Side[],
  { skeleton, pinPositions }: { skeleton: Skeleton; pinPositions: PinPositions },
): number {
  switch (measure.kind) {
    case 'clearance':
      return Math.min(...sides.map((side) => getClearance(skeleton, measure.landmark, side)));
    case 'position':
      return getMidpoint(skeleton, measure.landmark, sides)[measure.axis];
    case 'centreOfMass':
      return computeCentreOfMass(skeleton)[measure.axis];
    case 'span': {
      const { root, end } = LIMBS[measure.limb];
      const getSpan = (side: Side): number =>
        skeleton[`${root}${side}`].position.distanceTo(
          pinPositions[measure.limb][side] ?? skeleton[`${end}${side}`].position,
        );
      return Math.max(...sides.map(getSpan));
    }
    case 'bend': {
      const middle = getMidpoint(skeleton, measure.landmarks[1], sides);
      const incoming = middle.clone().sub(getMidpoint(skeleton, measure.landmarks[0], sides));
      const outgoing = getMidpoint(skeleton, measure.landmarks[2], sides).sub(middle);
      return Math.atan2(
        incoming.y * outgoing.z - incoming.z * outgoing.y,
        incoming.y * outgoing.y + incoming.z * outgoing.z,
      );
    }
  }
}
