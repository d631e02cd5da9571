import type { KeyValueStorage, StorageBatch } from '@/services/types';

const STORE_NAME = 'entries';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Uses IndexedDB, because the record cache exceeds the localStorage quota. */
export function createKeyValueStorage(name: string): KeyValueStorage {
  const openRequest = indexedDB.open(`taanka-${name}`);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const databasePromise = waitForResult(openRequest);

  async function write({ replaceAll, set = [], remove = [] }: StorageBatch): Promise<void> {
    const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
    const store = transaction.objectStore(STORE_NAME);
    if (replaceAll) store.clear();
    for (const [key, value] of set) store.put([key, value], key);
    for (const key of remove) store.delete(key);
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async read(key) {
      const store = (await databasePromise).transaction(STORE_NAME).objectStore(STORE_NAME);
      const entry = await waitForResult<[string, string] | undefined>(store.get(key));
      return entry?.[1] ?? null;
    },
    async readAll() {
      const store = (await databasePromise).transaction(STORE_NAME).objectStore(STORE_NAME);
      return waitForResult<[string, string][]>(store.getAll());
    },
    write,
    reset: () => write({ replaceAll: true }),
  };
}
