/**
 * How each resource is spread over storage keys. A child resource is partitioned by its parent, so that one ticket's
 * or visit's records load without the rest. Changing a row of this table requires a new CACHE_FORMAT_VERSION.
 */
const PARTITIONING = {
  members: { partitionCount: 1 },
  'saved-filters': { partitionCount: 1 },
  conflicts: { partitionCount: 1 },
  customers: { partitionCount: 8 },
  contacts: { partitionCount: 8 },
  contracts: { partitionCount: 4 },
  visits: { partitionCount: 64 },
  tickets: { partitionCount: 128 },
  tasks: { partitionCount: 256, isChild: true },
  comments: { partitionCount: 512, isChild: true },
  'time-entries': { partitionCount: 256, isChild: true },
  costs: { partitionCount: 256, isChild: true },
  signatures: { partitionCount: 256, isChild: true },
};

export function isChildResource(resource) {
  return PARTITIONING[resource].isChild ?? false;
}

/** A visit can gain a ticket later, so the visit is the parent of its entries: a record's parent never changes. */
export function getParentId(record) {
  return record.visitId ?? record.ticketId;
}

/** @returns {string} the id that decides the record's partition */
export function getPartitionId(resource, record) {
  return isChildResource(resource) ? getParentId(record) : record.id;
}

export function getPartitionIndex(resource, partitionId) {
  let hash = 0;
  for (let index = 0; index < partitionId.length; index += 1) {
    hash = (hash * 31 + partitionId.charCodeAt(index)) >>> 0;
  }
  return hash % PARTITIONING[resource].partitionCount;
}

export function listPartitionIndexes(resource) {
  return Array.from({ length: PARTITIONING[resource].partitionCount }, (_, index) => index);
}
