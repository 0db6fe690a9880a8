import { useNavigation } from '@react-navigation/native';

import { findCourse } from '@/catalogue/courses';
import { findExercise } from '@/catalogue/exercises';
import { selectPlayableSteps } from '@/domain/blocking';
import type { CourseStep } from '@/domain/course';
import type { RunSource } from '@/domain/session';
import { useBlockRules, useMenuStore } from '@/stores/hooks';
import { COURSE_TINTS } from '@/theme/colors';

import { useCatalogueText } from './useCatalogueText';
import { useStartRun } from './useStartRun';

interface SourceContent {
  title: string;
  steps: readonly CourseStep[];
  coverExerciseId: string | undefined;
  tint?: string;
  open: () => void;
}

interface ResolvedSource extends SourceContent {
  /** Plays the unblocked steps. With none, opens the source's own screen, which says why. */
  play: () => void;
}

function useSourceContent({ sourceType, sourceId }: RunSource): SourceContent | null {
  const navigation = useNavigation();
  const { getCourseText, getExerciseText } = useCatalogueText();
  const menu = useMenuStore((state) => (sourceType === 'menu' ? state.menus.find(({ id }) => id === sourceId) : null));
  const course = sourceType === 'course' && findCourse(sourceId);
  const exercise = sourceType === 'exercise' && findExercise(sourceId);

  if (course) {
    return {
      title: getCourseText(course.id).title,
      steps: course.steps,
      coverExerciseId: course.coverExerciseId,
      tint: COURSE_TINTS[course.theme],
      open: () => navigation.navigate('CourseDetail', { courseId: course.id }),
    };
  }
  if (exercise) {
    return {
      title: getExerciseText(exercise.id).name,
      steps: [{ exerciseId: exercise.id, seconds: exercise.defaultSeconds, restSeconds: 0 }],
      coverExerciseId: exercise.id,
      open: () => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id }),
    };
  }
  if (!menu) return null;
  return {
    title: menu.name,
    steps: menu.items,
    coverExerciseId: menu.items[0]?.exerciseId,
    open: () => navigation.navigate('MenuEditor', { menuId: menu.id }),
  };
}

/** Resolves a stored source to today's course, exercise or menu. Returns null when it no longer exists. */
export function useRunSource(source: RunSource): ResolvedSource | null {
  const content = useSourceContent(source);
  const rules = useBlockRules();
  const startRun = useStartRun();
  if (!content) return null;

  const play = (): void => {
    const steps = selectPlayableSteps(content.steps, rules, findExercise);
    const { sourceType, sourceId } = source;
    if (steps.length === 0) content.open();
    else startRun({ source: { sourceType, sourceId, title: content.title }, steps });
  };
  return { ...content, play };
}
