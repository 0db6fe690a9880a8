import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COURSES } from '@/catalogue/courses';
import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useColumnCount } from '@/components/ui/useColumnCount';
import type { Course } from '@/domain/course';
import { alternateThemes, EMPTY_COURSE_FILTER, filterCourses } from '@/domain/courseFilter';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { CARD_MARGIN, CourseCard } from './CourseCard';
import { CourseFilters } from './CourseFilters';

const LIST_PADDING = SPACING.lg - CARD_MARGIN;

function renderCourse({ item }: { item: Course }): ReactElement {
  return <CourseCard course={item} />;
}

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const [filter, setFilter] = useState(EMPTY_COURSE_FILTER);
  const courses = useMemo(() => alternateThemes(filterCourses(COURSES, filter)), [filter]);
  const listRef = useRef<FlashListRef<Course>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.courses')} />
      <FlashList
        ref={listRef}
        data={courses}
        numColumns={columnCount}
        keyExtractor={(course) => course.id}
        renderItem={renderCourse}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<CourseFilters filter={filter} courseCount={courses.length} onChange={setFilter} />}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState exerciseId="overhead-reach" title={t('courses.emptyTitle')} message={t('courses.emptyMessage')}>
            <Button label={t('courses.clearFilters')} onPress={() => setFilter(EMPTY_COURSE_FILTER)} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.lg },
  // The theme row scrolls from edge to edge.
  header: { marginHorizontal: -LIST_PADDING },
});
