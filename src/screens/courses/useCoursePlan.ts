import { useMemo, useState } from 'react';

import { getExercise } from '@/catalogue/exercises';
import type { Course } from '@/domain/course';
import { planCourse, type BlockedStepMode, type PlannedStep } from '@/domain/coursePlan';
import { useBlockRules, useSettingsStore } from '@/stores/hooks';

interface CoursePlan {
  plan: PlannedStep[];
  mode: BlockedStepMode;
  setMode: (mode: BlockedStepMode) => void;
  /** Returns to the stored default. A choice applies to one run only. */
  resetMode: () => void;
}

export function useCoursePlan(course: Course): CoursePlan {
  const rules = useBlockRules();
  const isSkippingByDefault = useSettingsStore((state) => state.settings.skipBlockedInCourses);
  const [chosenMode, setChosenMode] = useState<BlockedStepMode | null>(null);
  const mode = chosenMode ?? (isSkippingByDefault ? 'skip' : 'play');
  const plan = useMemo(() => planCourse(course.steps, { rules, mode, getExercise }), [course, rules, mode]);
  return { plan, mode, setMode: setChosenMode, resetMode: () => setChosenMode(null) };
}
