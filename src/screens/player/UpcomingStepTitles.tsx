import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import { listExtraEquipmentIds } from '@/domain/exercise';
import { getStep } from '@/domain/player/playerState';
import { useTranslation } from '@/i18n/useTranslation';

import { useRunState } from './useRunState';

/** The name, length, posture and equipment of the step that a rest or countdown leads to. */
export function UpcomingStepTitles({ maxFontScale }: { maxFontScale: number }): ReactElement {
  const { t, format } = useTranslation();
  const { getExerciseText, tags } = useCatalogueText();
  const { exercise, seconds } = useRunState(getStep);
  const equipmentLabels = listExtraEquipmentIds(exercise).map((equipmentId) => tags.equipment[equipmentId]);

  return (
    <View style={styles.titles}>
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
        {format.facts([t('player.nextUp'), format.duration(seconds)])}
      </Text>
      <Text isHeading variant="heading" maxFontSizeMultiplier={maxFontScale}>
        {getExerciseText(exercise.id).name}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
        {format.facts([tags.posture[exercise.posture], ...equipmentLabels])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, gap: 1 },
});
