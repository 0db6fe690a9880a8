import type { Keyframe, Pose } from './pose';
import type { Props } from './props';

export const FRAMES_PER_SECOND = 30;

export type HighlightArea =
  | 'shoulders'
  | 'chest'
  | 'upperBack'
  | 'lowerBack'
  | 'abdomen'
  | 'obliques'
  | 'hipFlexors'
  | 'outerHips'
  | 'glutes'
  | 'quadriceps'
  | 'hamstrings'
  | 'innerThighs'
  | 'calves'
  | 'shins';

export type Framing = 'fullBody' | 'upperBody' | 'headAndShoulders' | 'hands' | 'lowerBody' | 'lowerLegs';

export interface Camera {
  /** Degrees about +Y: 0 views from +Z (the front), 90 from +X (the figure's left), -90 from its right. */
  azimuth: number;
  /** Degrees above the horizontal. */
  elevation: number;
  /** Defaults to `fullBody`. */
  framing?: Framing;
}

export interface Movement {
  /** Seconds; a whole number of frames. */
  duration: number;
  /** Time of the thumbnail's pose. */
  posterTime: number;
  /** Replaces `camera.framing` in the thumbnail. */
  posterFraming?: Framing;
  /** Seconds, on whole frames. The pose is identical at both ends, so the player can repeat the range. */
  hold?: { start: number; end: number };
  camera: Camera;
  highlights: readonly HighlightArea[];
  props: Props;
  base: Pose;
  /** Each overrides `base` and inherits nothing from the one before. The last one leads back to the first. */
  keyframes: readonly Keyframe[];
  /** Momentum keeps the figure upright, so its centre of mass may leave the support. */
  isDynamic?: boolean;
  /** The exercise slides a hand, foot or knee over the floor. */
  allowsSliding?: boolean;
  /** A walk or a routine of several parts, which may run longer than one repetition. */
  isSequence?: boolean;
  /** The exercise has no visible motion and only its thumbnail is rendered. */
  isStill?: boolean;
}

export function applyPosterFraming(movement: Movement): Movement {
  const { camera, posterFraming } = movement;
  return posterFraming ? { ...movement, camera: { ...camera, framing: posterFraming } } : movement;
}
