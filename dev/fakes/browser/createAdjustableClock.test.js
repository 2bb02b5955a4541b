import { createSettingsStore } from '../createSettingsStore';
import { createAdjustableClock } from './createAdjustableClock';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('keeps its offset in the settings, which survive a reload', async () => {
  const settings = createSettingsStore();

  await createAdjustableClock(settings).advance(60_000);

  expect(createAdjustableClock(settings).now()).toBe(60_000);
});

it('fires the due timers in order, once, when it advances', async () => {
  const clock = createAdjustableClock(createSettingsStore());
  const firedDelays = [];
  [30_000, 5000].forEach((delayMs) => clock.setTimeout(() => firedDelays.push(delayMs), delayMs));

  await clock.advance(60_000);
  jest.runAllTimers();

  expect(firedDelays).toEqual([5000, 30_000]);
});

it('shortens a timer that is not yet due', async () => {
  const clock = createAdjustableClock(createSettingsStore());
  const callback = jest.fn();
  clock.setTimeout(callback, 120_000);

  await clock.advance(119_000);
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});
