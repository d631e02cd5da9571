/** Reads the state of the browser stand-ins in dev/browser. */
import type { Page } from '@playwright/test';

import type { RecordedShare } from '@/dev/browser/devControls';

export function listShares(page: Page): Promise<RecordedShare[]> {
  return page.evaluate(() => window.taankaDev.shares);
}

export function listOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate(() => window.taankaDev.openedUrls);
}

/** Returns every key and value of a storage as one string. */
export function readStorage(page: Page, storageName: 'cache' | 'responses'): Promise<string> {
  return page.evaluate(
    (databaseName) =>
      new Promise<string>((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('entries').objectStore('entries').getAll();
          request.onerror = () => reject(request.error);
          request.onsuccess = () => resolve(request.result.join());
        };
      }),
    `taanka-${storageName}`,
  );
}
