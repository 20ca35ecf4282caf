import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';

const STORE_NAME = 'entries';

/** localStorage holds about 5 MB, less than a large catalogue. */
export function createIndexedDbStorage(): KeyValueStorage {
  const databasePromise = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open('deckle');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getItem: async key => (await runRequest<string | undefined>('readonly', store => store.get(key))) ?? null,
    setItem: async (key, value) => void (await runRequest('readwrite', store => store.put(value, key))),
    removeItem: key => runRequest('readwrite', store => store.delete(key)),
  };
}
