const DEGREES = '(-?\\d{1,3}\\.\\d+)';
const PAIR = `${DEGREES},[+ ]?${DEGREES}`;
const LONGITUDE_FIRST_PREFIX = '!2m2!1d';

const MAP_LINK = /https?:\/\/|\bgeo:|\bgoogle\.navigation:|\bmaps\b/i;
const DIRECTIONS_LINK = /\/dir\/|\/directions|[?&](?:[sd]addr|destination|rtp)=/i;
const SEARCH_LINK = /\/search\b/i;

const PLACE_PATTERNS = compilePatterns([
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&:](?:q|query|coordinate)=(?:loc:)?${PAIR}`,
  `(?:/place/|/search/|geo:|[?&]ll=)${PAIR}`,
]);
const VIEW_CENTER_PATTERNS = compilePatterns([`@${PAIR}`, `#map=[\\d.]+/${DEGREES}/${DEGREES}`]);
// Each pattern accepts only the last stop of the route.
const DESTINATION_PATTERNS = compilePatterns([
  // Google's path lists the stops, starting with the origin.
  `/dir/(?:[^/@]*/)+'?${PAIR}'?(?:/@|/data=|/?\\?|/?$)`,
  // Google's data has one "!1m" group for each stop.
  `${LONGITUDE_FIRST_PREFIX}${DEGREES}!2d${DEGREES}(?!.*!1m\\d)`,
  `[?&](?:destination|daddr|to)=(?:[^&]*to:|ll\\.)?${PAIR}(?![^&]*to:)`,
  `[?&]route=[^&]*;${PAIR}(?![^&]*;)`,
  `[?&]rtp=[^&]*~pos\\.${DEGREES}_${DEGREES}(?![^&]*~)`,
]);

export function isMapLink(text) {
  return MAP_LINK.test(text);
}

export function isDirectionsLink(link) {
  return DIRECTIONS_LINK.test(link);
}

/**
 * Finds the destination or the place of a Google, Apple, Bing, Waze or OpenStreetMap link.
 * The centre of the view counts only where the link is not about a route or a search.
 * @returns {[string, string]|undefined} latitude, then longitude
 */
export function findLinkCoordinates(link) {
  const decodedLink = link.replace(/%(?:2[017BC]|3[AB]|40|7E)/gi, decodeURIComponent);
  const match = selectPatterns(link)
    .map((pattern) => pattern.exec(decodedLink))
    .find(Boolean);
  return match?.[0].startsWith(LONGITUDE_FIRST_PREFIX) ? [match[2], match[1]] : match?.slice(1);
}

function selectPatterns(link) {
  if (isDirectionsLink(link)) return DESTINATION_PATTERNS;
  return SEARCH_LINK.test(link) ? PLACE_PATTERNS : [...PLACE_PATTERNS, ...VIEW_CENTER_PATTERNS];
}

function compilePatterns(sources) {
  return sources.map((source) => new RegExp(source, 'i'));
}
