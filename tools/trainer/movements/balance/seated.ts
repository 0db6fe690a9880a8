import { HAND_ON_SEAT_EDGE, SEATED, defineMovement, holdPose, pinFoot, type Movement, type Pose } from '../authoring';

const REACH_RIGHT: Pose = {
  shoulderAbductionR: 105,
  shoulderFlexionR: 8,
  elbowFlexionR: 5,
  knuckleFlexionR: 3,
  fingerFlexionR: 5,
  pelvisX: -0.025,
  pelvisY: 0.518,
  pelvisRoll: -11,
  spineSideBend: -4,
  scapulaElevationL: -11,
  neckRotation: -30,
  neckSideBend: 6,
  highlight: 1,
};

export const BALANCE_SEATED: Record<string, Movement> = {
  'seated-side-reach': defineMovement(SEATED, {
    camera: { azimuth: 0, elevation: 7 },
    highlights: ['obliques'],
    base: { hand: { ...HAND_ON_SEAT_EDGE, at: [0.212, 0.45, -0.35] }, foot: pinFoot({ x: 0.21, z: 0.03, yaw: 14 }) },
    duration: 9.2,
    posterTime: 2.4,
    appendMirroredHalf: true,
    keyframes: [...holdPose(0, 0.2, {}), ...holdPose(2.2, 2.6, REACH_RIGHT)],
  }),
};
