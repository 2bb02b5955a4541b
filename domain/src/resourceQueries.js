import { RESOURCE_DEFINITIONS } from './resources.js';

/** The route names. */
export const RESOURCES = Object.keys(RESOURCE_DEFINITIONS);

/** A first sync is complete once these are downloaded. */
export const REQUIRED_RESOURCES = RESOURCES.filter((resource) => !RESOURCE_DEFINITIONS[resource].isOptional);

export function isCatalogResource(resource) {
  return RESOURCE_DEFINITIONS[resource].isCatalog ?? false;
}

export function isPerUserResource(resource) {
  return RESOURCE_DEFINITIONS[resource].isPerUser ?? false;
}

/** @returns {string[]} the resources whose records can have the parent that `parentField` names */
export function listChildResources(parentField) {
  return RESOURCES.filter((resource) => RESOURCE_DEFINITIONS[resource].parentFields?.includes(parentField));
}

/** @returns {{ field: string, resource: string, id: string }[]} the references that are set in `values` */
export function listReferences(resource, values) {
  return listSetReferences(RESOURCE_DEFINITIONS[resource].references, values);
}

export function listWeakReferences(resource, values) {
  return listSetReferences(RESOURCE_DEFINITIONS[resource].weakReferences, values);
}

function listSetReferences(references = {}, values = {}) {
  return Object.entries(references)
    .filter(([field]) => values[field])
    .map(([field, referencedResource]) => ({ field, resource: referencedResource, id: values[field] }));
}

export function getParentId(resource, record) {
  return record[RESOURCE_DEFINITIONS[resource].parentFields.find((field) => record[field])];
}

/** @returns {object} what a record that `userId` creates has, unless its creation says otherwise */
export function getInitialValues(resource, userId) {
  const { defaults, authorField } = RESOURCE_DEFINITIONS[resource];
  return { ...defaults, ...(authorField && { [authorField]: userId }) };
}
