import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COURSES } from '@/catalogue/courses';
import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';
import { CardGrid, type CardGridHandle } from '@/components/ui/CardGrid';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Course } from '@/domain/course';
import { alternateThemes, EMPTY_COURSE_FILTER, filterCourses } from '@/domain/courseFilter';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { CourseCard } from './CourseCard';
import { CourseFilters } from './CourseFilters';

function CourseGrid(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = useState(EMPTY_COURSE_FILTER.theme);
  const [durationBands, setDurationBands] = useState(EMPTY_COURSE_FILTER.durationBands);
  const courses = useMemo(
    () => alternateThemes(filterCourses(COURSES, { theme, durationBands })),
    [theme, durationBands],
  );
  const listRef = useRef<CardGridHandle<Course>>(null);
  useScrollToTop(listRef);

  function clearFilters(): void {
    setTheme(EMPTY_COURSE_FILTER.theme);
    setDurationBands(EMPTY_COURSE_FILTER.durationBands);
  }

  return (
    <CardGrid
      ref={listRef}
      items={courses}
      renderCard={(course) => <CourseCard course={course} />}
      ListHeaderComponent={
        <CourseFilters
          theme={theme}
          durationBands={durationBands}
          courseCount={courses.length}
          onChangeTheme={setTheme}
          onChangeDurationBands={setDurationBands}
        />
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState exerciseId="overhead-reach" title={t('courses.emptyTitle')} message={t('courses.emptyMessage')}>
          <Button label={t('courses.clearFilters')} onPress={clearFilters} />
        </EmptyState>
      }
    />
  );
}

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.courses')} />
      <CourseGrid />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The theme row scrolls from edge to edge.
  header: { marginHorizontal: -SPACING.lg },
});
