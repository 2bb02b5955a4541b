import { createFakePushGateway } from '../createFakePushGateway';

/** Returns a PushGateway that delivers the messages of `pushGateway` and those passed to its own `emitMessage`. */
export function addTestMessages(pushGateway) {
  const fakeGateway = createFakePushGateway();
  pushGateway.onMessage(fakeGateway.emitMessage);

  return {
    ...fakeGateway,
    register(options) {
      fakeGateway.register(options);
      return pushGateway.register(options);
    },
    unregister() {
      fakeGateway.unregister();
      pushGateway.unregister();
    },
  };
}
