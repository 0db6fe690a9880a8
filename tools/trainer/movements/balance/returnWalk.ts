import {
  HAND_SHAPES,
  createSequence,
  createTurn,
  createWalk,
  mergePoses,
  pinFoot,
  placeFoot,
  type HandPin,
  type Movement,
  type Pose,
  type Stance,
  type Step,
  type Triple,
  type WalkOptions,
} from '../authoring';

const STANCE_HALF_WIDTH = 0.08;
const LIFT_SECONDS = 0.7;
const RETURN_HEADING = -180;
const TURN = { halfWidth: STANCE_HALF_WIDTH, stepCount: 4, secondsPerStep: 0.7 };
const BENT_ARM: Pose = { shoulderFlexion: 8, shoulderAbduction: 12, elbowFlexion: 70, forearmPronation: 45 };
const HANGING_ARM: Pose = {
  shoulderFlexion: 0,
  shoulderAbduction: 9,
  elbowFlexion: 10,
  forearmPronation: 0,
  ...HAND_SHAPES.relaxed,
};

interface ReturnWalkOptions extends Pick<WalkOptions, 'secondsPerStep' | 'gait'> {
  /** The right hand's pin on the right wall. */
  hand: HandPin;
  /** Distance from the start to each footfall. */
  distances: readonly number[];
  halfWidth?: number;
}

/** Turns the right hand's pin into that of the left hand, on the same wall, of a figure that faces -Z. */
function reverseWallPin(pin: HandPin): HandPin {
  const rotateHalfTurn = ([x, y, z]: Triple): Triple => [-x, y, -z];
  return {
    ...pin,
    at: rotateHalfTurn(pin.at),
    fingers: rotateHalfTurn(pin.fingers),
    palm: rotateHalfTurn(pin.palm),
    elbow: rotateHalfTurn(pin.elbow),
  };
}

/** The arms at eighths of half a turn from heading 0, both ends included. One hand is always on the wall. */
function createHandChange(hand: HandPin): Pose[] {
  const slideTo = (z: number): HandPin => ({ ...hand, at: [hand.at[0], hand.at[1], z], lift: 0 });
  const start = slideTo(hand.at[2]);
  const facing = slideTo(-0.18);
  const approaching: HandPin = { ...facing, at: [hand.at[0] - 0.12, hand.at[1] - 0.04, -0.22], isWaypoint: true };
  return [
    mergePoses(HANGING_ARM, { handR: start }),
    mergePoses(HANGING_ARM, { elbowFlexion: 28, handR: slideTo(0.15) }),
    mergePoses(BENT_ARM, { handR: slideTo(0) }),
    { handR: slideTo(-0.1), handL: reverseWallPin(approaching) },
    { handR: facing, handL: reverseWallPin(facing) },
    { handR: approaching, handL: reverseWallPin(slideTo(-0.1)) },
    mergePoses(BENT_ARM, { handL: reverseWallPin(slideTo(0)) }),
    mergePoses(HANGING_ARM, { elbowFlexion: 28, handL: reverseWallPin(slideTo(0.15)) }),
    mergePoses(HANGING_ARM, { handL: reverseWallPin(start) }),
  ];
}

function addArmPoses(steps: Step[], arms: Pose[]): Step[] {
  return steps.map(([seconds, changes], index) => [seconds, mergePoses(changes, arms[index + 1] ?? {})]);
}

function walkAlongWall(options: ReturnWalkOptions, { z, heading }: { z: number; heading: number }): Step[] {
  const { distances, halfWidth = STANCE_HALF_WIDTH, gait, secondsPerStep } = options;
  const direction = heading === RETURN_HEADING ? -1 : 1;
  const start = { z, heading, halfWidth: STANCE_HALF_WIDTH };
  const stances = distances.map((distance) => ({ z: z + direction * distance, heading, halfWidth }));
  const walk = createWalk({ firstSide: direction > 0 ? 'L' : 'R', start, stances, secondsPerStep, gait });
  if (gait.standing === 0) return walk;
  const createLiftStep = (stance: Stance, heelLift: number, highlight: number): Step => [
    LIFT_SECONDS,
    {
      footL: placeFoot('L', stance, { heelLift }),
      footR: placeFoot('R', stance, { heelLift }),
      footLoad: 1,
      highlight,
    },
  ];
  return [
    createLiftStep(start, gait.standing, 1),
    ...walk.slice(0, -1),
    createLiftStep(stances.at(-1) ?? start, 0, 0.5),
  ];
}

/** Walks along the right wall, turns towards it while changing hands, walks back and turns to the start. */
export function createReturnWalk(
  options: ReturnWalkOptions,
): Pick<Movement, 'base' | 'duration' | 'keyframes' | 'isSequence'> {
  const endZ = Math.max(...options.distances);
  const handChange = createHandChange(options.hand);
  return {
    base: { handR: options.hand, foot: pinFoot({ x: STANCE_HALF_WIDTH }) },
    isSequence: true,
    ...createSequence(
      [
        ...walkAlongWall(options, { z: 0, heading: 0 }),
        ...addArmPoses(createTurn({ ...TURN, z: endZ, fromHeading: 0, toHeading: RETURN_HEADING }), handChange),
        ...walkAlongWall(options, { z: endZ, heading: RETURN_HEADING }),
        ...addArmPoses(createTurn({ ...TURN, fromHeading: RETURN_HEADING, toHeading: 0 }), [...handChange].reverse()),
      ],
      0.3,
    ),
  };
}
