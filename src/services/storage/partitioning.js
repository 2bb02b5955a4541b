import { getParentId, RESOURCE_DEFINITIONS } from '@waydesk/domain';

export function isCachedByParent(resource) {
  return RESOURCE_DEFINITIONS[resource].cache.isByParent ?? false;
}

/** @returns {string} the id that decides the record's partition */
export function getPartitionId(resource, record) {
  return isCachedByParent(resource) ? getParentId(resource, record) : record.id;
}

export function getPartitionIndex(resource, partitionId) {
  let hash = 0;
  for (let index = 0; index < partitionId.length; index += 1) {
    hash = (hash * 31 + partitionId.charCodeAt(index)) >>> 0;
  }
  return hash % RESOURCE_DEFINITIONS[resource].cache.partitionCount;
}

export function listPartitionIndexes(resource) {
  return Array.from({ length: RESOURCE_DEFINITIONS[resource].cache.partitionCount }, (_, index) => index);
}
