import { expect, it, vi } from 'vitest';
import { createBatchLoader } from '../src/database/batchLoader.js';

it('loads the distinct keys of one turn in one call', async () => {
  const loadAll = vi.fn(async () => new Map([['a', 1]]));
  const load = createBatchLoader(loadAll);

  expect(await Promise.all([load('a'), load('b'), load('a')])).toEqual([1, undefined, 1]);
  expect(loadAll.mock.calls).toEqual([[['a', 'b']]]);
});

it('does not answer a lookup from a call that started before it', async () => {
  let laterLookup;
  const loadAll = vi.fn(async () => new Map([['a', 'removed']]));
  const load = createBatchLoader(loadAll);
  loadAll.mockImplementationOnce(async () => {
    laterLookup = load('a');
    return new Map([['a', 'active']]);
  });

  expect([await load('a'), await laterLookup]).toEqual(['active', 'removed']);
});

it('rejects the lookups of a failed call, and starts the next batch anew', async () => {
  const loadAll = vi.fn(async () => new Map([['a', 1]])).mockRejectedValueOnce(new Error('connection lost'));
  const load = createBatchLoader(loadAll);

  await expect(load('a')).rejects.toThrow('connection lost');
  expect(await load('a')).toBe(1);
});
