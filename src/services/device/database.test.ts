import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type SqlValue } from 'sql.js';

import { BACKUP_TEXT, BACKUP_USER_DATA, exportUserData, launchStores, parseValidBackup } from '../../../test/userData';
import { openDeviceDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** The part of expo-sqlite that drizzle's driver calls, on sql.js. Like the real one, it compiles SQL when preparing. */
async function createFakeConnection() {
  const connection = new (await initSqlJs()).Database();

  function prepareSync(source: string) {
    const statement = connection.prepare(source);
    function execute(params: SqlValue[], readRow: () => unknown) {
      const rows: unknown[] = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }
    return {
      executeSync: (params: SqlValue[]) => execute(params, () => statement.getAsObject()),
      executeForRawResultSync: (params: SqlValue[]) => execute(params, () => statement.get()),
    };
  }

  return { prepareSync } as unknown as SQLiteDatabase;
}

beforeEach(async () => {
  jest.mocked(openDatabaseSync).mockReturnValue(await createFakeConnection());
});

test('the database has the file name that installed releases use', () => {
  openDeviceDatabase();
  expect(openDatabaseSync).toHaveBeenCalledWith('yururi.db');
});

test("user data is migrated, written and read back through Expo's driver", async () => {
  const { stores, relaunch } = await launchStores({ database: openDeviceDatabase() });
  await stores.importBackup(parseValidBackup(BACKUP_TEXT));
  expect(await exportUserData(await relaunch())).toEqual(BACKUP_USER_DATA);
});
