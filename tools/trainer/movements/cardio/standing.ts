import { STANDING, bendKnee, defineMovement, holdPose, pinFoot, type Pose, type Movement } from '../authoring';

const JUMP_DIP: Pose = { pelvisY: bendKnee(60), pelvisPitch: 32, neckFlexion: -16, highlight: 1 };

export const CARDIO_STANDING: Record<string, Movement> = {
  'squat-jump': defineMovement(STANDING, {
    camera: { azimuth: 56, elevation: 8 },
    highlights: ['quadriceps', 'calves'],
    isDynamic: true,
    duration: 3,
    posterTime: 1.42,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      [1, { ...JUMP_DIP, shoulderFlexion: -35 }],
      [
        1.27,
        { foot: pinFoot({ heelLift: 30 }), pelvisY: bendKnee(14), pelvisZ: 0.05, pelvisPitch: 8, shoulderFlexion: 55 },
      ],
      [1.42, { foot: pinFoot({ heelLift: 30, y: 0.175 }), pelvisZ: 0.06, shoulderFlexion: 85, highlight: 1 }],
      [
        1.57,
        { foot: pinFoot({ heelLift: 22 }), pelvisY: bendKnee(18), pelvisZ: 0.04, pelvisPitch: 8, shoulderFlexion: 75 },
      ],
      [1.92, { ...JUMP_DIP, shoulderFlexion: 60 }],
      [2.7, {}],
    ],
  }),
};
