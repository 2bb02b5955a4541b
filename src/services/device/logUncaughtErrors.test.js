import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { createLogger } from '../logging/createLogger';
import { logUncaughtErrors } from './logUncaughtErrors';

const { ErrorUtils } = globalThis;
const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  delete globalThis.HermesInternal;
});

it('stores a fatal error before the default handler ends the process', async () => {
  const services = createInMemoryServices();
  const entriesAfterRestart = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(createLogger(services).readEntries()));
  });
  logUncaughtErrors(createLogger(services));

  ErrorUtils.reportFatalError(new TypeError('visit is null'));

  expect(await entriesAfterRestart).toMatchObject([{ message: 'fatal error', error: { name: 'TypeError' } }]);
});

it('logs an unhandled rejection that Hermes reports', async () => {
  const { logger } = createInMemoryServices();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  logUncaughtErrors(logger);

  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, new RangeError('invalid time value'));

  expect(await logger.readEntries()).toMatchObject([{ message: 'unhandled rejection', error: { name: 'RangeError' } }]);
});
