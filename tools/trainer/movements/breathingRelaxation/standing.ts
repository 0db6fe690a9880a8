import { STANDING, bendKnee, defineMovement, holdPose, type Keyframe, type Movement } from '../authoring';

const SHAKE_SECONDS = 5;
/** Two reversals a shake, at three shakes a second. */
const REVERSAL_COUNT = 30;

function createShakes(): Keyframe[] {
  return Array.from({ length: REVERSAL_COUNT - 1 }, (_unused, index) => {
    const progress = (index + 1) / REVERSAL_COUNT;
    const height = Math.sin(Math.PI * progress);
    const swing = (index % 2 === 0 ? 1 : -1) * Math.min(1, 3 * height);
    const pose = {
      shoulderFlexion: 20 * height,
      shoulderAbduction: 9 + 14 * height,
      shoulderExternalRotation: 18 * height,
      elbowFlexion: 14 + 88 * height - 6 * swing,
      forearmPronation: 65 * height + 16 * swing,
      wristFlexion: 22 * height + 32 * swing,
      fingerSpread: 8 * height,
    };
    return [progress * SHAKE_SECONDS, pose];
  });
}

export const BREATHING_RELAXATION_STANDING: Record<string, Movement> = {
  'shake-out': defineMovement(STANDING, {
    camera: { azimuth: 12, elevation: 6, framing: 'upperBody' },
    base: { pelvisY: bendKnee(14) },
    duration: 8,
    posterTime: 2,
    keyframes: [[0, {}], ...createShakes(), ...holdPose(SHAKE_SECONDS, 7.8, {})],
  }),
};
