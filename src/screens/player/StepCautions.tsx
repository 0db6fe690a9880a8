import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LineMarker } from '@/components/ui/LineMarker';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useSave } from '@/components/useSave';
import { useTranslation } from '@/i18n/useTranslation';
import { usePreferenceStore } from '@/stores/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

const DISMISS_HEIGHT = 28;
/** Equal to the line height of the cautions. */
const ICON_SIZE = 18;

export function useHasUndismissedCautions(exerciseId: string): boolean {
  return usePreferenceStore((state) => !state.dismissedCautionIds.has(exerciseId));
}

/** Japanese and Chinese put no space after a full stop. */
function joinSentences(sentences: readonly string[]): string {
  return sentences.join(' ').replaceAll('。 ', '。');
}

interface StepCautionsProps {
  exerciseId: string;
  isDismissible?: boolean;
}

/** An exercise's cautions as one paragraph, because every line here comes out of the video's height. */
export function StepCautions({ exerciseId, isDismissible = false }: StepCautionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cautions } = useCatalogueText().getExerciseText(exerciseId);
  const dismissCautions = usePreferenceStore((state) => state.dismissCautions);
  const save = useSave();

  return (
    <View style={styles.notice}>
      <LineMarker width={ICON_SIZE} lineHeight={ICON_SIZE}>
        <Icon isScalable name="caution" size={ICON_SIZE} color="warning" />
      </LineMarker>
      <View style={styles.content}>
        <Text variant="caption">{joinSentences(cautions)}</Text>
        {isDismissible && (
          <Touchable
            hitSlop={(MIN_TOUCH_SIZE - DISMISS_HEIGHT) / 2}
            style={styles.dismiss}
            onPress={() => void save(() => dismissCautions(exerciseId))}
          >
            <Text variant="label" color="warning">
              {t('player.dismissCautions')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.warningContainer,
  },
  content: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: DISMISS_HEIGHT, marginBottom: -SPACING.xs },
}));
