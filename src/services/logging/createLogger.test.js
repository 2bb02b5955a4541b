import { createManualClock } from '../../../dev/fakes/createManualClock';
import { corruptValues, createInterruptibleStorage } from '../../../dev/testing/interruptibleStorage';
import { createLogger } from './createLogger';

function setUpLogger() {
  const services = { keyValueStorage: createInterruptibleStorage(), clock: createManualClock() };
  return { ...services, logger: createLogger(services), restartLogger: () => createLogger(services) };
}

async function listMessages(logger) {
  return (await logger.readEntries()).map(({ message }) => message);
}

it('records the level, the message, the error and the time', async () => {
  const { logger } = setUpLogger();

  logger.warn('upload failed', { name: 'ApiError', code: 'timeout' });

  expect(await logger.readEntries()).toEqual([
    {
      level: 'warn',
      message: 'upload failed',
      error: { name: 'ApiError', code: 'timeout' },
      count: 1,
      firstAt: '2027-01-12T09:00:00.000Z',
      lastAt: '2027-01-12T09:00:00.000Z',
    },
  ]);
});

it('appends to the entries of the previous launch', async () => {
  const { logger, clock, restartLogger } = setUpLogger();
  logger.error('first launch');
  await clock.advance(0);

  const nextLogger = restartLogger();
  nextLogger.info('second launch');

  expect(await listMessages(nextLogger)).toEqual(['first launch', 'second launch']);
});

it('keeps the latest 100 entries', async () => {
  const { logger } = setUpLogger();

  for (let status = 1; status <= 150; status += 1) logger.warn('request failed', { status });

  const entries = await logger.readEntries();
  expect([entries.length, entries[0].error.status, entries.at(-1).error.status]).toEqual([100, 51, 150]);
});

it('counts a repeated entry and moves it to the end', async () => {
  const { logger, clock } = setUpLogger();
  logger.warn('download failed');
  logger.error('render failed');
  await clock.advance(60_000);

  logger.warn('download failed');

  expect(await logger.readEntries()).toMatchObject([
    { message: 'render failed', count: 1 },
    { message: 'download failed', count: 2, firstAt: '2027-01-12T09:00:00.000Z', lastAt: '2027-01-12T09:01:00.000Z' },
  ]);
});

it('stores the entries of a failed write with the next one', async () => {
  const { logger, keyValueStorage, clock, restartLogger } = setUpLogger();
  keyValueStorage.failWrites();
  logger.warn('first entry');
  await clock.advance(0);

  keyValueStorage.allowWrites();
  logger.warn('second entry');
  await clock.advance(0);

  expect(await listMessages(restartLogger())).toEqual(['first entry', 'log write failed', 'second entry']);
});

it('replaces an unreadable log', async () => {
  const { logger, keyValueStorage, restartLogger } = setUpLogger();
  logger.warn('first entry');
  await logger.readEntries();
  await corruptValues(keyValueStorage, 'log');

  expect(await listMessages(restartLogger())).toEqual(['log read failed']);
});
