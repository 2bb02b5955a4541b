import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createEmitter } from '@services/emitter';
import { refreshQueriesOnChange } from './queryRefresh';

function setUpQueries({ isPaused = false } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  const changes = createEmitter();
  const refreshPause = { isActive: () => isPaused, subscribe: () => () => {} };
  refreshQueriesOnChange(queryClient, { records: changes }, refreshPause);

  /** @returns {() => void} unmounts the query */
  function mountQuery(name, options) {
    const meta = { resources: ['tasks'], isRetained: true };
    const observer = new QueryObserver(queryClient, { queryKey: [name], initialData: 'result', meta, ...options });
    return observer.subscribe(() => {});
  }

  return { mountQuery, emitChange: changes.emit, getResult: (name) => queryClient.getQueryData([name]) };
}

describe('a retained result', () => {
  it('outlasts its screen and a change to another resource', () => {
    const { mountQuery, emitChange, getResult } = setUpQueries();
    mountQuery('first')();

    emitChange(['costs']);

    expect(getResult('first')).toBe('result');
  });

  it('is removed by a change to its resource, also while the refresh is debounced', () => {
    const { mountQuery, emitChange, getResult } = setUpQueries();
    mountQuery('first')();

    emitChange(['costs']);
    emitChange(['tasks']);

    expect(getResult('first')).toBeUndefined();
  });

  it.each([
    ['has not been read again', false],
    ['waits for a paused refresh', true],
  ])('is removed with its screen when it %s after a change', (_, isPaused) => {
    const { mountQuery, emitChange, getResult } = setUpQueries({ isPaused });
    const unmountQuery = mountQuery('first', { enabled: false });

    emitChange(['tasks']);
    unmountQuery();

    expect(getResult('first')).toBeUndefined();
  });

  it('is removed when 60 newer ones are retained', () => {
    const { mountQuery, getResult } = setUpQueries();

    for (let index = 0; index <= 60; index += 1) mountQuery(index)();

    expect([getResult(0), getResult(1)]).toEqual([undefined, 'result']);
  });
});
