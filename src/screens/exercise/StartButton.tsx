import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useStartRun } from '@/components/useStartRun';
import { getBlockReason } from '@/domain/blocking';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

/** Starts the exercise, and asks first when it is blocked or avoided. */
export function StartButton({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const startRun = useStartRun();
  const blockReason = getBlockReason(exercise, useBlockRules());
  const [isConfirming, setIsConfirming] = useState(false);

  function startExercise(): void {
    setIsConfirming(false);
    startRun({
      source: { sourceType: 'exercise', sourceId: exercise.id, title: getExerciseText(exercise.id).name },
      steps: [{ exerciseId: exercise.id, seconds: exercise.defaultSeconds, restSeconds: 0 }],
    });
  }

  return (
    <>
      <Button
        size="large"
        icon="play"
        label={t('player.start')}
        onPress={blockReason ? () => setIsConfirming(true) : startExercise}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('exercise.confirmStart.title')}
        message={
          blockReason?.kind === 'avoided'
            ? t('exercise.confirmStart.avoided', { movement: tags.movementFlag[blockReason.movementFlag] })
            : t('exercise.confirmStart.blocked')
        }
        confirmLabel={t('exercise.confirmStart.confirm')}
        onConfirm={startExercise}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
