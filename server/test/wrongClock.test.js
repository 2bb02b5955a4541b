import { describe, expect, it } from 'vitest';
import { createRecord, createTicket, getInstant } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const FUTURE_INSTANT = '2027-01-13T14:00:00.000Z';

const server = setUpTestServer();

describe('a write from a phone whose clock is 26 hours fast', () => {
  it.each([
    ['comments', 'createdAt', {}],
    ['costs', 'createdAt', {}],
    ['tasks', 'createdAt', {}],
    ['tasks', 'doneAt', { done: true }],
  ])("stores %s with %s no later than the server's time", async (resource, field, fields) => {
    const { technician } = await createTeam(server);
    const { id: ticketId } = await createTicket(technician);

    const record = await createRecord(technician, resource, { ticketId, ...fields, [field]: FUTURE_INSTANT });

    expect(record[field]).toBe(getInstant('12:00'));
  });
});
