import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueStorage, StorageName } from '../types';

const CREATE_SCHEMA = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;
const SELECT_ONE = 'SELECT value FROM entries WHERE key = ?';
// Rows travel as one JSON array, so the number of native calls does not depend on the row count.
const SELECT_ALL = 'SELECT json_group_array(json_array(key, value)) AS json FROM entries';
const UPSERT_MANY = 'INSERT OR REPLACE INTO entries SELECT value ->> 0, value ->> 1 FROM json_each(?)';
const DELETE_MANY = 'DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))';
const DELETE_ALL = 'DELETE FROM entries';

export function createKeyValueStorage(name: StorageName): KeyValueStorage {
  const databaseName = `${name}.db`;
  let connection: SQLiteDatabase | undefined;
  let hasSchema = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Serializes operations: on one connection, a concurrent query would join another operation's transaction. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function getConnection(): Promise<SQLiteDatabase> {
    connection ??= await openDatabaseAsync(databaseName);
    return connection;
  }

  function queryDatabase<Result>(query: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      const database = await getConnection();
      if (!hasSchema) await database.execAsync(CREATE_SCHEMA);
      hasSchema = true;
      return query(database);
    });
  }

  return {
    async read(key) {
      const row = await queryDatabase((database) => database.getFirstAsync<{ value: string }>(SELECT_ONE, key));
      return row?.value ?? null;
    },
    async readAll() {
      const row = await queryDatabase((database) => database.getFirstAsync<{ json: string }>(SELECT_ALL));
      return JSON.parse(row?.json ?? '[]') as [string, string][];
    },
    write({ replaceAll, set, remove }) {
      return queryDatabase((database) =>
        database.withTransactionAsync(async () => {
          if (replaceAll) await database.runAsync(DELETE_ALL);
          if (set?.length) await database.runAsync(UPSERT_MANY, JSON.stringify(set));
          if (remove?.length) await database.runAsync(DELETE_MANY, JSON.stringify(remove));
        }),
      );
    },
    reset() {
      return enqueueOperation(async () => {
        // deleteDatabaseAsync rejects an open or missing file. Opening creates the file and reads none of it.
        const database = await getConnection();
        connection = undefined;
        hasSchema = false;
        await database.closeAsync();
        await deleteDatabaseAsync(databaseName);
      });
    },
  };
}
