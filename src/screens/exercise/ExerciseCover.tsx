import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ExerciseVideo } from '@/components/video/ExerciseVideo';
import { useIsVideoReady } from '@/components/video/useVideoStatus';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/reducedMotion';

/** The looping video, or the picture while there is none. */
export function ExerciseCover({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isVideoReady = useIsVideoReady(exercise.videoId);
  const [isPaused, setIsPaused] = useState(useReducedMotion());

  return (
    <>
      <ExerciseVideo exercise={exercise} isPlaying={isFocused && !isPaused} />
      {exercise.videoId === null && (
        <Badge variant="onPicture" icon="textGuide" label={t('common.textGuideOnly')} style={styles.textGuideBadge} />
      )}
      {isVideoReady && (
        <IconButton
          variant="onPicture"
          size={40}
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'exercise.playVideo' : 'exercise.pauseVideo')}
          onPress={() => setIsPaused(!isPaused)}
          style={styles.pauseButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  textGuideBadge: { position: 'absolute', left: SPACING.lg, bottom: SPACING.lg, paddingVertical: 6 },
  pauseButton: { position: 'absolute', right: SPACING.xl, bottom: SPACING.lg },
});
