import { useCallback } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useShowToast } from './ui/toast';
import { useSave } from './useSave';

interface UndoableWrite {
  /** Shown when `write` succeeds. */
  message: string;
  write: () => unknown;
  undo: () => unknown;
}

export function useSaveWithUndo(): (undoableWrite: UndoableWrite) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const save = useSave();
  return useCallback(
    ({ message, write, undo }) => {
      void save(write).then((isSaved) => {
        if (isSaved) showToast({ message, action: { label: t('common.undo'), onPress: () => void save(undo) } });
      });
    },
    [save, showToast, t],
  );
}
