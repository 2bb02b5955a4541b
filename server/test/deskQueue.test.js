import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDeskQueue } from '../src/capacity/deskQueue.js';

const LIMITS = { deskConcurrency: 1, totalConcurrency: 2, maxWaitingCount: 2, waitTimeoutMs: 5000 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Enqueues work that runs until `finish`. `state` is waiting, running, done or a problem code. */
function addWork(queue, deskId, signal) {
  const work = { state: 'waiting' };
  function runUntilFinished() {
    work.state = 'running';
    return new Promise((resolve) => Object.assign(work, { finish: resolve }));
  }
  queue.runWork(deskId, runUntilFinished, signal).then(
    () => Object.assign(work, { state: 'done' }),
    (error) => Object.assign(work, { state: error.code }),
  );
  return work;
}

function addWorkFor(deskIds) {
  const queue = createDeskQueue('writes', LIMITS);
  return { queue, works: deskIds.map((deskId) => addWork(queue, deskId)) };
}

async function getStatesAfter(elapsedMs, works) {
  await vi.advanceTimersByTimeAsync(elapsedMs);
  return works.map(({ state }) => state);
}

it("starts another desk's work ahead of a desk's backlog", async () => {
  const { works } = addWorkFor(['a', 'a', 'a', 'b']);

  expect(await getStatesAfter(0, works)).toEqual(['running', 'waiting', 'waiting', 'running']);
});

it('gives a freed slot to the desk that has waited for one', async () => {
  const { works } = addWorkFor(['a', 'a', 'b', 'c']);

  works[0].finish();

  expect(await getStatesAfter(0, works)).toEqual(['done', 'waiting', 'running', 'running']);
});

it('refuses work at once when maxWaitingCount of its desk are waiting', async () => {
  const { works } = addWorkFor(['a', 'a', 'a', 'a']);

  expect(await getStatesAfter(0, works)).toEqual(['running', 'waiting', 'waiting', 'desk_busy']);
});

it('ends a wait after waitTimeoutMs, with the code of the limit that caused it', async () => {
  const { works } = addWorkFor(['a', 'a', 'b', 'c']);

  expect(await getStatesAfter(5000, works)).toEqual(['running', 'desk_busy', 'running', 'server_busy']);
});

it('ends only the wait when the signal aborts, and keeps the slot of running work', async () => {
  const queue = createDeskQueue('images', LIMITS);
  const controller = new AbortController();
  const works = [addWork(queue, 'a', controller.signal), addWork(queue, 'a', controller.signal), addWork(queue, 'a')];

  controller.abort();

  expect(await getStatesAfter(0, works)).toEqual(['running', 'desk_busy', 'waiting']);
});

it('keeps the limit of a desk after one of its waits has ended', async () => {
  const { queue, works } = addWorkFor(['a', 'a']);
  await vi.advanceTimersByTimeAsync(5000);

  works.push(addWork(queue, 'a'));

  expect(await getStatesAfter(0, works)).toEqual(['running', 'desk_busy', 'waiting']);
});

it('frees the slot of work that fails', async () => {
  const queue = createDeskQueue('writes', LIMITS);
  await expect(queue.runWork('a', () => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await getStatesAfter(0, [addWork(queue, 'a')])).toEqual(['running']);
});
