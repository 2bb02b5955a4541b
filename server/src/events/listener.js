import { EVENT_CHANNEL } from './sql.js';

/**
 * Shares one LISTEN connection among this instance's event streams. The first subscriber opens it, and the last one
 * closes it. If it is lost, every subscriber is dropped, because events may have been missed; phones then reconnect and
 * sync, which opens a new one.
 */
export function createEventListener({ pool, logger }) {
  let connection = null;

  function openConnection() {
    const subscribers = new Set();
    const client = connectClient(subscribers);
    return { subscribers, client };
  }

  async function connectClient(subscribers) {
    const client = await pool.connect();
    client.on('notification', ({ payload }) => dispatchEvents(subscribers, JSON.parse(payload)));
    client.on('end', () => {
      if (subscribers.size > 0) logger.warn('event connection lost; closing the event streams');
      for (const subscriber of subscribers) subscriber.onDisconnect();
    });
    try {
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      client.release(error);
      throw error;
    }
    return client;
  }

  return {
    /**
     * Resolves once events are being received. Aborting `signal` unsubscribes.
     * @param {{ topics: string[], onEvent: (event: object) => void, onDisconnect: () => void }} subscriber
     */
    async subscribe(subscriber, signal) {
      if (!connection?.subscribers.size) connection = openConnection();
      const { subscribers, client: pendingClient } = connection;
      subscribers.add(subscriber);

      let client;
      try {
        client = await pendingClient;
      } catch (error) {
        subscribers.delete(subscriber);
        throw error;
      }

      function unsubscribe() {
        subscribers.delete(subscriber);
        // Discarded rather than returned to the pool, where it would keep listening.
        if (subscribers.size === 0) client.release(true);
      }
      if (signal.aborted) unsubscribe();
      else signal.addEventListener('abort', unsubscribe);
    },
  };
}

function dispatchEvents(subscribers, { topic, events }) {
  for (const subscriber of subscribers) {
    if (subscriber.topics.includes(topic)) events.forEach(subscriber.onEvent);
  }
}
