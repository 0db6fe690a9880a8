import { VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAILS } from '@/catalogue/thumbnails';
import type { Exercise } from '@/domain/exercise';
import type { ReadyVideo } from '@/downloads/videoStatus';
import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { TrainerPicture } from '../TrainerPicture';
import { useEasedValue } from '../ui/useEasedValue';
import { useClipPlayer, type PlaybackOptions } from './useClipPlayer';
import { useReadyVideo } from './useVideoStatus';

interface ClipProps extends PlaybackOptions {
  video: ReadyVideo;
  onFirstFrame: () => void;
}

/** An edge of a close-up cuts the figure, so in a tall container the clip must touch that edge. */
function getClipStyle(videoId: string): StyleProp<ViewStyle> {
  const thumbnail = THUMBNAILS[videoId];
  if (thumbnail?.isCutAtBottom) return [styles.square, { bottom: 0 }];
  if (thumbnail?.isClipCutAtTop) return [styles.square, { top: 0 }];
  return StyleSheet.absoluteFill;
}

function Clip({ video, onFirstFrame, ...options }: ClipProps): ReactElement {
  const player = useClipPlayer(video, options);
  return (
    <View style={getClipStyle(video.asset.id)}>
      <VideoView
        player={player}
        contentFit="contain"
        // Android's default SurfaceView ignores clipping, mirroring and opacity.
        surfaceType="textureView"
        nativeControls={false}
        allowsPictureInPicture={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        onFirstFrameRender={onFirstFrame}
        style={styles.video}
      />
      {THUMBNAILS[video.asset.id]?.isClipCutAtTop && <View style={styles.topFade} />}
    </View>
  );
}

interface ExerciseVideoProps extends PlaybackOptions {
  exercise: Exercise;
  isMirrored?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Fills its container with the cached clip of `exercise`. The thumbnail covers the clip until its first frame is
 * rendered, and stays when there is no clip. To preload a clip, mount this hidden with `isPlaying` false.
 */
export function ExerciseVideo({ exercise, isMirrored, style, ...options }: ExerciseVideoProps): ReactElement {
  const video = useReadyVideo(exercise.videoId);
  const [renderedVideo, setRenderedVideo] = useState<ReadyVideo | null>(null);
  const hasFirstFrame = video !== null && video === renderedVideo;
  const coverOpacity = useEasedValue(hasFirstFrame ? 0 : 1);

  return (
    <View aria-hidden style={[styles.container, style]}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
        {video && <Clip key={video.uri} video={video} onFirstFrame={() => setRenderedVideo(video)} {...options} />}
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: coverOpacity }]}>
          <TrainerPicture exerciseId={exercise.id} inset={SPACING.xxl} style={styles.container} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: PICTURE_COLORS.background, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  square: { position: 'absolute', width: '100%', maxHeight: '100%', aspectRatio: 1 },
  // Only the shadow shows. It softens the cut, which a status bar inset would leave in the middle of the cover.
  topFade: {
    height: 1,
    backgroundColor: PICTURE_COLORS.background,
    boxShadow: `0 0 20px 22px ${PICTURE_COLORS.background}`,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
