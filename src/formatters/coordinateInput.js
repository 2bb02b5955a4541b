const COORDINATE_DECIMALS = 6;
const MAX_INPUT_LENGTH = 4000;

const LINK_PATTERN = /https?:\/\/|\bgeo:|\bmaps\.|\/maps\b/i;
const LINK_NUMBER = '(-?\\d{1,3}\\.\\d+)';
const LINK_PAIR = `${LINK_NUMBER},[+ ]?${LINK_NUMBER}`;
// A link can hold both the place and the centre of the view, so the patterns for a place come first.
const LINK_PATTERNS = [
  `.*!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}`,
  `(?:/place/|/search/|geo:|[?&]ll=)${LINK_PAIR}`,
  `@${LINK_PAIR}`,
  `#map=[\\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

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
 * @returns {{ pin: { lat: number, lng: number } } | { errorCode: 'required'|'invalid'|'outOfRange'|'linkWithoutCoordinates' }}
 */
export function parseCoordinates(text) {
  if (text.trim() === '') return { errorCode: 'required' };
  if (text.length > MAX_INPUT_LENGTH) return { errorCode: 'invalid' };

  const isLink = LINK_PATTERN.test(text);
  const angles = isLink ? findLinkAngles(text) : findTypedAngles(text);
  if (!angles) return { errorCode: isLink ? 'linkWithoutCoordinates' : 'invalid' };

  const [lat, lng] = angles.map(convertToDegrees);
  return Math.abs(lat) > 90 || Math.abs(lng) > 180 ? { errorCode: 'outOfRange' } : { pin: { lat, lng } };
}

function findLinkAngles(text) {
  return matchFirst(LINK_PATTERNS, text.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' '));
}

/** @returns {[string, string]|undefined} latitude, then longitude */
function findTypedAngles(text) {
  const upperCaseText = text.toUpperCase();
  const angles = matchFirst(PAIR_PATTERNS, normalizeSymbols(upperCaseText.replace(LABEL_PATTERN, ' ')));
  if (!angles) return undefined;

  const [isFirstLongitude, isSecondLongitude] = angles.map((angle) => /[EWO]/.test(angle));
  const hasHemispheres = /[A-Z]/.test(angles[0]);
  if (hasHemispheres && isFirstLongitude === isSecondLongitude) return undefined;
  return isFirstLongitude || /^\W*(?:LNG|LON)/.test(upperCaseText) ? angles.reverse() : angles;
}

function normalizeSymbols(text) {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\s\u200e\u200f]+/g, ' ')
    .trim();
}

function matchFirst(patterns, text) {
  return patterns
    .map((pattern) => pattern.exec(text))
    .find(Boolean)
    ?.slice(1);
}

function convertToDegrees(angle) {
  const [degrees, minutes = 0, seconds = 0] = angle
    .replace(/,/g, '.')
    .match(/\d+(?:\.\d+)?/g)
    .map(Number);
  const sign = /[-SWO]/.test(angle) ? -1 : 1;
  return Number((sign * (degrees + minutes / 60 + seconds / 3600)).toFixed(COORDINATE_DECIMALS));
}
