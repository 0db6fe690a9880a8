import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useSave } from '@/components/useSave';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';

import { useShowToastAfterReload } from './useShowToastAfterReload';

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const { resetUserData } = useAppStores();
  const save = useSave();
  const showToastAfterReload = useShowToastAfterReload();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    setIsConfirming(false);
    if (await save(resetUserData)) showToastAfterReload('settings.reset.done');
  }

  return (
    <>
      <ListRow isDestructive icon="delete" title={t('settings.reset.title')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('settings.reset.confirmTitle')}
        message={t('settings.reset.confirmMessage')}
        confirmLabel={t('settings.reset.confirm')}
        onConfirm={() => void confirmReset()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
