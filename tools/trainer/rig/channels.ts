import { SIDES, STANDING_PELVIS_HEIGHT, type Side } from './bones';

/** Degrees, except `LENGTH_CHANNELS` (metres) and `eyeClosure` and `bellyExpansion` (0 to 1). */
const AXIAL_DEFAULTS = {
  pelvisX: 0,
  pelvisY: STANDING_PELVIS_HEIGHT,
  pelvisZ: 0,
  pelvisYaw: 0,
  pelvisPitch: 0,
  pelvisRoll: 0,
  pelvisTurn: 0,
  spineFlexion: 0,
  lumbarFlexion: 0,
  thoracicFlexion: 0,
  spineRotation: 0,
  spineSideBend: 0,
  neckFlexion: 0,
  neckRotation: 0,
  neckSideBend: 0,
  headGlide: 0,
  eyeClosure: 0,
  bellyExpansion: 0,
};

const ARM_DEFAULTS = {
  shoulderFlexion: 0,
  shoulderAbduction: 9,
  shoulderExternalRotation: 0,
  elbowFlexion: 10,
  forearmPronation: 0,
  wristFlexion: 0,
  wristDeviation: 0,
};

const LEG_DEFAULTS = {
  hipFlexion: 0,
  hipAbduction: 1.5,
  hipExternalRotation: 0,
  kneeFlexion: 0,
  ankleDorsiflexion: 0,
  ankleInversion: 0,
  ankleExternalRotation: 0,
  toeExtension: 0,
};

const SIDED_DEFAULTS = {
  ...ARM_DEFAULTS,
  ...LEG_DEFAULTS,
  scapulaElevation: 0,
  scapulaProtraction: 0,
  knuckleFlexion: 14,
  fingerFlexion: 18,
  indexFlexion: 0,
  fingerSpread: 0,
  thumbOpposition: 0,
  thumbFlexion: 0,
  footLoad: 1,
  highlight: 0.5,
};

export type AxialChannel = keyof typeof AXIAL_DEFAULTS;
export type SidedChannel = keyof typeof SIDED_DEFAULTS;
export type Channel = AxialChannel | `${SidedChannel}${Side}`;
export type ChannelValues = Record<Channel, number>;

export const AXIAL_CHANNELS = Object.keys(AXIAL_DEFAULTS) as AxialChannel[];
export const SIDED_CHANNELS = Object.keys(SIDED_DEFAULTS) as SidedChannel[];

/** The channels that a hand pin or a foot pin overwrites. */
export const PINNED_CHANNELS = {
  hand: Object.keys(ARM_DEFAULTS) as SidedChannel[],
  foot: Object.keys(LEG_DEFAULTS) as SidedChannel[],
};

export const DEFAULT_VALUES = Object.fromEntries([
  ...Object.entries(AXIAL_DEFAULTS),
  ...SIDES.flatMap((side) => SIDED_CHANNELS.map((name) => [`${name}${side}`, SIDED_DEFAULTS[name]])),
]) as ChannelValues;

export const CHANNELS = Object.keys(DEFAULT_VALUES) as Channel[];

export const LENGTH_CHANNELS: readonly Channel[] = ['pelvisX', 'pelvisY', 'pelvisZ', 'headGlide'];

/** The channels whose sign changes in a left-right mirror image. */
export const LATERAL_CHANNELS: readonly Channel[] = [
  'pelvisX',
  'pelvisYaw',
  'pelvisRoll',
  'pelvisTurn',
  'spineRotation',
  'spineSideBend',
  'neckRotation',
  'neckSideBend',
];
