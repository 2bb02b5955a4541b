/* global pmtiles */
/* exported postToApp, openArchive, settleRangeRequest */

const rangeRequests = new Map();
let nextRequestId = 1;

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Opens a PMTiles archive whose byte ranges are read by the app. */
function openArchive(archiveName) {
  return new pmtiles.PMTiles({
    getKey: () => archiveName,
    getBytes: (offset, length) =>
      new Promise((resolve, reject) => {
        const requestId = nextRequestId;
        nextRequestId += 1;
        rangeRequests.set(requestId, { resolve, reject });
        postToApp({ type: 'readRange', requestId, archiveName, offset, length });
      }),
  });
}

function settleRangeRequest({ requestId, base64, errorMessage }) {
  const { resolve, reject } = rangeRequests.get(requestId);
  rangeRequests.delete(requestId);
  if (errorMessage !== undefined) {
    reject(new Error(errorMessage));
    return;
  }
  resolve({ data: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer });
}
