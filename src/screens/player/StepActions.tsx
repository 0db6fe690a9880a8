import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { Chip } from '@/components/ui/Chip';
import { useShowToast } from '@/components/ui/toast';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { WrapRow } from '@/components/ui/WrapRow';
import { useCatalogueText } from '@/components/useCatalogueText';
import { useExerciseActions } from '@/components/useExerciseActions';
import { findEasierExercise } from '@/domain/blocking';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';

import type { StepSheetKind } from './StepSheet';
import { useCurrentExercise, useDispatch, useIsSingleExercise } from './useRunState';

/** In a narrower window, or with large text, the icons would push the third chip onto a second line. */
const MIN_WIDTH_WITH_ICONS = 380;

export function StepActions({ onOpenSheet }: { onOpenSheet: (kind: StepSheetKind) => void }): ReactElement {
  const { t } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  const exercise = useCurrentExercise();
  const isSingleExercise = useIsSingleExercise();
  const rules = useBlockRules();
  const { blockExercise } = useExerciseActions();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS && !hasLargeText;

  function makeEasier(): void {
    // The record of a single exercise names that exercise, so it is never replaced by another.
    const easierExercise = isSingleExercise ? undefined : findEasierExercise(exercise, rules, findExercise);
    if (!easierExercise) {
      onOpenSheet('smallerVersion');
      return;
    }
    dispatch({ type: 'replaceExercise', exercise: easierExercise });
    showToast({ message: t('player.switchedTo', { name: getExerciseText(easierExercise.id).name }) });
  }

  function blockStep(): void {
    // A course that does not skip blocked steps can contain an exercise that is blocked already.
    if (rules.blockedExerciseIds.has(exercise.id)) dispatch({ type: 'block', exerciseId: exercise.id });
    else blockExercise(exercise.id);
  }

  return (
    <WrapRow>
      <Chip icon={hasIcons ? 'howTo' : undefined} label={t('player.howTo')} onPress={() => onOpenSheet('howTo')} />
      <Chip icon={hasIcons ? 'easier' : undefined} label={t('player.easier')} onPress={makeEasier} />
      {!isSingleExercise && (
        <Chip icon={hasIcons ? 'block' : undefined} label={t('common.block')} onPress={blockStep} />
      )}
    </WrapRow>
  );
}
