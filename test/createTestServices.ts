import { createHash, randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { migrateDatabase } from '@/db/migrateDatabase';
import type { AppServices } from '@/services/appServices';
import type { AppDatabase } from '@/services/database';
import { createFakeNetworkMonitor } from '../dev/fakeNetworkMonitor';
import { createFakeVideoSource } from '../dev/fakeVideoSource';
import { createMemoryVideoFileStore } from '../dev/memoryVideoFileStore';
import { addStorageFaults } from '../dev/storageFaults';
import {
  createFakeAppLifecycle,
  createFakeBackupFileTransfer,
  createFakeClock,
  createMemoryKeyValueStorage,
  createRecordingHaptics,
  createRecordingSpeech,
  createRecordingTonePlayer,
} from './fakeServices';

/** Opens an in-memory SQLite database without migrating it. It is empty unless `fileBytes` is given. */
export async function openTestDatabase(fileBytes?: Uint8Array): Promise<AppDatabase> {
  const sqlJs = await initSqlJs();
  return drizzle(new sqlJs.Database(fileBytes));
}

async function openMigratedDatabase() {
  const database = await openTestDatabase();
  await migrateDatabase(database);
  return database;
}

function createFakes(database: AppDatabase) {
  const videoFileStore = createMemoryVideoFileStore();
  return {
    ...addStorageFaults(database, createMemoryKeyValueStorage()),
    configuration: { appVersion: '1.0.0', videoBaseUrl: 'https://videos.invalid' },
    database,
    videoSource: createFakeVideoSource(videoFileStore),
    videoFileStore,
    backupFileTransfer: createFakeBackupFileTransfer(),
    networkMonitor: createFakeNetworkMonitor('wifi'),
    appLifecycle: createFakeAppLifecycle(),
    deviceLocale: { languageCodes: ['en'], firstWeekday: 1 } as AppServices['deviceLocale'],
    clock: createFakeClock(),
    speech: createRecordingSpeech(),
    tonePlayer: createRecordingTonePlayer(),
    haptics: createRecordingHaptics(),
    computeSha256: async (bytes: Uint8Array<ArrayBuffer>) => createHash('sha256').update(bytes).digest('hex'),
    generateId: (): string => randomUUID(),
  };
}

/** `AppServices` with the controls and the recordings of each fake. */
export type TestServices = ReturnType<typeof createFakes>;

export async function createTestServices(overrides: Partial<TestServices> = {}): Promise<TestServices> {
  const database = overrides.database ?? (await openMigratedDatabase());
  return { ...createFakes(database), ...overrides } satisfies AppServices;
}
