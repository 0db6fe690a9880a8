import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getBlockReason } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { CardPicture } from './CardPicture';
import { FavouriteButton } from './FavouriteButton';
import { Badge } from './ui/Badge';
import { Card } from './ui/Card';
import { DeferredContent } from './ui/DeferredContent';
import { Text } from './ui/Text';
import { TouchableCell } from './ui/TouchableCell';
import { WrapRow } from './ui/WrapRow';
import { useBlockLabel } from './useBlockLabel';
import { useCatalogueText } from './useCatalogueText';

interface BadgeRowProps {
  blockLabel: string | null;
  difficultyLabel: string;
  lowImpactLabel: string | false;
}

/** The list recycles a card for another exercise on each keystroke, and its badges then often stay the same. */
const BadgeRow = memo(function BadgeRow({ blockLabel, difficultyLabel, lowImpactLabel }: BadgeRowProps): ReactElement {
  return (
    <WrapRow gap="tight" style={styles.badgeRow}>
      {blockLabel && <Badge variant="warning" icon="block" label={blockLabel} />}
      <Badge variant="tonal" label={difficultyLabel} />
      {lowImpactLabel && <Badge label={lowImpactLabel} />}
    </WrapRow>
  );
});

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
    <Card isPadded={false} style={styles.card}>
      <TouchableCell
        aria-label={format.facts([name, blockLabel, difficultyLabel, lowImpactLabel, videoLabel])}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        style={styles.fill}
      >
        <CardPicture exerciseId={exercise.id} isDimmed={blockReason !== null} />
        {videoLabel && <Badge variant="onPicture" icon="play" label={videoLabel} style={styles.videoBadge} />}
        <Text variant="subheading" style={styles.name}>
          {name}
        </Text>
        <BadgeRow blockLabel={blockLabel} difficultyLabel={difficultyLabel} lowImpactLabel={lowImpactLabel} />
      </TouchableCell>
      <DeferredContent
        hasControl
        itemId={exercise.id}
        renderContent={(id) => <FavouriteButton exerciseId={id} variant="plain" />}
        style={styles.favourite}
      />
    </Card>
  );
});

const CAPTION_MARGIN = 10;

const styles = StyleSheet.create({
  card: { flex: 1 },
  fill: { flexGrow: 1 },
  videoBadge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  name: { flexGrow: 1, margin: CAPTION_MARGIN, marginBottom: 6 },
  badgeRow: { margin: CAPTION_MARGIN, marginTop: 0 },
  favourite: { position: 'absolute', top: -SPACING.xs, right: 0 },
});
