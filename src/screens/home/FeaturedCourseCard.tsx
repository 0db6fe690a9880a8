import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackdropCircle } from '@/components/BackdropCircle';
import { TrainerPicture } from '@/components/TrainerPicture';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { PlayableCourse } from '@/domain/playableCourse';
import { useTranslation } from '@/i18n/useTranslation';
import { COURSE_TINTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { useCourseOffer } from './useCourseOffer';

export function FeaturedCourseCard({ playableCourse }: { playableCourse: PlayableCourse }): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  const { title, facts, playLabel, open, play } = useCourseOffer(playableCourse);
  const hasLargeText = useHasLargeText();
  const { theme } = playableCourse.course;
  return (
    <View style={[styles.card, { backgroundColor: COURSE_TINTS[theme] }]}>
      {!hasLargeText && <BackdropCircle diameter={CIRCLE_DIAMETER} style={styles.circle} />}
      <TrainerPicture
        exerciseId={playableCourse.coverExerciseId}
        inset={SPACING.md}
        style={[styles.picture, hasLargeText && styles.smallPicture]}
      />
      <Touchable onPress={open} style={[styles.body, hasLargeText && styles.largeTextBody]}>
        <View style={[styles.text, !hasLargeText && styles.narrowText]}>
          <Text variant="overline" color="onPictureSecondary">
            {tags.theme[theme]}
          </Text>
          <Text variant="title" color="onPicture" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="onPictureSecondary">
            {facts}
          </Text>
        </View>
      </Touchable>
      <Button
        variant="onPictureStrong"
        icon="play"
        label={t('common.play')}
        aria-label={playLabel}
        onPress={play}
        style={styles.playButton}
      />
    </View>
  );
}

const CIRCLE_DIAMETER = 230;
const SMALL_PICTURE_SIZE = 110;

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  circle: { right: -44, bottom: -36 },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '46%', maxWidth: 190 },
  smallPicture: { top: 'auto', width: '34%', height: SMALL_PICTURE_SIZE },
  // The bottom padding is the room for the Play button, which lies on top.
  body: { minHeight: 204, padding: SPACING.xl, paddingBottom: 84 },
  largeTextBody: { paddingBottom: SMALL_PICTURE_SIZE },
  text: { gap: 6 },
  narrowText: { width: '57%' },
  title: { fontSize: 23, lineHeight: 29 },
  playButton: { position: 'absolute', left: SPACING.xl, bottom: SPACING.xl },
});
