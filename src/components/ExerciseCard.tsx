import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBlockReason } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { FavouriteButton } from './FavouriteButton';
import { TrainerPicture } from './TrainerPicture';
import { Badge } from './ui/Badge';
import { Card } from './ui/Card';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { WrapRow } from './ui/WrapRow';
import { useBlockLabel } from './useBlockLabel';
import { useCatalogueText } from './useCatalogueText';

/** The list recycles a card for another exercise on each keystroke, and most of its badges then stay the same. */
const CardBadge = memo(Badge);

/** A grid card that opens Exercise Detail. */
export const ExerciseCard = memo(function ExerciseCard({ exercise }: { exercise: Exercise }): ReactElement {
  const navigation = useNavigation();
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const getBlockLabel = useBlockLabel();
  const blockReason = getBlockReason(exercise, useBlockRules());

  const { name } = getExerciseText(exercise.id);
  const difficultyLabel = tags.difficulty[exercise.difficulty];
  const blockLabel = blockReason && getBlockLabel(blockReason);
  const lowImpactLabel = exercise.lowImpact && t('common.lowImpact');
  const videoLabel = exercise.videoId !== null && t('common.video');

  return (
    <Card isPadded={false} style={styles.fill}>
      <Touchable
        aria-label={format.facts([name, blockLabel, difficultyLabel, lowImpactLabel, videoLabel])}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        style={styles.fill}
      >
        <View style={styles.pictureArea}>
          <TrainerPicture
            exerciseId={exercise.id}
            inset={SPACING.sm}
            style={[styles.fill, blockReason && styles.dimmed]}
          />
          {videoLabel && <CardBadge variant="onPicture" icon="play" label={videoLabel} style={styles.videoBadge} />}
        </View>
        <View style={styles.caption}>
          <Text variant="subheading">{name}</Text>
          <WrapRow gap="tight">
            {blockLabel && <CardBadge variant="warning" icon="block" label={blockLabel} />}
            <CardBadge variant="tonal" label={difficultyLabel} />
            {lowImpactLabel && <CardBadge label={lowImpactLabel} />}
          </WrapRow>
        </View>
      </Touchable>
      <FavouriteButton exerciseId={exercise.id} variant="plain" style={styles.favourite} />
    </Card>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // The top padding keeps the trainer's head clear of the badge and the heart.
  pictureArea: { height: 152, paddingTop: SPACING.xl, backgroundColor: PICTURE_COLORS.background },
  dimmed: { opacity: 0.4 },
  videoBadge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  caption: { flexGrow: 1, justifyContent: 'space-between', padding: 10, gap: 6 },
  favourite: { position: 'absolute', top: -SPACING.xs, right: 0 },
});
