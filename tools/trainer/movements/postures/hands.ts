import { DEFAULT_VALUES } from '../../rig/channels';
import type { HandPin } from '../../rig/handPins';
import type { Pose } from '../../rig/pose';

export const HAND_SHAPES = {
  relaxed: { knuckleFlexion: DEFAULT_VALUES.knuckleFlexionL, fingerFlexion: DEFAULT_VALUES.fingerFlexionL },
  flat: { knuckleFlexion: 0, fingerFlexion: 0 },
  spread: { knuckleFlexion: -4, fingerFlexion: 0, fingerSpread: 14 },
  hook: { knuckleFlexion: 0, fingerFlexion: 105 },
  fist: { knuckleFlexion: 78, fingerFlexion: 100, thumbOpposition: 55, thumbFlexion: 40 },
  grip: { knuckleFlexion: 55, fingerFlexion: 80, thumbOpposition: 55, thumbFlexion: 25 },
  pinch: { knuckleFlexion: 5, fingerFlexion: 12, indexFlexion: 50, thumbOpposition: 70, thumbFlexion: 10 },
} satisfies Record<string, Pose>;

export const HANDS = {
  onHip: {
    space: 'pelvis',
    at: [0.146, 0.1, 0.02],
    fingers: [-0.42, -0.45, 0.78],
    palm: [-0.85, -0.3, -0.35],
    elbow: [1, 0, -0.45],
    curl: 12,
  },
  onBackOfPelvis: {
    space: 'pelvis',
    at: [0.09, 0.07, -0.108],
    fingers: [-0.45, -0.9, -0.12],
    palm: [-0.25, -0.1, 1],
    elbow: [0.5, 0, -1],
    curl: 4,
  },
  onThigh: {
    space: 'hip',
    at: [0.015, -0.23, 0.078],
    fingers: [-0.15, -1, -0.1],
    palm: [-0.15, 0, -1],
    elbow: [0.5, 0.8, -0.4],
    curl: 8,
  },
  onKnee: {
    space: 'hip',
    at: [0.005, -0.33, 0.063],
    fingers: [-0.05, -1, -0.15],
    palm: [0, 0, -1],
    elbow: [0.6, 0.6, -0.5],
    curl: 14,
  },
  behindThigh: {
    space: 'hip',
    at: [0.05, -0.28, -0.048],
    fingers: [-0.6, -0.35, -0.7],
    palm: [-0.75, 0, 0.65],
    elbow: [1, 0.4, 0],
    curl: 28,
  },
  onChest: {
    space: 'chest',
    at: [0.03, 0.03, 0.128],
    fingers: [-0.9, 0.42, -0.1],
    palm: [0, -0.35, -1],
    elbow: [1, -0.8, 0],
    curl: 4,
  },
  onBelly: {
    space: 'spine1',
    at: [0.06, 0.05, 0.103],
    fingers: [-0.9, -0.35, 0.22],
    palm: [-0.2, 0, -1],
    elbow: [1, 0, -0.4],
    curl: 6,
  },
  onLowerRibs: {
    space: 'spine3',
    at: [0.115, -0.03, 0.075],
    fingers: [-0.6, 0, 0.8],
    palm: [-0.8, 0, -0.6],
    elbow: [1, -0.3, -0.3],
    curl: 14,
  },
  onOppositeShoulder: {
    space: 'chest',
    at: [-0.085, 0.06, 0.105],
    fingers: [-0.68, 0.62, -0.38],
    palm: [0.1, -0.4, -1],
    elbow: [0.3, -1, 0.5],
    curl: 12,
  },
  behindHead: {
    space: 'head',
    at: [0.068, 0.035, -0.068],
    fingers: [-0.8, 0.15, -0.55],
    palm: [-0.55, 0.1, 0.8],
    elbow: [1, 0, 0.45],
    curl: 14,
  },
  togetherAtChest: {
    space: 'chest',
    at: [0, -0.02, 0.24],
    fingers: [0, 0.8, 0.6],
    palm: [-1, 0, 0],
    elbow: [0.7, -1, 0],
    curl: 0,
  },
} satisfies Record<string, HandPin>;

/** The right forearm lies over the left. */
export const ARMS_CROSSED: Pose = {
  handL: HANDS.onOppositeShoulder,
  handR: { ...HANDS.onOppositeShoulder, at: [-0.085, 0.055, 0.13], fingers: [-0.64, 0.55, -0.54] },
};
