import { readServerConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const config = readServerConfig();
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer({ config, logger, clock: { now: Date.now } });

async function stopAndExit() {
  await server.stop();
  // A connection to a database or mail server that has stopped answering would keep the process alive.
  process.exit();
}

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.on(signal, stopAndExit);
}
logger.info({ host: config.HOST, port: server.port }, 'listening');
