import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useShowToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';

import { usePendingAction } from './usePendingAction';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { exportBackup } = useAppStores();
  const showToast = useShowToast();
  const [isExporting, startExport] = usePendingAction(() =>
    exportBackup().catch(() => showToast({ message: t('settings.backup.exportFailed') })),
  );

  return (
    <ListRow
      icon="export"
      title={t('settings.backup.export')}
      description={t('settings.backup.exportDescription')}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
