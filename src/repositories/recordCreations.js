/**
 * Calls `listener` with the fields of each record of `resource` that the user creates from now on.
 * @returns {() => void} unsubscribes
 */
export function subscribeToCreations({ queue }, resource, listener) {
  // The queue reports an operation again when it is delivered or refused.
  const knownIds = new Set(queue.listOperations().map(({ id }) => id));

  return queue.subscribe((operations) => {
    for (const operation of operations) {
      if (operation.kind !== 'create' || operation.resource !== resource || knownIds.has(operation.id)) continue;
      knownIds.add(operation.id);
      listener({ ...operation.payload, id: operation.recordId });
    }
  });
}
