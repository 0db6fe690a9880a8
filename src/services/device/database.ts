import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync } from 'expo-sqlite';

import type { AppDatabase } from '../database';

const DATABASE_FILE_NAME = 'yururi.db';

export function openDeviceDatabase(): AppDatabase {
  return drizzle(openDatabaseSync(DATABASE_FILE_NAME));
}
