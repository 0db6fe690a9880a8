import type { Exercise } from './exercise';
import { getSkippedShare, type PlayableCourse } from './playableCourse';
import { sortByKeys } from './ranking';
import {
  BODY_AREA_IDS,
  type BodyAreaId,
  type CategoryId,
  type Difficulty,
  type LoadFlag,
  type SituationId,
  type TimeOfDay,
} from './taxonomy';

export const FEELINGS = ['stiff', 'tired', 'stressed', 'achy', 'lively'] as const;
export type Feeling = (typeof FEELINGS)[number];

export const TIME_LIMITS_SECONDS = [300, 600] as const;

export interface FeelingQuery {
  feeling: Feeling;
  /** The area to work on or, for `achy`, the sore area to spare. */
  bodyAreaId: BodyAreaId | null;
  maxSeconds: number | null;
  timeOfDay: TimeOfDay;
}

export interface FeelingMatch extends PlayableCourse {
  /** Steps of the kind that suits the feeling. */
  suitedStepCount: number;
  /** Steps that work the queried area or, for `achy`, that may aggravate it. Null without an area. */
  areaStepCount: number | null;
}

interface ExerciseFilters {
  categoryIds?: readonly CategoryId[];
  situationIds?: readonly SituationId[];
  bodyAreaIds?: readonly BodyAreaId[];
  difficulties?: readonly Difficulty[];
  isLowImpactOnly?: boolean;
}

const SUITED_EXERCISES: Record<Feeling, Pick<ExerciseFilters, 'categoryIds' | 'situationIds'>> = {
  stiff: { categoryIds: ['mobility', 'stretching'] },
  tired: { situationIds: ['low-energy'] },
  stressed: { situationIds: ['feeling-stressed'] },
  achy: { categoryIds: ['mobility', 'stretching', 'breathing-relaxation'] },
  lively: { categoryIds: ['cardio', 'strength', 'core-stability'] },
};

/** The catalogue records what an exercise may aggravate for these areas only. */
const SORE_AREA_LOAD_FLAGS: Partial<Record<BodyAreaId, LoadFlag>> = {
  'head-neck': 'neck',
  shoulders: 'shoulder',
  'arms-hands': 'wrist',
  'lower-back': 'lower-back',
  knees: 'knee',
};

const MATCH_COUNT = 3;
/** Added to a score that is otherwise made of shares of steps, each from 0 to 1. */
const TIME_OF_DAY_BONUS = 0.25;

export function listBodyAreasFor(feeling: Feeling): readonly BodyAreaId[] {
  return feeling === 'achy' ? BODY_AREA_IDS.filter((areaId) => areaId in SORE_AREA_LOAD_FLAGS) : BODY_AREA_IDS;
}

/** The Search filters for `query`. A sore area is no filter, because `bodyAreaIds` selects what is worked. */
export function getFeelingFilters({ feeling, bodyAreaId }: FeelingQuery): ExerciseFilters {
  if (feeling === 'achy') return { ...SUITED_EXERCISES.achy, difficulties: [1], isLowImpactOnly: true };
  return { ...SUITED_EXERCISES[feeling], bodyAreaIds: bodyAreaId ? [bodyAreaId] : [] };
}

function suitsFeeling(exercise: Exercise, feeling: Feeling): boolean {
  const { categoryIds = [], situationIds = [] } = SUITED_EXERCISES[feeling];
  return categoryIds.includes(exercise.category) || situationIds.some((id) => exercise.situationIds.includes(id));
}

function affectsArea(exercise: Exercise, feeling: Feeling, bodyAreaId: BodyAreaId): boolean {
  if (feeling !== 'achy') return exercise.bodyAreaIds.includes(bodyAreaId);
  return exercise.loadFlags.some((loadFlag) => loadFlag === SORE_AREA_LOAD_FLAGS[bodyAreaId]);
}

function createMatch(playableCourse: PlayableCourse, { feeling, bodyAreaId }: FeelingQuery): FeelingMatch {
  const { exercises } = playableCourse;
  return {
    ...playableCourse,
    suitedStepCount: exercises.filter((exercise) => suitsFeeling(exercise, feeling)).length,
    areaStepCount: bodyAreaId && exercises.filter((exercise) => affectsArea(exercise, feeling, bodyAreaId)).length,
  };
}

function isEligible(match: FeelingMatch, { feeling, maxSeconds }: FeelingQuery): boolean {
  if (maxSeconds !== null && match.totalSeconds > maxSeconds) return false;
  if (feeling === 'achy') return match.course.difficulty === 1 && match.exercises.every(({ lowImpact }) => lowImpact);
  return match.suitedStepCount > 0 && match.areaStepCount !== 0;
}

function getRankKeys(match: FeelingMatch, { feeling, timeOfDay }: FeelingQuery): number[] {
  const stepCount = match.steps.length;
  const areaStepCount = match.areaStepCount ?? 0;
  const score =
    match.suitedStepCount / stepCount +
    (match.course.timesOfDay.includes(timeOfDay) ? TIME_OF_DAY_BONUS : 0) -
    getSkippedShare(match);
  return feeling === 'achy' ? [areaStepCount, -score] : [-(score + areaStepCount / stepCount)];
}

/** Returns the best three courses for `query`, best first. Fewer, or none, when the query and the blocks leave fewer. */
export function rankCoursesForFeeling(playableCourses: readonly PlayableCourse[], query: FeelingQuery): FeelingMatch[] {
  const matches = playableCourses
    .map((course) => createMatch(course, query))
    .filter((match) => isEligible(match, query));
  return sortByKeys(matches, (match) => getRankKeys(match, query)).slice(0, MATCH_COUNT);
}
