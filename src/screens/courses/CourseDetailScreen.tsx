import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCourse } from '@/catalogue/courses';
import { SaveAsMenuSheet } from '@/components/menus/SaveAsMenuSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useStartRun } from '@/components/useStartRun';
import { DownloadProblemNote } from '@/components/video/DownloadProblemNote';
import { useRequestVideos } from '@/components/video/useRequestVideos';
import { calculateTotalSeconds } from '@/domain/course';
import { listPlayedSteps } from '@/domain/coursePlan';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';

import { BlockedStepsBanner } from './BlockedStepsBanner';
import { CourseCautions } from './CourseCautions';
import { CourseCoverLayout } from './CourseCoverLayout';
import { CourseStepList } from './CourseStepList';
import { CourseSummary } from './CourseSummary';
import { useCoursePlan } from './useCoursePlan';

export function CourseDetailScreen({ route, navigation }: RootScreenProps<'CourseDetail'>): ReactElement {
  const course = getCourse(route.params.courseId);
  const { t } = useTranslation();
  const { title } = useCatalogueText().getCourseText(course.id);
  const startRun = useStartRun();
  const [isSavingMenu, setIsSavingMenu] = useState(false);
  const { plan, mode, setMode, resetMode } = useCoursePlan(course);
  const steps = listPlayedSteps(plan);
  const exercises = plan.flatMap((step) => step.playedExercise ?? []);
  const videoIds = exercises.map((exercise) => exercise.videoId);
  const canPlay = steps.length > 0;
  useRequestVideos(videoIds);

  function playCourse(): void {
    startRun({ source: { sourceType: 'course', sourceId: course.id, title }, steps });
    resetMode();
  }

  return (
    <Screen hasTopInset={false}>
      <CourseCoverLayout
        course={course}
        title={title}
        onBack={() => navigation.goBack()}
        onSaveAsMenu={canPlay ? () => setIsSavingMenu(true) : undefined}
      >
        <View style={styles.overview}>
          <CourseSummary course={course} exercises={exercises} totalSeconds={calculateTotalSeconds(steps)} />
          <BlockedStepsBanner plan={plan} mode={mode} onChange={setMode} />
          <DownloadProblemNote videoIds={videoIds} />
        </View>
        <CourseStepList plan={plan} />
        <CourseCautions exercises={exercises} />
      </CourseCoverLayout>
      <ScreenFooter>
        {!canPlay && (
          <Text role="alert" variant="bodyStrong" color="warning" align="center">
            {t('common.allStepsBlocked')}
          </Text>
        )}
        <Button size="large" icon="play" label={t('courses.playCourse')} disabled={!canPlay} onPress={playCourse} />
      </ScreenFooter>
      <SaveAsMenuSheet
        defaultName={title}
        steps={steps}
        isVisible={isSavingMenu}
        onClose={() => setIsSavingMenu(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
