import { expect, it } from 'vitest';
import {
  createRecord,
  createTicket,
  createVisit,
  patchRecord,
  postRecord,
  postVisitAction,
} from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const FUTURE_START = '2027-12-12T09:00:00.000Z';

const server = setUpTestServer();

async function setUpTicket() {
  const { technician } = await createTeam(server);
  return { technician, ticketId: (await createTicket(technician)).id };
}

/** Stores what release 1.0 accepted. */
async function setUpStoredFutureEntry() {
  const { technician, ticketId } = await setUpTicket();
  const { id } = await createRecord(technician, 'time-entries', { ticketId });
  await server.pool.query('UPDATE time_entries SET start = $2 WHERE id = $1', [id, FUTURE_START]);
  return { technician, ticketId, id };
}

it('refuses a time entry that starts eleven months ahead', async () => {
  const { technician, ticketId } = await setUpTicket();

  const { body } = await postRecord(technician, 'time-entries', { ticketId, start: FUTURE_START });

  expect(body).toMatchObject({ status: 400, code: 'validation_failed', errors: [{ field: 'start' }] });
});

it('accepts a time entry from a phone whose clock is 26 hours fast', async () => {
  const { technician, ticketId } = await setUpTicket();

  const { status } = await postRecord(technician, 'time-entries', { ticketId, start: '2027-01-13T14:00:00.000Z' });

  expect(status).toBe(201);
});

it('refuses to move a time entry into the future', async () => {
  const { technician, ticketId } = await setUpTicket();
  const { id } = await createRecord(technician, 'time-entries', { ticketId });

  expect((await patchRecord(technician, 'time-entries', id, { start: FUTURE_START })).status).toBe(400);
});

it.each([{ note: 'Checked the router' }, { start: '2027-01-12T09:00:00.000Z' }])(
  'accepts the edit %j of a stored entry that starts in the future',
  async (changes) => {
    const { technician, id } = await setUpStoredFutureEntry();

    expect((await patchRecord(technician, 'time-entries', id, changes)).body).toMatchObject(changes);
  },
);

it('answers a repeated creation of such an entry as a duplicate', async () => {
  const { technician, ticketId, id } = await setUpStoredFutureEntry();

  const { body } = await postRecord(technician, 'time-entries', { id, ticketId, start: FUTURE_START });

  expect(body.code).toBe('duplicate_id');
});

it('completes a visit that a phone with a wrong date has timed', async () => {
  const { technician } = await createTeam(server);
  const visit = await createVisit(technician, { status: 'travelling' });
  await postVisitAction(technician, visit, 'arrive', { occurredAt: FUTURE_START });

  const { body } = await postVisitAction(technician, visit, 'complete', { occurredAt: '2027-12-12T10:00:00.000Z' });

  expect(body.relatedRecords['time-entries']).toMatchObject([{ start: FUTURE_START, minutes: 60 }]);
});
