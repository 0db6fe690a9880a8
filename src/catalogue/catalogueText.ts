import type { CourseText } from '@/domain/course';
import type { ExerciseText } from '@/domain/exercise';
import type {
  BodyAreaId,
  CategoryId,
  Difficulty,
  EquipmentId,
  GoalId,
  MovementFlag,
  Posture,
  SituationId,
  ThemeId,
} from '@/domain/taxonomy';

export type ExerciseTextById = Readonly<Record<string, ExerciseText>>;
export type CourseTextById = Readonly<Record<string, CourseText>>;

export interface TagLabels {
  goal: Record<GoalId, string>;
  situation: Record<SituationId, string>;
  bodyArea: Record<BodyAreaId, string>;
  category: Record<CategoryId, string>;
  difficulty: Record<Difficulty, string>;
  posture: Record<Posture, string>;
  equipment: Record<EquipmentId, string>;
  movementFlag: Record<MovementFlag, string>;
  theme: Record<ThemeId, string>;
}

/** All catalogue text of one language. */
export interface CatalogueText {
  exercises: ExerciseTextById;
  courses: CourseTextById;
  tags: TagLabels;
}
