import { sql } from 'drizzle-orm';
import { createTestServices } from '../test/createTestServices';

const CREATE_TABLE = sql`CREATE TABLE example (id INTEGER)`;

test('database writes fail while the fault is on', async () => {
  const { database, setWritesFailing } = await createTestServices();
  setWritesFailing(true);
  expect(() => database.run(CREATE_TABLE)).toThrow();
});

test('key-value writes fail while the fault is on', async () => {
  const { keyValueStorage, setWritesFailing } = await createTestServices();
  setWritesFailing(true);
  await expect(keyValueStorage.setItem('key', 'value')).rejects.toThrow('Injected write failure');
});

test('database writes succeed again after the fault is turned off', async () => {
  const { database, setWritesFailing } = await createTestServices();
  setWritesFailing(true);
  setWritesFailing(false);
  expect(() => database.run(CREATE_TABLE)).not.toThrow();
});
