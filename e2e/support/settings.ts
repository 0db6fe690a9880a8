import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { MessageKey } from '@/i18n/messages';
import type { AppDriver } from './fixtures';

export const BACKUP_TEXT = readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.json'), 'utf8');

/** Clicks the button whose name starts with each of `keys`, in order. */
export async function clickButtons({ page, t }: AppDriver, ...keys: MessageKey[]) {
  for (const key of keys) await page.getByRole('button', { name: new RegExp(`^${t(key)}`) }).click();
}

/** Starts on Settings. */
export async function pickBackupFile(app: AppDriver, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await clickButtons(app, 'settings.backup.import');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  await app.page.getByRole('dialog').waitFor();
}
