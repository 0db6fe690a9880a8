import { Vector3 } from 'three';
import { SIDES } from './bones';
import { CHANNELS, type Channel, type ChannelValues, DEFAULT_VALUES, PINNED_CHANNELS } from './channels';
import { getPressureCentre } from './footPins';
import { LIMB_NAMES } from './inverseKinematics';
import { getMeasuredSides } from './measures';
import { type Pose, mergePoses } from './pose';
import { addBreath } from './secondaryMotion';
import { type ChannelGoal, type Pins, type Solution, solveBody } from './solver';

/** The clavicle follows the arm and the arm's IK starts at the clavicle, so a pose takes several passes to settle. */
const SCAPULA_PASS_COUNT = 6;

export interface SolvedPose extends Solution {
  pins: Pins;
  goals: ChannelGoal[];
}

function getPins(pose: Pose): Pins {
  const pins: Pins = { foot: {}, hand: {} };
  for (const side of SIDES) {
    const handPin = pose[`hand${side}`];
    if (handPin)
      pins.hand[side] = { pins: [handPin, handPin, handPin, handPin], time: { times: [0, 1, 2, 3], fraction: 0 } };
    pins.foot[side] = pose[`foot${side}`] ?? undefined;
  }
  return pins;
}

function isPinnedChannel(channel: Channel, pins: Pins): boolean {
  return LIMB_NAMES.some((limb) =>
    SIDES.some((side) => pins[limb][side] && PINNED_CHANNELS[limb].some((name) => `${name}${side}` === channel)),
  );
}

/** The load-weighted centre of the grounded feet, or undefined in flight. */
function getSupportCentre(values: ChannelValues, pins: Pins): Vector3 | undefined {
  const sum = new Vector3();
  let totalLoad = 0;
  for (const side of SIDES) {
    const pin = pins.foot[side];
    const centre = pin && getPressureCentre(pin, side);
    if (!centre) continue;
    sum.addScaledVector(centre, values[`footLoad${side}`]);
    totalLoad += values[`footLoad${side}`];
  }
  return totalLoad > 0 ? sum.divideScalar(totalLoad) : undefined;
}

function getGoals(pose: Pose, values: ChannelValues, pins: Pins): ChannelGoal[] {
  const supportCentre = getSupportCentre(values, pins);
  return CHANNELS.flatMap((channel) => {
    const goal = pose[channel];
    if (typeof goal !== 'object' || isPinnedChannel(channel, pins) || getMeasuredSides(goal, pins).length === 0)
      return [];
    if (goal.measure.kind !== 'centreOfMass') return [{ ...goal, channel }];
    return supportCentre ? [{ ...goal, channel, target: goal.target + supportCentre[goal.measure.axis] }] : [];
  });
}

/** Resolves every goal and pin of `pose` to channel values. A goal without a guess starts from `guesses`. */
export function solvePose(pose: Pose, { guesses = DEFAULT_VALUES, breath = 0 } = {}): SolvedPose {
  const sidedPose = mergePoses(pose);
  const values = { ...DEFAULT_VALUES };
  for (const channel of CHANNELS) {
    const value = sidedPose[channel];
    if (value !== undefined) values[channel] = typeof value === 'number' ? value : (value.guess ?? guesses[channel]);
  }
  addBreath(values, breath);
  const pins = getPins(sidedPose);
  const goals = getGoals(sidedPose, values, pins);
  // Starting above the feet keeps a step far from the origin within the solver's reach.
  for (const { channel, measure, target } of goals) {
    if (measure.kind === 'centreOfMass' && (channel === 'pelvisX' || channel === 'pelvisZ')) values[channel] = target;
  }
  let solution = solveBody(values, pins, goals);
  for (let pass = 1; pass < SCAPULA_PASS_COUNT; pass++) solution = solveBody(values, pins, goals);
  return { ...solution, pins, goals };
}
