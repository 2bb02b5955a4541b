import { createEmitter } from '@services/emitter';

/** A PushGateway without a connection: `emitMessage` delivers a test message while the gateway is registered. */
export function createFakePushGateway() {
  const handlers = createEmitter();
  let registration = null;

  async function register(options) {
    registration = options;
    return `http://localhost${options.path}`;
  }

  function unregister() {
    registration = null;
  }

  function emitMessage(message) {
    if (registration) handlers.emit(message);
  }

  return { register, unregister, onMessage: handlers.subscribe, emitMessage, getRegistration: () => registration };
}
