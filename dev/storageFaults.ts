import { sql } from 'drizzle-orm';
import type { AppDatabase } from '@/services/database';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface FaultyStorage {
  keyValueStorage: KeyValueStorage;
  /** While true, every write to the database or to `keyValueStorage` fails, as on a full disk. */
  setWritesFailing: (isFailing: boolean) => void;
}

export function addStorageFaults(database: AppDatabase, storage: KeyValueStorage): FaultyStorage {
  let areWritesFailing = false;
  const rejectWrite = (key: string) => Promise.reject(new Error(`Injected write failure for key "${key}"`));

  return {
    keyValueStorage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => (areWritesFailing ? rejectWrite(key) : storage.setItem(key, value)),
      removeItem: (key) => (areWritesFailing ? rejectWrite(key) : storage.removeItem(key)),
    },
    setWritesFailing: (isFailing) => {
      areWritesFailing = isFailing;
      database.run(sql.raw(`PRAGMA query_only = ${isFailing}`));
    },
  };
}
