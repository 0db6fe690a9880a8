/** Everything that a movement file imports. */
export { pinFoot } from '../rig/footPins';
export { balance, bendElbow, bendKnee, lineUp, placeAt, touchFloor } from '../rig/goals';
export type { HandPin } from '../rig/handPins';
export type { Movement } from '../rig/movement';
export { type Pose, mergePoses, mirrorPose } from '../rig/pose';
export * from './capture';
export * from './define';
export * from './keyframes';
export * from './postures/fingertips';
export * from './postures/hands';
export * from './postures/kneeling';
export * from './postures/lying';
export * from './postures/seated';
export * from './postures/standing';
export * from './stepping';
