import { MathUtils } from 'three';
import { SIDES } from './bones';
import { CHANNELS, type ChannelValues, DEFAULT_VALUES } from './channels';
import { interpolateFootPins } from './footPins';
import { type SegmentTime, type SegmentWindow, getArcHeight, interpolateMonotone, mapWindow } from './interpolation';
import { getMeasuredSides, measureGoal } from './measures';
import type { Movement } from './movement';
import { mergePoses } from './pose';
import { type SolvedPose, solvePose } from './poseSolver';
import { addBreath, getBreath } from './secondaryMotion';
import { type ChannelGoal, type Pins, type Solution, liftExtremities, solveBody } from './solver';

/** A limb that leaves or reaches a pin clears the floor by this much midway, so it does not drag. */
const RELEASE_LIFT = 0.06;

interface SolvedKeyframe extends SolvedPose {
  time: number;
  /** `values` without the breath, which each frame adds for its own time. */
  restingValues: ChannelValues;
}

const solvedKeyframesByMovement = new WeakMap<Movement, SolvedKeyframe[]>();

function solveKeyframes(movement: Movement): SolvedKeyframe[] {
  const guesses = solvePose(movement.base).values;
  return movement.keyframes.map(([time, pose], index) => {
    const previousTime = movement.keyframes[index - 1]?.[0] ?? -Infinity;
    if (time < 0 || time <= previousTime || time >= movement.duration) {
      throw new Error(`Keyframe times must increase from 0 and stay below duration ${movement.duration}, got ${time}`);
    }
    const breath = getBreath(movement, time);
    const solved = solvePose(mergePoses(movement.base, pose), { guesses, breath });
    const restingValues = { ...solved.values };
    addBreath(restingValues, -breath);
    return { ...solved, time, restingValues };
  });
}

export function getSolvedKeyframes(movement: Movement): SolvedKeyframe[] {
  const keyframes = solvedKeyframesByMovement.get(movement) ?? solveKeyframes(movement);
  solvedKeyframesByMovement.set(movement, keyframes);
  return keyframes;
}

function findSegment(
  movement: Movement,
  time: number,
): { window: SegmentWindow<SolvedKeyframe>; segmentTime: SegmentTime } {
  const keyframes = getSolvedKeyframes(movement);
  const startIndex = keyframes.filter((keyframe) => keyframe.time <= time).length - 1;
  const window = mapWindow([startIndex - 1, startIndex, startIndex + 1, startIndex + 2], (index) => {
    const keyframe = keyframes[MathUtils.euclideanModulo(index, keyframes.length)];
    if (!keyframe) throw new Error('A movement needs at least one keyframe');
    return { ...keyframe, time: keyframe.time + movement.duration * Math.floor(index / keyframes.length) };
  });
  const times = mapWindow(window, (keyframe) => keyframe.time);
  return { window, segmentTime: { times, fraction: MathUtils.inverseLerp(times[1], times[2], time) } };
}

function fillWindow<Pin>([previous, start, end, next]: SegmentWindow<Pin | undefined>): SegmentWindow<Pin> | undefined {
  return start && end ? [previous ?? start, start, end, next ?? end] : undefined;
}

/** A limb stays pinned through a segment that pins it at both ends. Otherwise its solved channels interpolate. */
function interpolatePins(window: SegmentWindow<SolvedKeyframe>, time: SegmentTime): Pins {
  const pins: Pins = { foot: {}, hand: {} };
  for (const side of SIDES) {
    const footPins = fillWindow(mapWindow(window, (keyframe) => keyframe.pins.foot[side]));
    if (footPins) pins.foot[side] = interpolateFootPins(footPins, time);
    const handPins = fillWindow(mapWindow(window, (keyframe) => keyframe.pins.hand[side]?.pins[1]));
    if (handPins) pins.hand[side] = { pins: handPins, time };
  }
  return pins;
}

function getGoalKey({ channel, side, measure }: ChannelGoal): string {
  return JSON.stringify([channel, side, measure]);
}

/** A goal holds through a segment that has it at both ends. Its target is measured there, which keeps it continuous. */
function interpolateGoals(window: SegmentWindow<SolvedKeyframe>, time: SegmentTime, pins: Pins): ChannelGoal[] {
  const endKeys = window[2].goals.map(getGoalKey);
  return window[1].goals.flatMap((goal) => {
    const sides = getMeasuredSides(goal, pins);
    if (sides.length === 0 || !endKeys.includes(getGoalKey(goal))) return [];
    const targets = mapWindow(window, (keyframe) => measureGoal(goal, sides, keyframe));
    return [{ ...goal, target: interpolateMonotone(targets, time) }];
  });
}

/** `time` is within one loop. */
export function solveTimeline(movement: Movement, time: number): Solution {
  const { window, segmentTime } = findSegment(movement, time);
  const values = { ...DEFAULT_VALUES };
  for (const channel of CHANNELS) {
    values[channel] = interpolateMonotone(
      mapWindow(window, (keyframe) => keyframe.restingValues[channel]),
      segmentTime,
    );
  }
  addBreath(values, getBreath(movement, time));
  const pins = interpolatePins(window, segmentTime);
  const solution = solveBody(values, pins, interpolateGoals(window, segmentTime, pins));
  liftExtremities(solution, (limb, side) => {
    const isLeavingOrLanding = Boolean(window[1].pins[limb][side]) !== Boolean(window[2].pins[limb][side]);
    return isLeavingOrLanding ? RELEASE_LIFT * getArcHeight(segmentTime.fraction) : 0;
  });
  return solution;
}
