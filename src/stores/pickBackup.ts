import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { type BackupResult, parseBackup } from '@/domain/parseBackup';
import type { BackupFileTransfer } from '@/services/backupFileTransfer';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/**
 * Lets the user pick a file and validates it, changing nothing. Resolves to null when the user cancels.
 * It is not a store action, which would load the schema library at start-up.
 */
export async function pickBackup(fileTransfer: Pick<BackupFileTransfer, 'pickFile'>): Promise<BackupResult | null> {
  let fileText: string;
  try {
    const file = await fileTransfer.pickFile();
    if (!file) return null;
    try {
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { isOk: false, error: { kind: 'tooLarge' } };
      fileText = await file.readText();
    } finally {
      file.deleteCopy();
    }
  } catch {
    return { isOk: false, error: { kind: 'unreadable' } };
  }
  return parseBackup(fileText);
}
