// Each list is in display order.

export const GOAL_IDS = [
  'ease-neck-shoulders',
  'care-for-back',
  'care-for-knees',
  'refresh-legs',
  'improve-posture',
  'improve-flexibility',
  'build-strength',
  'strengthen-core',
  'improve-balance',
  'build-stamina',
  'boost-energy',
  'relax',
] as const;
export type GoalId = (typeof GOAL_IDS)[number];

export const SITUATION_IDS = [
  'morning',
  'desk-break',
  'before-bed',
  'childcare',
  'long-standing',
  'travel',
  'quiet-at-night',
  'small-space',
  'low-energy',
  'feeling-stressed',
  'before-activity',
  'after-activity',
  'after-bath',
  'watching-tv',
  'restarting',
] as const;
export type SituationId = (typeof SITUATION_IDS)[number];

export const BODY_AREA_IDS = [
  'head-neck',
  'shoulders',
  'arms-hands',
  'chest-upper-back',
  'abdomen',
  'lower-back',
  'hips',
  'thighs',
  'knees',
  'calves-feet',
] as const;
export type BodyAreaId = (typeof BODY_AREA_IDS)[number];

export const CATEGORY_IDS = [
  'mobility',
  'stretching',
  'strength',
  'core-stability',
  'balance',
  'cardio',
  'yoga-tai-chi',
  'breathing-relaxation',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const POSTURES = [
  'standing',
  'seated',
  'floor-seated',
  'kneeling',
  'quadruped',
  'supine',
  'side-lying',
  'prone',
] as const;
export type Posture = (typeof POSTURES)[number];

export const EQUIPMENT_IDS = ['chair', 'wall', 'desk', 'mat', 'towel'] as const;
export type EquipmentId = (typeof EQUIPMENT_IDS)[number];

/** What an exercise may aggravate. `bodyAreaIds` is what it works. */
export const LOAD_FLAGS = ['neck', 'shoulder', 'wrist', 'lower-back', 'knee', 'balance'] as const;
export type LoadFlag = (typeof LOAD_FLAGS)[number];

/** The kinds of movement that a user can avoid. */
export const MOVEMENT_FLAGS = [
  'kneeling',
  'floor',
  'jumping',
  'wrist-weight',
  'arms-overhead',
  'deep-knee-bend',
  'spine-bend-twist',
] as const;
export type MovementFlag = (typeof MOVEMENT_FLAGS)[number];

export const THEME_IDS = [
  'morning-wake-up',
  'loosening-up',
  'relaxing-stretches',
  'balance-fall-prevention',
  'desk-refresh',
  'back-care',
  'knee-care',
  'strength-stamina',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
