import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ExerciseVideo } from '@/components/video/ExerciseVideo';
import { useIsVideoReady } from '@/components/video/useVideoStatus';
import { getNextStep, isBeforeStep } from '@/domain/player/playerState';
import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { PaneStatus } from './PaneStatus';
import { TextGuide } from './TextGuide';
import { usePlayerLayout } from './usePlayerLayout';
import { useCurrentExercise, useIsPaused, useRunState } from './useRunState';

/** The pane shrinks to these heights before the text below it starts to scroll. */
const MIN_HEIGHT = { compact: { preparing: 160, moving: 184 }, regular: { preparing: 192, moving: 290 } };

/** The current clip, with the next one loaded behind it so that a step change shows no blank frame. */
export function VideoPane({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { isLandscape, isCompact, ringPosition } = usePlayerLayout();
  const exercise = useCurrentExercise();
  const phase = useRunState((state) => state.phase);
  const isPaused = useIsPaused();
  const isVideoReady = useIsVideoReady(exercise.videoId);
  // Deferred, so that creating the next player does not delay the frame that shows the current one.
  const nextExercise = useDeferredValue(
    useRunState((state) => getNextStep(state)?.exercise),
    undefined,
  );

  const isPreparing = isBeforeStep(phase);
  const isCardTop = isPreparing && ringPosition === 'aboveVideo';
  const mountedExercises = nextExercise && nextExercise !== exercise ? [exercise, nextExercise] : [exercise];
  const minHeight = MIN_HEIGHT[isCompact ? 'compact' : 'regular'][isPreparing ? 'preparing' : 'moving'];

  return (
    <View style={[styles.pane, !isLandscape && [{ flex: 1, minHeight }, isCardTop && styles.cardTop], style]}>
      {mountedExercises.map((mountedExercise) => {
        const isCurrent = mountedExercise === exercise;
        return (
          // A collapsable view is flattened when it becomes visible, which detaches the loaded video's surface.
          <View
            key={mountedExercise.id}
            collapsable={false}
            aria-hidden={!isCurrent || !isVideoReady}
            style={[StyleSheet.absoluteFill, !isCurrent && styles.hidden]}
          >
            <ExerciseVideo
              exercise={mountedExercise}
              isPlaying={isCurrent && !isPaused}
              isMirrored={isCurrent && phase.isSecondSide}
              shouldHold={isCurrent && phase.kind === 'playing'}
              restartKey={isCurrent && !isPreparing ? phase.id : undefined}
            />
          </View>
        );
      })}
      <PaneStatus isAboveTextGuide={!isVideoReady} />
      {!isVideoReady && <TextGuide key={exercise.id} exercise={exercise} isMirrored={phase.isSecondSide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: PICTURE_COLORS.background },
  cardTop: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  hidden: { opacity: 0 },
});
