import { MathUtils } from 'three';
import { OPPOSITE_SIDES, type Side } from './bones';
import { getLimbSpan, type Limb } from './inverseKinematics';
import type { Landmark } from './landmarks';

export type Measure =
  | { kind: 'clearance'; landmark: Landmark }
  | { kind: 'position'; landmark: Landmark; axis: 'x' | 'y' | 'z' }
  | { kind: 'span'; limb: Limb }
  | { kind: 'bend'; landmarks: readonly [Landmark, Landmark, Landmark] }
  | { kind: 'centreOfMass'; axis: 'x' | 'z' };

interface GoalOptions {
  /** Defaults to the side of the goal's channel, and to both sides for a trunk channel. */
  side?: Side;
  /** The channel value from which the solver starts. Defaults to the value in the base pose. */
  guess?: number;
}

/** Stands in for a channel's value: the solver finds the value at which `measure` equals `target`. */
export interface Goal extends GoalOptions {
  measure: Measure;
  target: number;
}

/** The landmark's surface rests on the floor, or `height` above it. Of two sides, the lower one counts. */
export function touchFloor(
  landmark: Landmark,
  { height = 0, ...options }: GoalOptions & { height?: number } = {},
): Goal {
  return { measure: { kind: 'clearance', landmark }, target: height, ...options };
}

/** The landmark's centre has one world coordinate. Of two sides, the midpoint counts. */
export function placeAt(
  landmark: Landmark,
  coordinate: { x: number } | { y: number } | { z: number },
  options: GoalOptions = {},
): Goal {
  const createGoal = (axis: 'x' | 'y' | 'z', target: number): Goal => ({
    measure: { kind: 'position', landmark, axis },
    target,
    ...options,
  });
  if ('x' in coordinate) return createGoal('x', coordinate.x);
  return 'y' in coordinate ? createGoal('y', coordinate.y) : createGoal('z', coordinate.z);
}

/** The knee of a pinned leg flexes by `degrees`. Of two pinned legs, the straighter one counts. */
export function bendKnee(degrees: number, options: GoalOptions = {}): Goal {
  return { measure: { kind: 'span', limb: 'foot' }, target: getLimbSpan('foot', degrees), ...options };
}

/** The elbow of a pinned arm flexes by `degrees`. Of two pinned arms, the straighter one counts. */
export function bendElbow(degrees: number, options: GoalOptions = {}): Goal {
  return { measure: { kind: 'span', limb: 'hand' }, target: getLimbSpan('hand', degrees), ...options };
}

/** Seen along X, three landmarks form a line, or turn by `degrees` at the middle one in the sense of `pelvisPitch`. */
export function lineUp(
  landmarks: readonly [Landmark, Landmark, Landmark],
  { degrees = 0, ...options }: GoalOptions & { degrees?: number } = {},
): Goal {
  return { measure: { kind: 'bend', landmarks }, target: MathUtils.degToRad(degrees), ...options };
}

/** The centre of mass lies over the pinned feet, weighted by `footLoad`, or `offset` metres from there. */
export function balance(axis: 'x' | 'z', offset = 0): Goal {
  return { measure: { kind: 'centreOfMass', axis }, target: offset };
}

export function mirrorGoal(goal: Goal, isLateralChannel: boolean): Goal {
  const isLateralMeasure = 'axis' in goal.measure && goal.measure.axis === 'x';
  return {
    measure: goal.measure,
    target: isLateralMeasure ? -goal.target : goal.target,
    side: goal.side && OPPOSITE_SIDES[goal.side],
    guess: isLateralChannel && goal.guess ? -goal.guess : goal.guess,
  };
}
