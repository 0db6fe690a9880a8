import { eq } from 'drizzle-orm';

import { insertRows } from '@/db/insertRows';
import { pendingEntries } from '@/db/schema';
import type { AppDatabase } from '@/services/database';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const JSON_KEYS = ['settings', 'dismissedCautionIds'] as const;
type JsonKey = (typeof JSON_KEYS)[number];

/**
 * The JSON values in key-value storage, cached in memory. Writes run one at a time, in call order.
 *
 * Key-value storage cannot join a SQLite transaction. `replaceAll` therefore commits the values to `pending_entries`
 * together with the rows, and copies them afterwards. A pending entry takes precedence until it has been copied.
 */
export interface JsonStorage {
  /** Returns undefined when `key` is absent or its text is not JSON. */
  get: (key: JsonKey) => unknown;
  /** `getNewValue` runs after all earlier writes, so it can build on `get(key)`. */
  update: (key: JsonKey, getNewValue: () => unknown) => Promise<void>;
  /** Stores `values` and the changes of `writeRows`, or neither. */
  replaceAll: (values: Record<JsonKey, unknown>, writeRows: (transaction: AppDatabase) => void) => Promise<void>;
}

function parseStoredText(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

export async function openJsonStorage(database: AppDatabase, keyValueStorage: KeyValueStorage): Promise<JsonStorage> {
  const pendingRows = database.select().from(pendingEntries).all();
  const pendingKeys = new Set(pendingRows.map(({ key }) => key));
  const storedEntries = await Promise.all(
    JSON_KEYS.map(async (key) => ({ key, value: await keyValueStorage.getItem(key) })),
  );
  const textByKey = new Map([...storedEntries, ...pendingRows].map(({ key, value }) => [key, value]));
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  async function writeEntry(key: JsonKey, text: string): Promise<void> {
    await keyValueStorage.setItem(key, text);
    if (pendingKeys.has(key)) {
      database.delete(pendingEntries).where(eq(pendingEntries.key, key)).run();
      pendingKeys.delete(key);
    }
    textByKey.set(key, text);
  }

  return {
    get: (key) => parseStoredText(textByKey.get(key)),
    update: (key, getNewValue) => enqueueWrite(() => writeEntry(key, JSON.stringify(getNewValue()))),
    replaceAll: (values, writeRows) =>
      enqueueWrite(async () => {
        const entries = JSON_KEYS.map((key) => ({ key, value: JSON.stringify(values[key]) }));
        database.transaction((transaction) => {
          writeRows(transaction);
          transaction.delete(pendingEntries).run();
          insertRows(transaction, pendingEntries, entries);
        });
        for (const { key, value } of entries) {
          pendingKeys.add(key);
          textByKey.set(key, value);
        }
        // A failed copy loses nothing: the entry stays pending until the next write of its key.
        await Promise.allSettled(entries.map(({ key, value }) => writeEntry(key, value)));
      }),
  };
}
