import { useCallback } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useShowToast } from './ui/toast';

/** Returns a function that runs `write`, tells the user when it throws, and resolves to whether it succeeded. */
export function useSave(): (write: () => unknown) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch {
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [showToast, t],
  );
}
