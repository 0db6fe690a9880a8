import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Backup } from '@/domain/backup';
import type { CourseStep } from '@/domain/course';
import type { Menu } from '@/domain/menu';
import { parseBackup } from '@/domain/parseBackup';
import type { Session } from '@/domain/session';
import { type AppStores, createAppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServices } from './createTestServices';

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

export const BACKUP_TEXT = readFixture('backup-v1.json').toString();

export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if (!result.isOk) throw new Error(`Expected a valid backup, got ${JSON.stringify(result.error)}`);
  return result.backup;
}

/** Launches the stores without screens. `relaunch` loads new stores from the same storage. */
export async function launchStores(overrides: Partial<TestServices> = {}) {
  const services = await createTestServices(overrides);
  const stores = await createAppStores(services);
  return { services, stores, relaunch: () => createAppStores(services) };
}

/** Returns the content of the file that Export shares, without the export time. */
export async function exportUserData(stores: AppStores) {
  await stores.exportBackup();
  const { sharedFiles } = (stores.services as TestServices).backupFileTransfer;
  return { ...JSON.parse(sharedFiles.at(-1)!.text), exportedAt: undefined };
}

export const BACKUP_USER_DATA = { ...JSON.parse(BACKUP_TEXT), exportedAt: undefined };

export function createMenuStep(overrides: Partial<CourseStep> = {}): CourseStep {
  return { exerciseId: 'tree-pose', seconds: 30, restSeconds: 10, ...overrides };
}

export function createMenuWithItems(index: number, itemCount: number): Menu {
  const items = Array.from({ length: itemCount }, (_, itemIndex) => ({
    id: `item-${index}-${itemIndex}`,
    ...createMenuStep({ seconds: 10 + itemIndex }),
  }));
  const createdAt = Date.UTC(2027, 0, 1) + index;
  return { id: `menu-${index}`, name: `Menu ${index}`, createdAt, updatedAt: createdAt, items };
}

export function createSessionRecord(index: number, overrides: Partial<Session> = {}): Session {
  return {
    id: `session-${index}`,
    sourceType: 'menu',
    sourceId: `menu-${index % 200}`,
    title: 'Lunch',
    startedAt: Date.UTC(2027, 0, 1) + index * 1000,
    localDate: '2027-01-01',
    completedSeconds: 60,
    finished: true,
    ...overrides,
  };
}
