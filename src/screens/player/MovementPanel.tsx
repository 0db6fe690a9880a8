import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

import { FadeIn } from './FadeIn';
import { NextUp } from './NextUp';
import { PhaseClock } from './PhaseClock';
import { RunNotices } from './RunNotices';
import { StepActions } from './StepActions';
import { StepCautions, useHasUndismissedCautions } from './StepCautions';
import type { StepSheetKind } from './StepSheet';
import { usePlayerLayout } from './usePlayerLayout';
import { useCurrentExercise, useIsSingleExercise, useRunState } from './useRunState';

const CLOCK_FONT_SIZE = { compact: 58, regular: 80 };
/** The width of the widest digits, reserved so that the name does not wrap differently as the clock runs. */
const CLOCK_WIDTH_RATIO = 1.36;
/** The name shares its line with the clock and does not scroll, so it grows less than other text. */
const MAX_NAME_FONT_SCALE = 1.35;

/** The name and clock of the current movement, above the text that scrolls when space is short. */
export function MovementPanel({ onOpenSheet }: { onOpenSheet: (kind: StepSheetKind) => void }): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isLandscape, areActionsFirst } = usePlayerLayout();
  const exercise = useCurrentExercise();
  const phase = useRunState((state) => state.phase);
  const isSingleExercise = useIsSingleExercise();
  const hasUndismissedCautions = useHasUndismissedCautions(exercise.id);
  const { name, formTips } = useCatalogueText().getExerciseText(exercise.id);

  const clockFontSize = isCompact ? CLOCK_FONT_SIZE.compact : CLOCK_FONT_SIZE.regular;
  const isSwitching = phase.kind === 'switching';
  return (
    <FadeIn style={[styles.panel, !isLandscape && styles.belowVideo]}>
      <View style={styles.clockRow}>
        <View style={styles.titles}>
          <Text
            isHeading
            variant="heading"
            color={isSwitching ? 'warning' : 'text'}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            style={!isCompact && styles.largeName}
          >
            {isSwitching ? t('player.phase.switching') : name}
          </Text>
          {isSingleExercise && exercise.reps !== null && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
              {t(exercise.isUnilateral ? 'player.repsPerSide' : 'player.reps', { reps: exercise.reps })}
            </Text>
          )}
        </View>
        <View style={[styles.clock, { minWidth: clockFontSize * CLOCK_WIDTH_RATIO }]}>
          <PhaseClock fontSize={clockFontSize} />
        </View>
      </View>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {areActionsFirst && <StepActions onOpenSheet={onOpenSheet} />}
        <RunNotices />
        {hasUndismissedCautions ? (
          <StepCautions exerciseId={exercise.id} />
        ) : (
          <Text color="textSecondary">{formTips.at(phase.isSecondSide ? -1 : 0)}</Text>
        )}
        {!areActionsFirst && <StepActions onOpenSheet={onOpenSheet} />}
        {!isSingleExercise && <NextUp />}
      </ScrollView>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  belowVideo: { paddingTop: SPACING.xs },
  clockRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  clock: { alignItems: 'flex-end' },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  largeName: { fontSize: 25, lineHeight: 31 },
  content: { gap: 10, paddingBottom: SPACING.xs },
});
