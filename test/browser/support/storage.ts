import type { Page } from '@playwright/test';

/** Runs one request on the preview's stored texts. */
export function inStorage(page: Page, method: string, ...values: string[]) {
  return page.evaluate(
    ([name, given]) =>
      new Promise(resolve => {
        const opening = indexedDB.open('rotapenny');
        opening.onsuccess = () => {
          const change = opening.result.transaction('entries', 'readwrite');
          const request = change.objectStore('entries')[name](...given);
          change.oncomplete = () => resolve(request.result);
        };
      }),
    [method, values] as const,
  );
}

/** The saved records of a kind, without the deleted ones. */
export async function savedRecords(page: Page, kind: string) {
  const keys = (await inStorage(page, 'getAllKeys')) as string[];
  const texts = await Promise.all(
    keys
      .filter(key => key.startsWith(`page/${kind}/`))
      .map(key => inStorage(page, 'get', key)),
  );
  return texts
    .flatMap(text => JSON.parse(text as string))
    .filter(record => !record.deletedAt);
}
