import {
  HANDS,
  HAND_SHAPES,
  STANDING,
  balance,
  bendKnee,
  defineHold,
  defineMovement,
  pinFoot,
  placeFingertipsOnSideWall,
  standBesideWall,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const CLOUD_HAND = { space: 'chest', curl: 10, isWaypoint: true } as const;

/** The palm faces the face. */
function placeHighHand(x: number): HandPin {
  return { ...CLOUD_HAND, at: [x, 0.2, 0.36], fingers: [-0.7, 0.7, 0.15], palm: [0, 0, -1], elbow: [0.7, -1, 0] };
}

/** The palm faces the navel. */
function placeLowHand(x: number): HandPin {
  return {
    ...CLOUD_HAND,
    at: [x, -0.25, 0.29],
    fingers: [-0.75, -0.25, 0.55],
    palm: [-0.5, 0, -0.8],
    elbow: [1, -0.4, -0.3],
  };
}

/** From -1, over the right foot, to 1, over the left. */
function shiftAndTurn(share: number): Pose {
  return {
    pelvisX: balance('x', 0.1 * share),
    pelvisYaw: 10 * share,
    spineRotation: 20 * share,
    neckRotation: 8 * share,
  };
}

export const YOGA_TAI_CHI_STANDING: Record<string, Movement> = {
  'tai-chi-rise-and-sink': defineMovement(STANDING, {
    camera: { azimuth: 52, elevation: 7 },
    highlights: ['shoulders', 'quadriceps'],
    base: { foot: pinFoot({ x: 0.15 }), forearmPronation: 85, knuckleFlexion: 8, fingerFlexion: 10 },
    duration: 8,
    posterTime: 5.6,
    keyframes: [
      [0, { pelvisY: bendKnee(26), pelvisPitch: 3, shoulderFlexion: 6, elbowFlexion: 34, wristFlexion: -42 }],
      [2, { pelvisY: bendKnee(15), shoulderFlexion: 44, elbowFlexion: 20, wristFlexion: 36 }],
      [4, { shoulderFlexion: 80, elbowFlexion: 18, wristFlexion: 22 }],
      [6, { pelvisY: bendKnee(20), pelvisPitch: 2, shoulderFlexion: 30, elbowFlexion: 56, wristFlexion: -32 }],
    ],
  }),
  'cloud-hands': defineMovement(STANDING, {
    camera: { azimuth: 8, elevation: 6 },
    highlights: ['shoulders', 'obliques'],
    base: { foot: pinFoot({ x: 0.27, yaw: 12 }), pelvisY: bendKnee(20), pelvisPitch: 3 },
    duration: 8,
    posterTime: 2.9,
    appendMirroredHalf: true,
    keyframes: [
      [
        0,
        {
          ...shiftAndTurn(1),
          handL: {
            ...CLOUD_HAND,
            at: [0.34, 0, 0.33],
            fingers: [0.1, 0.4, 0.9],
            palm: [0, -1, 0.3],
            elbow: [0.6, -1, -0.3],
          },
          handR: {
            ...CLOUD_HAND,
            at: [-0.1, -0.03, 0.32],
            fingers: [-0.85, 0.2, 0.45],
            palm: [-0.3, 0.3, -0.9],
            elbow: [0.7, -1, 0.2],
          },
        },
      ],
      [0.9, { ...shiftAndTurn(0.75), handL: placeLowHand(0.2), handR: placeHighHand(-0.05) }],
      [2, { ...shiftAndTurn(0), handL: placeLowHand(0.06), handR: placeHighHand(0.08) }],
      [3.1, { ...shiftAndTurn(-0.75), handL: placeLowHand(-0.06), handR: placeHighHand(0.22) }],
    ],
  }),
  'warrior-two': defineHold(STANDING, {
    camera: { azimuth: -10, elevation: 6 },
    highlights: ['quadriceps', 'shoulders'],
    base: { foot: pinFoot({ x: 0.5, yaw: 0, lift: 0 }), shoulderAbduction: 16 },
    entry: [
      [
        0.45,
        { footR: pinFoot({ x: 0.516, z: -0.006, yaw: 40, heelLift: -16, lift: 0 }), pelvisYaw: -7, spineRotation: 6 },
      ],
      [0.45, { footR: pinFoot({ x: 0.525, z: -0.023, yaw: 86, lift: 0 }), pelvisYaw: -14, spineRotation: 12 }],
      [
        1.3,
        {
          pelvisY: bendKnee(62, { side: 'R' }),
          pelvisX: bendKnee(5, { side: 'L', guess: -0.08 }),
          shoulderAbduction: 30,
          highlightR: 1,
        },
      ],
      [1.3, { ...HAND_SHAPES.flat, shoulderAbduction: 89, elbowFlexion: 3, neckRotation: -68 }],
    ],
  }),
  'tree-pose': defineHold(standBesideWall('R', 0.6), {
    camera: { azimuth: 20, elevation: 6 },
    highlights: ['outerHips', 'calves'],
    base: { foot: pinFoot({ x: 0.075 }), handR: placeFingertipsOnSideWall(0.6) },
    entry: [
      [0.6, { footLoadL: 0.1, footL: pinFoot({ x: 0.075, heelLift: 14 }) }],
      [
        1.3,
        {
          footL: pinFoot({ x: 0.035, y: 0.32, z: 0.03, yaw: 58, pitch: 74 }),
          shoulderFlexionL: 14,
          shoulderAbductionL: 16,
          elbowFlexionL: 55,
          highlightR: 1,
        },
      ],
      [1.1, { handL: { ...HANDS.togetherAtChest, at: [0.005, -0.02, 0.21] } }],
    ],
  }),
};
