/** Runs in the page: writes one value as dev/fakes/browser/createIndexedDbStore.js does. */
function writeIndexedDbValue({ databaseName, key, value }) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put(JSON.stringify(value), key);
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    };
  });
}

/** Stores what signing in and connecting `desk` would, while the app is not running. */
export async function storeSession(page, previewUrl, { user, desk, sessionToken, refreshToken }) {
  // A blank page of the preview's origin has access to its storage.
  const blankUrl = `${previewUrl}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto(blankUrl);
  await page.evaluate(writeIndexedDbValue, {
    databaseName: 'waydesk-tokens',
    key: 'tokens',
    value: { userId: user.id, sessionToken, refreshToken },
  });
  await page.evaluate(writeIndexedDbValue, {
    databaseName: 'waydesk-storage',
    key: 'account',
    value: { formatVersion: 1, user, desk },
  });
}
