import type { KeyValueStorage } from '@/services/keyValueStorage';

/** The storage key of a flag. A flag is set when its key exists. */
type DownloadFlag = 'isDownloadAllEnabled' | 'isPrefetchSuspended';

export async function loadDownloadFlag(storage: KeyValueStorage, flag: DownloadFlag): Promise<boolean> {
  return (await storage.getItem(flag)) !== null;
}

export function saveDownloadFlag(storage: KeyValueStorage, flag: DownloadFlag, isSet: boolean): Promise<void> {
  return isSet ? storage.setItem(flag, 'true') : storage.removeItem(flag);
}
