import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

function describeRepetitions({ reps, isUnilateral }: Exercise, t: Translate): string | null {
  if (reps === null) return isUnilateral ? t('exercise.bothSides') : null;
  return t(isUnilateral ? 'exercise.repsPerSide' : 'exercise.reps', { count: reps });
}

export function ExerciseSummary({ exercise }: { exercise: Exercise }): ReactElement {
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const amount = format.facts([format.duration(exercise.defaultSeconds), describeRepetitions(exercise, t)]);
  return (
    <View style={styles.summary}>
      <Text variant="overline" color="textSecondary">
        {tags.category[exercise.category]}
      </Text>
      <Text isHeading variant="title">
        {getExerciseText(exercise.id).name}
      </Text>
      <WrapRow gap="compact" style={styles.badges}>
        <Badge variant="tonal" label={tags.difficulty[exercise.difficulty]} />
        <Badge icon="time" label={amount} />
        {exercise.lowImpact && <Badge label={t('common.lowImpact')} />}
        {exercise.equipmentIds.map((equipmentId) => (
          <Badge key={equipmentId} label={tags.equipment[equipmentId]} />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  badges: { marginTop: SPACING.xs },
});
