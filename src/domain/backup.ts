import type { UserData } from './userData';

export const BACKUP_FORMAT = 'yururi-backup';
/** Increase it when an earlier release could not import the file without loss. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;

export interface Backup extends UserData {
  /** Milliseconds since the epoch. */
  exportedAt: number;
}

export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  // Import reads an unescaped replacement character as a wrong encoding, and a pasted menu name can hold one.
  return text.replaceAll('\uFFFD', '\\uFFFD');
}
