import { expect } from '@playwright/test';

/** Polls the server's records of `resource` until the chained matcher passes. */
export function pollRecords(desk, resource) {
  return expect.poll(() => desk.manager.api.listRecords(resource));
}
