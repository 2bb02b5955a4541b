import pg from 'pg';

export const EVENT_CHANNEL = 'waydesk_events';

/** `topic` is a desk id or a session id. An event with `recipientId` goes only to the streams of that user. */
export function buildNotifySql(topic, events) {
  return `NOTIFY ${EVENT_CHANNEL}, ${pg.escapeLiteral(JSON.stringify({ topic, events }))}`;
}

export async function notifySessionEnded(pool, sessionId) {
  await pool.query(buildNotifySql(sessionId, [{ type: 'access_revoked' }]));
}
