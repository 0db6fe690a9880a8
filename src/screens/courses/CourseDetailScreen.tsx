import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCourse } from '@/catalogue/courses';
import { CoverLayout } from '@/components/CoverLayout';
import { SaveAsMenuSheet } from '@/components/menus/SaveAsMenuSheet';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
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
import { COURSE_TINTS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { BlockedStepsBanner } from './BlockedStepsBanner';
import { CourseCautions } from './CourseCautions';
import { CourseCover } from './CourseCover';
import { CourseStepList } from './CourseStepList';
import { CourseSummary } from './CourseSummary';
import { useCoursePlan } from './useCoursePlan';

const COVER_HEIGHT_RATIO = 0.29;
const MIN_COVER_HEIGHT = 150;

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
  const coverHeight = Math.max(MIN_COVER_HEIGHT, useWindowDimensions().height * COVER_HEIGHT_RATIO);
  useRequestVideos(videoIds);

  function playCourse(): void {
    startRun({ source: { sourceType: 'course', sourceId: course.id, title }, steps });
    resetMode();
  }

  return (
    <Screen hasTopInset={false}>
      <CoverLayout
        title={title}
        tint={COURSE_TINTS[course.theme]}
        cover={<CourseCover course={course} height={coverHeight} />}
        coverHeight={coverHeight}
        onBack={() => navigation.goBack()}
        action={
          canPlay && (
            <IconButton
              variant="onPicture"
              icon="addToMenu"
              label={t('common.saveAsMenu')}
              onPress={() => setIsSavingMenu(true)}
            />
          )
        }
      >
        <View style={styles.overview}>
          <CourseSummary course={course} exercises={exercises} totalSeconds={calculateTotalSeconds(steps)} />
          <BlockedStepsBanner plan={plan} mode={mode} onChange={setMode} />
          <DownloadProblemNote videoIds={videoIds} />
        </View>
        <CourseStepList plan={plan} />
        <BelowFold>
          <CourseCautions exercises={exercises} />
        </BelowFold>
      </CoverLayout>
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
