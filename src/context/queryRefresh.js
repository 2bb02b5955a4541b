import debounce from 'lodash.debounce';

// The first change reaches the screen at once, and a burst of them causes a few reads a second.
const REFRESH_DELAY_MS = 40;
const MAX_REFRESH_DELAY_MS = 250;

// About ten detail screens' worth of results that no mounted screen uses.
const MAX_RETAINED_QUERY_COUNT = 60;

/**
 * Reads mounted queries again when their resources change. A retained query that nothing observes is removed instead,
 * and at once, so that no screen opens on an outdated result.
 * @returns {() => void} stops doing so
 */
export function refreshQueriesOnChange(queryClient, workspace, refreshPause) {
  const queryCache = queryClient.getQueryCache();
  let changedResources = new Set();

  function refreshQueries() {
    if (refreshPause?.isActive()) return;
    const resources = changedResources;
    changedResources = new Set();
    const predicate = (query) => dependsOnAny(query, resources);
    // Invalidation does not restart a query's first read, which may have begun before the change.
    queryClient.cancelQueries({ predicate });
    queryClient.invalidateQueries({ predicate });
  }

  function isCurrent(query) {
    return query.state.status !== 'error' && !query.state.isInvalidated && !dependsOnAny(query, changedResources);
  }

  function pruneRetainedQueries() {
    const queries = queryCache.getAll().filter(isUnobservedAndRetained);
    const keptQueries = new Set(queries.filter(isCurrent).slice(-MAX_RETAINED_QUERY_COUNT));
    queries.filter((query) => !keptQueries.has(query)).forEach((query) => queryCache.remove(query));
  }

  const scheduleRefresh = debounce(refreshQueries, REFRESH_DELAY_MS, { leading: true, maxWait: MAX_REFRESH_DELAY_MS });
  const unsubscribeFunctions = [
    workspace.records.subscribe((resources) => {
      resources.forEach((resource) => changedResources.add(resource));
      pruneRetainedQueries();
      scheduleRefresh();
    }),
    queryCache.subscribe(({ type, action, query }) => {
      const isReleasedOrPrefetched = type === 'observerRemoved' || action?.type === 'success';
      if (isReleasedOrPrefetched && isUnobservedAndRetained(query)) pruneRetainedQueries();
    }),
    refreshPause?.subscribe(() => {
      if (changedResources.size > 0) scheduleRefresh();
    }),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    scheduleRefresh.cancel();
  };
}

function isUnobservedAndRetained(query) {
  return Boolean(query.meta?.isRetained) && query.getObserversCount() === 0;
}

function dependsOnAny(query, resources) {
  // Any read may use `workspace.desk`, which follows the desk's settings.
  return query.meta?.resources.some((resource) => resources.has(resource) || resources.has('desk-settings')) ?? false;
}
