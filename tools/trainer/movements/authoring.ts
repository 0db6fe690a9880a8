/** Everything that a movement file imports. */
export type { Triple } from '../math/vector';
export type { Side } from '../rig/bones';
export { ANKLE_HEIGHT, type FootPin, pinFoot } from '../rig/footPins';
export { balance, bendElbow, bendKnee, lineUp, placeAt, touchFloor } from '../rig/goals';
export type { HandPin } from '../rig/handPins';
export type { Movement } from '../rig/movement';
export { type Keyframe, type Pose, mergePoses, mirrorPose } from '../rig/pose';
export * from './captureFoot';
export * from './define';
export * from './keyframes';
export * from './postures/hands';
export * from './postures/kneeling';
export * from './postures/lying';
export * from './postures/propHands';
export * from './postures/seated';
export * from './postures/standing';
export * from './stepping';
