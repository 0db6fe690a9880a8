import type {
  BodyAreaId,
  CategoryId,
  Difficulty,
  EquipmentId,
  GoalId,
  LoadFlag,
  MovementFlag,
  Posture,
  SituationId,
} from './taxonomy';

export interface Exercise {
  id: string;
  category: CategoryId;
  difficulty: Difficulty;
  goalIds: readonly GoalId[];
  situationIds: readonly SituationId[];
  bodyAreaIds: readonly BodyAreaId[];
  /** Includes both sides and the side switch of a unilateral exercise. */
  defaultSeconds: number;
  /** Suggested repetitions in `defaultSeconds`, per side when unilateral. Null for holds and continuous movement. */
  reps: number | null;
  /** Easier exercises, best first. */
  alternativeIds: readonly string[];
  /** Equals `id`, or null for a text-only exercise. */
  videoId: string | null;
  lowImpact: boolean;
  posture: Posture;
  equipmentIds: readonly EquipmentId[];
  isUnilateral: boolean;
  /** 4-10 when `isUnilateral`, otherwise 0. */
  sideSwitchSeconds: number;
  loadFlags: readonly LoadFlag[];
  movementFlags: readonly MovementFlag[];
}

export interface ExerciseText {
  name: string;
  /** Other names that users search for. Japanese also lists the kana reading of each name that has kanji. */
  aliases: readonly string[];
  steps: readonly string[];
  formTips: readonly string[];
  cautions: readonly string[];
  /** How to reduce the movement, for when no easier alternative is available. */
  smallerVersion: string;
}

/** Returns undefined for a stored id that the catalogue does not have. */
export type ExerciseLookup = (exerciseId: string) => Exercise | undefined;

export function isFloorPosture(posture: Posture): boolean {
  return posture !== 'standing' && posture !== 'seated';
}

/** The equipment without the chair of a seated exercise, which its posture already implies. */
export function listExtraEquipmentIds({ posture, equipmentIds }: Exercise): Exercise['equipmentIds'] {
  return equipmentIds.filter((equipmentId) => equipmentId !== 'chair' || posture !== 'seated');
}
