import { findExercise } from '@/catalogue/exercises';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { MenuItem } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';

export function useItemName({ exerciseId }: MenuItem): string {
  const { t } = useTranslation();
  const { getExerciseText } = useCatalogueText();
  return findExercise(exerciseId) ? getExerciseText(exerciseId).name : t('common.unknownExercise');
}
