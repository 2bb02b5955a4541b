import { expect, it } from 'vitest';
import { OPERATIONS } from './support/openapi.js';
import { createPopulatedDesk, getBodySchema, sendOperation } from './support/operations.js';
import { setUpTestServer } from './support/testServer.js';

const WRITE_OPERATIONS = OPERATIONS.filter(
  (operation) => operation.path.startsWith('/desks/{deskId}') && getBodySchema(operation),
);

const BOUNDARY_VALUES = [null, true, 0, 5e-324, 1e21, '', 'a\0b', "'; --", [null], '2999-12-31T23:59:59.9999Z'];

const server = setUpTestServer();

it.each(WRITE_OPERATIONS)('$method $path returns no 5xx for a boundary value in any field', async (operation) => {
  const desk = await createPopulatedDesk(server);
  const serverErrors = [];

  for (const field of Object.keys(getBodySchema(operation).properties)) {
    for (const value of BOUNDARY_VALUES) {
      const { status } = await sendOperation(desk.manager, operation, desk, { [field]: value });
      if (status >= 500) serverErrors.push({ field, value });
    }
  }

  expect(serverErrors).toEqual([]);
});
