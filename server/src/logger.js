import pino from 'pino';

/** Database and mail errors carry row values and connection details in their other properties. */
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
