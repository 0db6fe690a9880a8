import { sql } from 'drizzle-orm';

import { openTestDatabase } from '../../test/createTestServices';
import { createMemoryKeyValueStorage } from '../../test/fakeServices';
import { BACKUP_USER_DATA, exportUserData, launchStores, readFixture } from '../../test/userData';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';
import { menuItems, videoCacheEntries } from './schema';

async function launchOnFixture() {
  const keyValueStorage = createMemoryKeyValueStorage();
  const entries: Record<string, string> = JSON.parse(readFixture('key-value-v1.json').toString());
  for (const [key, value] of Object.entries(entries)) await keyValueStorage.setItem(key, value);
  return launchStores({ database: await openTestDatabase(readFixture('database-v1.sqlite')), keyValueStorage });
}

test('the storage of release 1.0 opens with all its user data', async () => {
  const { stores } = await launchOnFixture();
  expect(await exportUserData(stores)).toEqual(BACKUP_USER_DATA);
});

test('the storage of release 1.0 opens with its video cache entries', async () => {
  const { services } = await launchOnFixture();
  expect(services.database.select().from(videoCacheEntries).all()).toEqual([
    { videoId: 'tree-pose', state: 'ready', localUri: 'tree-pose.0a1b2c3d.mp4', updatedAt: expect.any(Number) },
    { videoId: 'child-pose', state: 'failed', localUri: null, updatedAt: expect.any(Number) },
  ]);
});

test('foreign keys are enforced after migrating', async () => {
  const database = await openTestDatabase();
  await migrateDatabase(database);
  const orphanItem = {
    id: 'item',
    menuId: 'absent',
    exerciseId: 'tree-pose',
    seconds: 30,
    restSeconds: 0,
    position: 0,
  };
  expect(() => database.insert(menuItems).values(orphanItem).run()).toThrow('FOREIGN KEY');
});

test('a current database opens while writes fail', async () => {
  const database = await openTestDatabase(readFixture('database-v1.sqlite'));
  database.run(sql`PRAGMA query_only = ON`);
  await expect(migrateDatabase(database)).resolves.toBeUndefined();
});

test('a database with a newer schema is refused and keeps its rows', async () => {
  const database = await openTestDatabase(readFixture('database-v1.sqlite'));
  const storedItems = database.select().from(menuItems).all();
  database.run(sql`INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', ${Date.UTC(2100, 0)})`);
  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
  expect(database.select().from(menuItems).all()).toEqual(storedItems);
});

test('a file that is not a database is refused', async () => {
  const database = await openTestDatabase(Buffer.from('Not a database. '.repeat(100)));
  await expect(migrateDatabase(database)).rejects.toThrow();
});
