import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { isBeforeStep } from '@/domain/player/playerState';
import { useTranslation } from '@/i18n/useTranslation';
import { DARK_COLORS, PICTURE_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { useCurrentExercise, useRunState } from './useRunState';

const MAX_FONT_SCALE = 1.3;
const HALF_OPAQUE_HEX = '80';

/** The side and pause marks. They lie on a video, but take their own row above a text guide, which must stay legible. */
export function PaneStatus({ isAboveTextGuide }: { isAboveTextGuide: boolean }): ReactElement {
  const { t } = useTranslation();
  const exercise = useCurrentExercise();
  const phase = useRunState((state) => state.phase);
  // A sheet or dialog that pauses the run explains itself.
  const isPaused = useRunState(({ pauseReason }) => pauseReason === 'user' || pauseReason === 'interruption');

  const hasSide = exercise.isUnilateral && !isBeforeStep(phase);
  const sideLabel = t(phase.isSecondSide ? 'player.secondSide' : 'player.firstSide');

  if (isAboveTextGuide) {
    const isTextOnly = exercise.videoId === null;
    return (
      <WrapRow gap="compact" style={[styles.badgeRow, (isTextOnly || hasSide || isPaused) && styles.filledBadgeRow]}>
        {isPaused && <Badge variant="onPictureStrong" icon="pause" label={t('player.paused')} />}
        {isTextOnly && <Badge variant="onPicture" icon="textGuide" label={t('common.textGuideOnly')} />}
        {hasSide && <Badge variant="onPicture" label={sideLabel} />}
      </WrapRow>
    );
  }

  const isSwitching = phase.kind === 'switching';
  return (
    <View style={[styles.overlay, (isPaused || isSwitching) && styles.dimmed]}>
      {hasSide && (
        <View style={styles.side}>
          <Text variant="label" color="onPicture" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {sideLabel}
          </Text>
        </View>
      )}
      {isPaused && (
        <View style={styles.paused}>
          <Icon name="pause" size={26} color="pictureSurface" />
          <Text variant="heading" color="pictureSurface" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('player.paused')}
          </Text>
        </View>
      )}
      {isSwitching && !isPaused && (
        <View style={styles.switchMark}>
          <Icon name="switchSides" size={52} color="onPicture" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badgeRow: { paddingHorizontal: SPACING.md, backgroundColor: PICTURE_COLORS.background },
  filledBadgeRow: { paddingTop: SPACING.md },
  // In the centre, a mark would cover the trainer's face in a close-up.
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end', padding: SPACING.lg },
  dimmed: { backgroundColor: `${PICTURE_COLORS.background}${HALF_OPAQUE_HEX}` },
  side: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: PICTURE_COLORS.surface,
  },
  paused: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xxl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: PICTURE_COLORS.text,
  },
  switchMark: { padding: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: DARK_COLORS.warning },
});
