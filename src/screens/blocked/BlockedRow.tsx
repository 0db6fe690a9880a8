import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { PictureRow } from '@/components/PictureRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useBlockLabel } from '@/components/useBlockLabel';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useSaveWithUndo } from '@/components/useSaveWithUndo';
import { type BlockReason, getBlockReason } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore, useSettingsStore } from '@/stores/hooks';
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
  const { getExerciseText, tags } = useCatalogueText();
  const { fontScale } = useWindowDimensions();
  const getBlockLabel = useBlockLabel();
  const saveWithUndo = useSaveWithUndo();
  const setBlocked = usePreferenceStore((state) => state.setBlocked);
  const exercise = findExercise(exerciseId);
  const avoidedReason = useAvoidedReason(exercise);
  const name = exercise ? getExerciseText(exerciseId).name : t('common.unknownExercise');

  function unblockExercise(): void {
    saveWithUndo({
      message: t('common.exerciseUnblocked', { name }),
      write: () => setBlocked(exerciseId, false),
      undo: () => setBlocked(exerciseId, true),
    });
  }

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
        onPress={unblockExercise}
      />
    </Card>
  );
}

// The button wraps below the name when the text is large.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  exercise: { flexGrow: 1 },
  button: { marginVertical: SPACING.sm, marginRight: SPACING.sm },
});
