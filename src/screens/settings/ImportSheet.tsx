import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSave } from '@/components/useSave';
import type { Backup } from '@/domain/backup';
import type { BackupResult } from '@/domain/parseBackup';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppStores } from '@/stores/hooks';

import { BackupSummary } from './BackupSummary';
import { describeBackupError } from './describeBackupError';
import { usePendingAction } from './usePendingAction';
import { useShowToastAfterReload } from './useShowToastAfterReload';

interface ImportSheetProps {
  result: BackupResult;
  isPicking: boolean;
  onChooseFile: () => void;
  onClose: () => void;
}

function RestoreButton({ backup, onRestored }: { backup: Backup; onRestored: () => void }): ReactElement {
  const { t } = useTranslation();
  const { importBackup } = useAppStores();
  const save = useSave();
  const showToastAfterReload = useShowToastAfterReload();
  const [isRestoring, startRestore] = usePendingAction(async () => {
    if (!(await save(() => importBackup(backup)))) return;
    onRestored();
    showToastAfterReload('settings.backup.restored');
  });

  return (
    <Button
      size="large"
      label={t(isRestoring ? 'settings.backup.restoring' : 'settings.backup.confirm')}
      disabled={isRestoring}
      onPress={startRestore}
    />
  );
}

/** One sheet for both results: iOS cannot present the file picker or another sheet while a sheet is closing. */
export function ImportSheet({ result, isPicking, onChooseFile, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(result.isOk ? 'settings.backup.summaryTitle' : 'settings.backup.errorTitle');
  const footer = result.isOk ? (
    <RestoreButton backup={result.backup} onRestored={onClose} />
  ) : (
    <Button size="large" label={t('settings.backup.chooseAnother')} disabled={isPicking} onPress={onChooseFile} />
  );

  return (
    <Sheet isVisible title={title} footer={footer} onClose={onClose}>
      {result.isOk ? (
        <BackupSummary backup={result.backup} />
      ) : (
        <>
          <Notice tone="error" messages={[describeBackupError(result.error, t)]} />
          <Text color="textSecondary">{t('settings.backup.unchanged')}</Text>
        </>
      )}
    </Sheet>
  );
}
