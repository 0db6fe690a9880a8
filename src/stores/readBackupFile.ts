import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { type BackupResult, parseBackup } from '@/domain/parseBackup';
import type { PickedFile } from '@/services/backupFileTransfer';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Validates `file` and changes nothing. It is not a store action, which would load zod at start-up. */
export async function readBackupFile(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { isOk: false, error: { kind: 'tooLarge' } };
  return file.readText().then(parseBackup, () => ({ isOk: false, error: { kind: 'unreadable' } }));
}
