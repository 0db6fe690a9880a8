import { findFramingProblems } from '../rendering/framingProblems';
import { sampleFrame } from '../rig/frame';
import type { Movement } from '../rig/movement';
import type { Check, Finding, Sample } from './finding';
import { checkGoals, checkJointLimits, checkReach } from './jointChecks';
import { checkSelfPenetration, checkSurfacePenetration } from './penetrationChecks';
import { checkBalance, checkSliding } from './supportChecks';
import { checkContinuity, checkDuration, checkHoldSeam, checkSpeed, checkVisibleMotion } from './timingChecks';

const SAMPLES_PER_SECOND = 15;

const checkFraming: Check = (movement) =>
  findFramingProblems(movement).map((detail) => ({ subject: 'the framing is wrong', detail, severity: 1 }));

const CHECKS: Check[] = [
  checkDuration,
  checkGoals,
  checkReach,
  checkJointLimits,
  checkSurfacePenetration,
  checkSelfPenetration,
  checkSliding,
  checkBalance,
  checkContinuity,
  checkHoldSeam,
  checkSpeed,
  checkVisibleMotion,
  checkFraming,
];

function sampleMovement(movement: Movement): Sample[] {
  return Array.from({ length: Math.ceil(movement.duration * SAMPLES_PER_SECOND) }, (_unused, index) => {
    const time = index / SAMPLES_PER_SECOND;
    return { ...sampleFrame(movement, time), time };
  });
}

/** The most severe finding of each subject; empty when the movement passes. */
export function checkMovement(movement: Movement): Finding[] {
  const samples = sampleMovement(movement);
  const worstBySubject = new Map<string, Finding>();
  for (const finding of CHECKS.flatMap((check) => check(movement, samples))) {
    const worst = worstBySubject.get(finding.subject);
    if (!worst || finding.severity > worst.severity) worstBySubject.set(finding.subject, finding);
  }
  return [...worstBySubject.values()];
}
