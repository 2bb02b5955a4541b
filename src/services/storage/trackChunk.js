const FORMAT_VERSION = 1;

/** Points are stored as tuples, which halves the bytes written on every fix. */
export function encodeTrackChunk(points) {
  const rows = points.map(({ lat, lng, accuracyM, ts }) => [lat, lng, accuracyM, Date.parse(ts)]);
  return JSON.stringify({ formatVersion: FORMAT_VERSION, rows });
}

/** Returns no points for an unreadable chunk: the rest of the track still counts, and the gap is reported. */
export function decodeTrackChunk(value, logger) {
  try {
    const { rows } = JSON.parse(value);
    return rows.map(([lat, lng, accuracyM, timeMs]) => ({ lat, lng, accuracyM, ts: new Date(timeMs).toISOString() }));
  } catch (error) {
    logger.error('track chunk is unreadable', error);
    return [];
  }
}
