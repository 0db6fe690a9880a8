import { BONES, type BoneName, type Skeleton } from '../rig/bones';
import { sampleFrame } from '../rig/frame';
import { FRAMES_PER_SECOND, type Movement } from '../rig/movement';
import { getSolvedKeyframes } from '../rig/timeline';
import { type Check, type Finding, formatMillimetres, checkDistanceLimit } from './finding';

const MIN_SECONDS = 2;
const MAX_REPETITION_SECONDS = 12;
const MAX_SEQUENCE_SECONDS = 26;
const MAX_HOLD_SEAM = 0.0005;
const MAX_KEYFRAME_JUMP = 0.004;
const INSTANT_SECONDS = 1e-5;
const MIN_VISIBLE_MOTION = 0.02;
/** Turning or nodding the head hardly moves a joint, so the head's rotation counts at this radius. */
const SKULL_RADIUS = 0.1;
const FRAME_TOLERANCE = 1e-6;
/** Metres per second. */
const MAX_SPEED = 3.5;
const MAX_DYNAMIC_SPEED = 8;

function getLargestDisplacement(first: Skeleton, second: Skeleton): { bone: BoneName; distance: number } {
  return BONES.map(({ name }) => ({
    bone: name,
    distance: first[name].position.distanceTo(second[name].position),
  })).reduce((largest, candidate) => (candidate.distance > largest.distance ? candidate : largest));
}

function getDisplacementBetween(
  movement: Movement,
  first: number,
  second: number,
): { bone: BoneName; distance: number } {
  return getLargestDisplacement(sampleFrame(movement, first).skeleton, sampleFrame(movement, second).skeleton);
}

export const checkDuration: Check = ({ duration, hold, isSequence, posterTime }) => {
  const maximum = hold || isSequence ? MAX_SEQUENCE_SECONDS : MAX_REPETITION_SECONDS;
  const findings: Finding[] = [];
  if (duration < MIN_SECONDS || duration > maximum) {
    findings.push({
      subject: 'duration is out of range',
      detail: `${duration} s (limits ${MIN_SECONDS} to ${maximum})`,
      severity: 1,
    });
  }
  if (posterTime < 0 || posterTime >= duration) {
    findings.push({
      subject: 'posterTime is outside the loop',
      detail: `${posterTime} s of ${duration} s`,
      severity: 1,
    });
  }
  return findings;
};

/** Covers the loop seam and every keyframe, where the pins and goals in force change. */
export const checkContinuity: Check = (movement) =>
  [0, ...getSolvedKeyframes(movement).map(({ time }) => time)].flatMap((time) => {
    const { bone, distance } = getDisplacementBetween(movement, time - INSTANT_SECONDS, time + INSTANT_SECONDS);
    return checkDistanceLimit(`${bone} jumps`, { distance, limit: MAX_KEYFRAME_JUMP, time });
  });

export const checkHoldSeam: Check = (movement) => {
  if (!movement.hold) return [];
  const { start, end } = movement.hold;
  const isOnFrame = (time: number): boolean =>
    Math.abs(time * FRAMES_PER_SECOND - Math.round(time * FRAMES_PER_SECOND)) < FRAME_TOLERANCE;
  if (!isOnFrame(start) || !isOnFrame(end)) {
    return [{ subject: 'the hold is not on whole frames', detail: `${start} s to ${end} s`, severity: 1 }];
  }
  const { bone, distance } = getDisplacementBetween(movement, start, end);
  return checkDistanceLimit(`${bone} differs between the ends of the hold`, {
    distance,
    limit: MAX_HOLD_SEAM,
    time: end,
  });
};

/** Finds rushed transitions and joints that flip. */
export const checkSpeed: Check = ({ isDynamic }, samples) =>
  samples.flatMap(({ skeleton, time }, index) => {
    const next = samples[index + 1];
    if (!next) return [];
    const { bone, distance } = getLargestDisplacement(skeleton, next.skeleton);
    const speed = distance / (next.time - time);
    const limit = isDynamic ? MAX_DYNAMIC_SPEED : MAX_SPEED;
    const detail = `${bone} at ${speed.toFixed(1)} m/s (limit ${limit})`;
    return speed > limit ? [{ subject: 'the motion is too fast', detail, severity: speed, time }] : [];
  });

export const checkVisibleMotion: Check = ({ isStill }, [first, ...samples]) => {
  if (isStill || !first) return [];

  const distance = Math.max(
    ...samples.map(({ skeleton }) => getLargestDisplacement(first.skeleton, skeleton).distance),
    ...samples.map(({ skeleton }) => first.skeleton.head.rotation.angleTo(skeleton.head.rotation) * SKULL_RADIUS),
  );
  const detail = `${formatMillimetres(distance)} (minimum ${formatMillimetres(MIN_VISIBLE_MOTION)})`;
  return distance < MIN_VISIBLE_MOTION ? [{ subject: 'the motion is too small to see', detail, severity: 1 }] : [];
};
