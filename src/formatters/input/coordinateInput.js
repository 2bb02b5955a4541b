import { normalizeTypedText } from '@waydesk/domain';
import { findLinkCoordinates, isDirectionsLink, isMapLink } from './mapLinkInput';

const COORDINATE_DECIMALS = 6;
const MAX_INPUT_LENGTH = 4000;

// Whole degrees are not accepted: they locate no site, and "34,56" could be one number or two.
const DECIMAL_DEGREES = '\\d{1,3}[.,]\\d+ ?°?';
const MINUTES_OR_SECONDS = '[0-5]?\\d(?:[.,]\\d+)?';
const DEGREES_AND_MINUTES = `\\d{1,3} ?° ?${MINUTES_OR_SECONDS}(?: ?'(?: ?${MINUTES_OR_SECONDS} ?"?)?)?`;
const ANGLE = `(?:${DECIMAL_DEGREES}|${DEGREES_AND_MINUTES})`;
// O is "oeste", as a Spanish phone writes west.
const HEMISPHERE = '[NSEWO]';
const PAIR_PATTERNS = [
  `^([+-]?${ANGLE})[ ,;/]+([+-]?${ANGLE})$`,
  `^(${ANGLE} ?${HEMISPHERE})[ ,;/]*(${ANGLE} ?${HEMISPHERE})$`,
  `^(${HEMISPHERE} ?${ANGLE})[ ,;/]*(${HEMISPHERE} ?${ANGLE})$`,
].map((source) => new RegExp(source));
const LABEL_PATTERN = /\b(?:LAT(?:ITUDE?)?|LNG|LON(?:G(?:ITUDE?)?)?)\b\.? ?[:=]?/g;

/** The text that `parseCoordinates` reads back to the same pin. It uses decimal points in every locale, as maps do. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a map link that contains coordinates.
 * @returns {{ pin: { lat: number, lng: number } }
 *   | { errorCode: 'required'|'invalid'|'outOfRange'|'linkWithoutCoordinates'|'linkWithoutDestination' }}
 */
export function parseCoordinates(text) {
  if (text.trim() === '') return { errorCode: 'required' };
  if (text.length > MAX_INPUT_LENGTH) return { errorCode: 'invalid' };

  const input = normalizeTypedText(text);
  const angles = isMapLink(input) ? findLinkCoordinates(input) : findTypedAngles(input);
  if (!angles) return { errorCode: getErrorCode(input) };

  const [lat, lng] = angles.map(convertToDegrees);
  return Math.abs(lat) > 90 || Math.abs(lng) > 180 ? { errorCode: 'outOfRange' } : { pin: { lat, lng } };
}

function getErrorCode(text) {
  if (!isMapLink(text)) return 'invalid';
  return isDirectionsLink(text) ? 'linkWithoutDestination' : 'linkWithoutCoordinates';
}

/** @returns {[string, string]|undefined} latitude, then longitude */
function findTypedAngles(text) {
  const upperCaseText = text.toUpperCase();
  const pairText = normalizeSymbols(upperCaseText.replace(LABEL_PATTERN, ' '));
  const angles = PAIR_PATTERNS.map((pattern) => pattern.exec(pairText)?.slice(1)).find(Boolean);
  if (!angles) return undefined;

  const [isFirstLongitude, isSecondLongitude] = angles.map((angle) => /[EWO]/.test(angle));
  const hasHemispheres = /[A-Z]/.test(angles[0]);
  if (hasHemispheres && isFirstLongitude === isSecondLongitude) return undefined;
  return isFirstLongitude || /^\W*(?:LNG|LON)/.test(upperCaseText) ? angles.reverse() : angles;
}

function normalizeSymbols(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/''/g, '"')
    .replace(/[()[\] ]+/g, ' ')
    .replace(/\.$/, '')
    .trim();
}

function convertToDegrees(angle) {
  const [degrees, minutes = 0, seconds = 0] = angle
    .replace(/,/g, '.')
    .match(/\d+(?:\.\d+)?/g)
    .map(Number);
  const sign = /[-SWO]/.test(angle) ? -1 : 1;
  return Number((sign * (degrees + minutes / 60 + seconds / 3600)).toFixed(COORDINATE_DECIMALS));
}
