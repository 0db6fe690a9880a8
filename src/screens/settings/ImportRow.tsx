import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { BackupResult } from '@/domain/parseBackup';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices } from '@/stores/hooks';
import { pickBackup } from '@/stores/pickBackup';

import { ImportSheet } from './ImportSheet';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { backupFileTransfer } = useServices();
  const [result, setResult] = useState<BackupResult | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    const newResult = await pickBackup(backupFileTransfer);
    setIsPicking(false);
    if (newResult) setResult(newResult);
  }

  return (
    <>
      <ListRow
        icon="import"
        title={t('settings.backup.import')}
        description={t('settings.backup.importDescription')}
        disabled={isPicking}
        onPress={() => void chooseFile()}
      />
      {result && (
        <ImportSheet
          result={result}
          isPicking={isPicking}
          onChooseFile={() => void chooseFile()}
          onClose={() => setResult(null)}
        />
      )}
    </>
  );
}
