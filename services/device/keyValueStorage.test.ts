import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createKeyValueStorage } from './keyValueStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function mockDatabase() {
  const operations: string[] = [];
  const database = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    getFirstAsync: jest.fn(),
    runAsync: jest.fn(async (sql, json = '') => void operations.push(`${sql.split(' ')[0]} ${json}`.trim())),
    async withTransactionAsync(task) {
      operations.push('BEGIN');
      await task();
      operations.push('COMMIT');
    },
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, operations };
}

test('applies a batch in one transaction, clearing before it inserts', async () => {
  const { operations } = mockDatabase();

  await createKeyValueStorage('cache').write({ replaceAll: true, set: [['a', '1']], remove: ['b'] });

  expect(operations).toEqual(['BEGIN', 'DELETE', 'INSERT [["a","1"]]', 'DELETE ["b"]', 'COMMIT']);
});

test('writes 20,000 rows with one statement', async () => {
  const { database } = mockDatabase();

  await createKeyValueStorage('cache').write({ set: Array.from({ length: 20_000 }, (_, index) => [`${index}`, '{}']) });

  expect(database.runAsync).toHaveBeenCalledTimes(1);
  expect(JSON.parse(database.runAsync.mock.calls[0][1])).toHaveLength(20_000);
});

test('runs concurrent batches one after another, in call order', async () => {
  const { operations } = mockDatabase();
  const storage = createKeyValueStorage('queue');

  await Promise.all([storage.write({ set: [['a', '1']] }), storage.write({ remove: ['a'] })]);

  expect(operations).toEqual(['BEGIN', 'INSERT [["a","1"]]', 'COMMIT', 'BEGIN', 'DELETE ["a"]', 'COMMIT']);
});

test('rejects a failed batch and still runs the next one', async () => {
  const { database, operations } = mockDatabase();
  database.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const storage = createKeyValueStorage('queue');

  await expect(storage.write({ set: [['a', '1']] })).rejects.toThrow('disk is full');
  await storage.write({ set: [['b', '2']] });

  expect(operations.slice(-2)).toEqual(['INSERT [["b","2"]]', 'COMMIT']);
});

test('reads all rows from one JSON array', async () => {
  mockDatabase().database.getFirstAsync.mockResolvedValue({ json: '[["a","1"],["b","2"]]' });

  expect(Object.fromEntries(await createKeyValueStorage('cache').readAll())).toEqual({ a: '1', b: '2' });
});

test('reads a missing key as null', async () => {
  mockDatabase().database.getFirstAsync.mockResolvedValue(null);

  expect(await createKeyValueStorage('preferences').read('theme')).toBeNull();
});

test('reset replaces a corrupt database with a usable one', async () => {
  const corruptDatabase = mockDatabase().database;
  corruptDatabase.execAsync.mockRejectedValue(new Error('file is not a database'));
  const storage = createKeyValueStorage('cache');
  await expect(storage.readAll()).rejects.toThrow('not a database');
  const { database, operations } = mockDatabase();

  await storage.reset();
  await storage.write({ set: [['a', '1']] });

  expect(corruptDatabase.closeAsync).toHaveBeenCalledTimes(1);
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('cache.db');
  expect(database.execAsync).toHaveBeenCalledWith(expect.stringContaining('CREATE TABLE'));
  expect(operations).toEqual(['BEGIN', 'INSERT [["a","1"]]', 'COMMIT']);
});
