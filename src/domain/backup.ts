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
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}
