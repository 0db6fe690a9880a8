import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getExercise } from '@/catalogue/exercises';
import { CoverLayout } from '@/components/CoverLayout';
import { FavouriteButton } from '@/components/FavouriteButton';
import { NumberedSteps } from '@/components/NumberedSteps';
import { BelowFold } from '@/components/ui/BelowFold';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useRequestVideos } from '@/components/video/useRequestVideos';
import { VideoNote } from '@/components/video/VideoNote';
import { getBlockReason } from '@/domain/blocking';
import { useTranslation } from '@/i18n/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';
import { useBlockRules } from '@/stores/hooks';
import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { BlockedNotice } from './BlockedNotice';
import { EasierAlternatives } from './EasierAlternatives';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseCover } from './ExerciseCover';
import { ExerciseSummary } from './ExerciseSummary';
import { ExerciseTags } from './ExerciseTags';
import { FormTips } from './FormTips';

const COVER_HEIGHT_RATIO = 0.38;
const MIN_COVER_HEIGHT = 180;

export function ExerciseDetailScreen({ route, navigation }: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = getExercise(route.params.exerciseId);
  const { t } = useTranslation();
  const { name, steps, formTips, cautions } = useCatalogueText().getExerciseText(exercise.id);
  const blockReason = getBlockReason(exercise, useBlockRules());
  const coverHeight = Math.max(MIN_COVER_HEIGHT, useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const videoIds = [exercise.videoId];
  useRequestVideos(videoIds);

  function openAlternative(exerciseId: string): void {
    // Unlike `navigate`, `push` would add a second screen on a double tap.
    if (navigation.isFocused()) navigation.push('ExerciseDetail', { exerciseId });
  }

  return (
    <Screen hasTopInset={false}>
      <CoverLayout
        title={name}
        tint={PICTURE_COLORS.background}
        cover={<ExerciseCover exercise={exercise} />}
        coverHeight={coverHeight}
        action={<FavouriteButton exerciseId={exercise.id} variant="onPicture" />}
        onBack={() => navigation.goBack()}
      >
        <View style={styles.overview}>
          <ExerciseSummary exercise={exercise} />
          {blockReason && <BlockedNotice reason={blockReason} />}
          <VideoNote videoIds={videoIds} />
          {cautions.length > 0 && <Notice tone="caution" title={t('common.cautions')} messages={cautions} />}
        </View>
        <Section title={t('common.steps')}>
          <NumberedSteps steps={steps} />
        </Section>
        <BelowFold>
          <FormTips tips={formTips} />
          <EasierAlternatives exercise={exercise} onOpen={openAlternative} />
          <ExerciseTags exercise={exercise} />
        </BelowFold>
      </CoverLayout>
      <ExerciseActions exercise={exercise} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
