import { useNavigation } from '@react-navigation/native';

import { useCatalogueText } from '@/components/useCatalogueText';
import { useStartRun } from '@/components/useStartRun';
import { getCoursePosition } from '@/domain/coursePosition';
import type { PlayableCourse } from '@/domain/playableCourse';
import { useTranslation } from '@/i18n/useTranslation';

interface CourseOffer {
  title: string;
  /** "5 min · Easy · Standing" */
  facts: string;
  playLabel: string;
  open: () => void;
  play: () => void;
}

/** The text and actions of a suggested course. `onLeave` runs before either action navigates. */
export function useCourseOffer(playableCourse: PlayableCourse, onLeave?: () => void): CourseOffer {
  const { course, steps, exercises, totalSeconds, skippedStepCount } = playableCourse;
  const { t, format } = useTranslation();
  const { getCourseText, tags } = useCatalogueText();
  const navigation = useNavigation();
  const startRun = useStartRun();
  const { title } = getCourseText(course.id);
  return {
    title,
    facts: format.facts([
      format.minutes(totalSeconds),
      tags.difficulty[course.difficulty],
      t(`common.position.${getCoursePosition(exercises)}`),
      skippedStepCount > 0 && t('home.skippedStepCount', { count: skippedStepCount }),
    ]),
    playLabel: t('common.playTitle', { title }),
    open: () => {
      onLeave?.();
      navigation.navigate('CourseDetail', { courseId: course.id });
    },
    play: () => {
      onLeave?.();
      startRun({ source: { sourceType: 'course', sourceId: course.id, title }, steps });
    },
  };
}
