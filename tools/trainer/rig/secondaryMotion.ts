import { MathUtils } from 'three';
import type { ChannelValues } from './channels';
import type { Movement } from './movement';

const BREATH_SECONDS = 4;
const BREATH_CHEST_LIFT = 1.6;
const BREATH_NECK_FLEXION = 1.2;
const BREATH_BELLY_EXPANSION = 0.25;
const BLINK_DELAY_SECONDS = 0.6;
/** Seconds from the middle of a blink within which the eyes are closed, and beyond which they are open. */
const BLINK_CLOSED_SECONDS = 0.02;
const BLINK_OPEN_SECONDS = 0.13;
const POSTER_MARGIN_SECONDS = 0.2;

function getBreathCycles(elapsed: number, duration: number): number {
  return (Math.max(1, Math.round(duration / BREATH_SECONDS)) * elapsed) / duration;
}

/** 0 when exhaled and 1 when inhaled. A hold and the rest of the loop each take whole breaths, so both are seamless. */
export function getBreath({ duration, hold }: Movement, time: number): number {
  const { start, end } = hold ?? { start: 0, end: 0 };
  const cycles =
    time >= start && time < end
      ? getBreathCycles(time - start, end - start)
      : getBreathCycles(MathUtils.euclideanModulo(time - end, duration), duration - (end - start));
  return (1 - Math.cos(2 * Math.PI * cycles)) / 2;
}

export function addBreath(values: ChannelValues, breath: number): void {
  values.thoracicFlexion -= BREATH_CHEST_LIFT * breath;
  values.neckFlexion += BREATH_NECK_FLEXION * breath;
  values.bellyExpansion += BREATH_BELLY_EXPANSION * breath;
}

/** Eye closure of the loop's one blink, which is clear of the seams and of the thumbnail's time. */
export function getBlink({ hold, posterTime }: Movement, time: number): number {
  const earliestTime = (hold?.start ?? 0) + BLINK_DELAY_SECONDS;
  const blinkTime =
    Math.abs(earliestTime - posterTime) < POSTER_MARGIN_SECONDS ? earliestTime + BLINK_DELAY_SECONDS : earliestTime;
  return 1 - MathUtils.smoothstep(Math.abs(time - blinkTime), BLINK_CLOSED_SECONDS, BLINK_OPEN_SECONDS);
}
