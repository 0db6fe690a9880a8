import { drizzle } from 'drizzle-orm/sql-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { get, set } from 'idb-keyval';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { AppDatabase } from '@/services/database';
import { startStandInTiming } from '../standInTiming';

const SNAPSHOT_KEY = 'preview.database';
const SAVE_DELAY_MS = 500;
const CONNECTION_PRAGMAS = ['foreign_keys', 'query_only'];

/** `export` reopens the connection, which resets its pragmas. */
function exportSnapshot(connection: Database): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${Number(connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0])};`,
  );
  const snapshot = connection.export();
  connection.exec(pragmaStatements.join(''));
  return snapshot;
}

async function loadSnapshot(): Promise<Uint8Array | undefined> {
  const unloadSnapshot = localStorage.getItem(SNAPSHOT_KEY);
  return unloadSnapshot === null ? get<Uint8Array>(SNAPSHOT_KEY) : inflateSync(strToU8(unloadSnapshot, true));
}

/**
 * Returns the function to call after each write. Snapshots go to IndexedDB. A closing page cannot wait for
 * IndexedDB, so an unsaved snapshot then goes to localStorage, compressed to fit its quota.
 */
function createSaveScheduler(connection: Database): () => void {
  let writeCount = 0;
  let savedWriteCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveToIndexedDb(): Promise<void> {
    const exportedWriteCount = writeCount;
    const endTiming = startStandInTiming();
    const snapshot = exportSnapshot(connection);
    endTiming();
    await set(SNAPSHOT_KEY, snapshot);
    if (exportedWriteCount < savedWriteCount) return;
    savedWriteCount = exportedWriteCount;
    localStorage.removeItem(SNAPSHOT_KEY);
  }

  function saveToLocalStorage(): void {
    if (savedWriteCount === writeCount) return;
    localStorage.setItem(SNAPSHOT_KEY, strFromU8(deflateSync(exportSnapshot(connection), { level: 1 }), true));
    savedWriteCount = writeCount;
  }

  window.addEventListener('pagehide', saveToLocalStorage);
  window.addEventListener('visibilitychange', saveToLocalStorage);

  return () => {
    writeCount += 1;
    clearTimeout(timer);
    timer = setTimeout(() => void saveToIndexedDb(), SAVE_DELAY_MS);
  };
}

/** Opens an in-memory SQLite database that survives a reload. */
export async function openPreviewDatabase(): Promise<AppDatabase> {
  const [sqlJs, snapshot] = await Promise.all([initSqlJs({ locateFile: () => wasmUrl }), loadSnapshot()]);
  const connection = new sqlJs.Database(snapshot);
  const scheduleSave = createSaveScheduler(connection);
  return drizzle(connection, {
    logger: {
      logQuery: (query) => {
        if (!/^\s*(select|pragma)/i.test(query)) scheduleSave();
      },
    },
  });
}
