/**
 * The message protocol between the app and the map page (src/map/page/).
 *
 * App to page: `scene`, `range {requestId, base64|errorMessage}`, `zoom {step}`, `recenter`.
 * Page to app: `ready`, `loaded`, `failed`, `readRange {requestId, archiveName, offset, length}`,
 * `coverage {isInRegion, hasWorldLabels}`, `pinPicked {lat, lng}`.
 */

const BYTES_PER_ENCODING_STEP = 8192;

function convertToCoordinate({ lat, lng }) {
  return [Number(lng), Number(lat)];
}

function encodeBase64(bytes) {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_ENCODING_STEP) {
    binary += String.fromCharCode.apply(null, bytes.subarray(offset, offset + BYTES_PER_ENCODING_STEP));
  }
  return btoa(binary);
}

/** Positions are reduced to numbers, so no text that a user entered reaches the page. */
export function createSceneMessage({ pin, path, ...settings }) {
  return { type: 'scene', ...settings, pin: pin && convertToCoordinate(pin), track: path.map(convertToCoordinate) };
}

export async function createRangeMessage(mapArchives, { requestId, archiveName, offset, length }, logger) {
  try {
    const bytes = await mapArchives.readRange(archiveName, offset, length);
    return { type: 'range', requestId, base64: encodeBase64(bytes) };
  } catch (error) {
    logger.warn('reading a map archive failed', error);
    return { type: 'range', requestId, errorMessage: error.message };
  }
}

/** Messages are injected as scripts, because `postMessage` arrives on different objects on iOS and Android. */
export function createDeliveryScript(message) {
  return `window.receiveAppMessage(${JSON.stringify(message)}); true;`;
}
