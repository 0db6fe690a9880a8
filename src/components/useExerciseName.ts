import { useCallback } from 'react';

import { findExercise } from '@/catalogue/exercises';
import { useTranslation } from '@/i18n/useTranslation';

import { useCatalogueText } from './useCatalogueText';

/** Returns a function that names a stored id, also one that the catalogue no longer has. */
export function useExerciseName(): (exerciseId: string) => string {
  const { t } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  return useCallback(
    (exerciseId) => (findExercise(exerciseId) ? getExerciseText(exerciseId).name : t('common.unknownExercise')),
    [getExerciseText, t],
  );
}
