import { readServerConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const config = readServerConfig();
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer({ config, logger, clock: { now: Date.now } });

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.on(signal, server.stop);
}
logger.info({ host: config.HOST, port: server.port }, 'listening');
