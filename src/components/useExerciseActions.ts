import { useMemo } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';

import { useExerciseName } from './useExerciseName';
import { useSave } from './useSave';
import { useSaveWithUndo } from './useSaveWithUndo';

interface ExerciseActions {
  toggleFavourite: (exerciseId: string) => void;
  blockExercise: (exerciseId: string) => void;
  unblockExercise: (exerciseId: string) => void;
}

export function useExerciseActions(): ExerciseActions {
  const { preference } = useAppStores();
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const save = useSave();
  const saveWithUndo = useSaveWithUndo();

  return useMemo(() => {
    const { setFavourite, setBlocked } = preference.getState();
    const changeBlocked = (exerciseId: string, isBlocked: boolean): void =>
      saveWithUndo({
        message: t(isBlocked ? 'common.exerciseBlocked' : 'common.exerciseUnblocked', {
          name: getExerciseName(exerciseId),
        }),
        write: () => setBlocked(exerciseId, isBlocked),
        undo: () => setBlocked(exerciseId, !isBlocked),
      });

    return {
      blockExercise: (exerciseId) => changeBlocked(exerciseId, true),
      unblockExercise: (exerciseId) => changeBlocked(exerciseId, false),
      toggleFavourite: (exerciseId) => {
        if (!preference.getState().favouriteIds.includes(exerciseId)) {
          void save(() => setFavourite(exerciseId, true));
          return;
        }
        saveWithUndo({
          message: t('common.favouriteRemoved'),
          write: () => setFavourite(exerciseId, false),
          undo: () => setFavourite(exerciseId, true),
        });
      },
    };
  }, [preference, t, getExerciseName, save, saveWithUndo]);
}
