import { useTranslation } from '@/i18n/useTranslation';
import type { MenuResult } from '@/stores/menuStore';

import { useShowToast } from '../ui/toast';
import { attemptMenuWrite } from './menuWrite';

/** Returns a function that runs `write`, shows a failure as a toast, and returns whether it succeeded. */
export function useSaveMenu(): (write: () => MenuResult) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (write) => {
    const outcome = attemptMenuWrite(write, t);
    if (!outcome.isOk) showToast({ message: outcome.message });
    return outcome.isOk;
  };
}
