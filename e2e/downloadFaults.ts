import type { Page } from '@playwright/test';

import { FAULTS_STORAGE_KEY, type DownloadFault } from '../dev/downloads/downloadFaults';

function storeFaults({ key, value }: { key: string; value: string }): void {
  localStorage.setItem(key, value);
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

/** Replaces the preview's active faults. Before the first navigation, they apply from launch. */
export async function setDownloadFaults(page: Page, faults: readonly DownloadFault[]): Promise<void> {
  const entry = { key: FAULTS_STORAGE_KEY, value: faults.join(',') };
  if (page.url() !== 'about:blank') {
    await page.evaluate(storeFaults, entry);
    return;
  }
  await page.addInitScript(({ key, value }) => {
    if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
  }, entry);
}
