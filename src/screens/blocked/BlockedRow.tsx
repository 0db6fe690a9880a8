import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { PictureRow } from '@/components/PictureRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useBlockLabel } from '@/components/useBlockLabel';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useExerciseActions } from '@/components/useExerciseActions';
import { useExerciseName } from '@/components/useExerciseName';
import { type BlockReason, getBlockReason } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { useSettingsStore } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

interface BlockedRowProps {
  exerciseId: string;
  onOpen: () => void;
}

const MIN_EXERCISE_WIDTH = 168;

/** Returns why `exercise` would stay hidden after it is unblocked. */
function useAvoidedReason(exercise: Exercise | undefined): BlockReason | null {
  const avoidedMovementFlags = useSettingsStore((state) => state.settings.avoidedMovementFlags);
  return exercise ? getBlockReason(exercise, { blockedExerciseIds: new Set(), avoidedMovementFlags }) : null;
}

export function BlockedRow({ exerciseId, onOpen }: BlockedRowProps): ReactElement {
  const { t } = useTranslation();
  const { tags } = useCatalogueText();
  const getExerciseName = useExerciseName();
  const { fontScale } = useWindowDimensions();
  const getBlockLabel = useBlockLabel();
  const { unblockExercise } = useExerciseActions();
  const exercise = findExercise(exerciseId);
  const avoidedReason = useAvoidedReason(exercise);
  const name = getExerciseName(exerciseId);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={[styles.exercise, { flexBasis: MIN_EXERCISE_WIDTH * fontScale }]}>
        <PictureRow
          exerciseId={exerciseId}
          title={name}
          description={avoidedReason ? getBlockLabel(avoidedReason) : exercise && tags.category[exercise.category]}
          onPress={exercise && onOpen}
        />
      </View>
      <Button
        variant="tonal"
        size="small"
        label={t('common.unblock')}
        aria-label={t('blocked.unblockExercise', { name })}
        style={styles.button}
        onPress={() => unblockExercise(exerciseId)}
      />
    </Card>
  );
}

// The button wraps below the name when the text is large.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  exercise: { flexGrow: 1, flexShrink: 1 },
  button: { marginVertical: SPACING.sm, marginRight: SPACING.sm },
});
