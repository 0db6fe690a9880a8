import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { PlayableCourse } from '@/domain/playableCourse';
import { recommendCourses } from '@/domain/recommendation';
import { useTranslation } from '@/i18n/useTranslation';
import { useDownloadStore } from '@/stores/hooks';

import { CourseOfferRow } from './CourseOfferRow';
import { FeaturedCourseCard } from './FeaturedCourseCard';

interface RecommendedCoursesProps {
  playableCourses: readonly PlayableCourse[];
  date: Date;
}

export function RecommendedCourses({ playableCourses, date }: RecommendedCoursesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefetchVideos = useDownloadStore((state) => state.prefetchVideos);
  const recommendations = useMemo(() => recommendCourses(playableCourses, date), [playableCourses, date]);
  const [featuredCourse, ...otherCourses] = recommendations;

  useEffect(() => {
    prefetchVideos(recommendations.flatMap(({ exercises }) => exercises.map((exercise) => exercise.videoId)));
  }, [prefetchVideos, recommendations]);

  return (
    <Section title={t('home.recommendedCourses')}>
      {featuredCourse ? (
        <FeaturedCourseCard playableCourse={featuredCourse} />
      ) : (
        <Card>
          <Text color="textSecondary">{t('home.noRecommendations')}</Text>
          <Button
            variant="secondary"
            label={t('common.blockedList')}
            onPress={() => navigation.navigate('BlockedList')}
          />
        </Card>
      )}
      {otherCourses.map((playableCourse) => (
        <CourseOfferRow key={playableCourse.course.id} playableCourse={playableCourse} />
      ))}
    </Section>
  );
}
