import { describe, expect, it } from 'vitest';
import { createRecord, createTicket, createVisit, getInstant, uploadImage, WORK_SUMMARY } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

// Release 1.0 stored these values. They are outside openapi.yaml, so the requests here bypass the validating client.

const server = setUpTestServer();

async function sendUnchecked({ url, deskId, sessionToken }, method, path, body) {
  const response = await fetch(`${url}/desks/${deskId}/${path}`, {
    method,
    headers: { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

describe.each([
  ['planned_start', 'plannedStart', '1899-12-31T23:00:00.000Z'],
  ['planned_end', 'plannedEnd', '3000-01-01T00:30:00.000Z'],
])('a visit whose %s is outside 1900 to 2999', (column, field, instant) => {
  async function storeVisit() {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician);
    await server.pool.query(`UPDATE visits SET ${column} = $1 WHERE id = $2`, [instant, id]);
    const sendPatch = (changes) =>
      sendUnchecked(technician, 'PATCH', `visits/${id}`, { ...changes, updatedAt: getInstant('10:00') });
    return { technician, sendPatch };
  }

  it('is listed', async () => {
    const { technician } = await storeVisit();

    expect((await sendUnchecked(technician, 'GET', 'visits')).items).toMatchObject([{ [field]: instant }]);
  });

  it('accepts an edit of another field', async () => {
    const { sendPatch } = await storeVisit();

    expect(await sendPatch({ notes: 'Rear door' })).toMatchObject({ notes: 'Rear door', [field]: instant });
  });

  it('accepts a correction that is made on top of that value', async () => {
    const { sendPatch } = await storeVisit();

    const visit = await sendPatch({ [field]: getInstant('09:30'), baseValues: { [field]: instant } });

    expect(visit[field]).toBe('2027-01-12T09:30:00.000Z');
  });
});

describe('a signature with an impossible instant in its summary', () => {
  const workSummary = {
    ...WORK_SUMMARY,
    timeEntries: [{ memberName: '', start: '2027-01-01T24:59:00+01:00', minutes: 1e21 }],
  };

  async function storeSignature() {
    const { technician } = await createTeam(server);
    const ticket = await createTicket(technician, { status: 'in_progress' });
    const imageKey = await uploadImage(technician);
    await server.pool.query(
      `WITH signature AS (
         INSERT INTO signatures
           (id, desk_id, ticket_id, user_id, signer_name, image_key, work_summary, signed_at, updated_at, changed_at)
         VALUES (gen_random_uuid(), $1, $2, $3, 'Pat Kim', $4, $5, $6, $6, $6) RETURNING id)
       UPDATE tickets SET signature_id = (SELECT id FROM signature) WHERE id = $2`,
      [technician.deskId, ticket.id, technician.userId, imageKey, workSummary, getInstant('08:00')],
    );
    return { technician, ticket, imageKey };
  }

  it('is listed as it was signed', async () => {
    const { technician } = await storeSignature();

    expect((await sendUnchecked(technician, 'GET', 'signatures')).items).toMatchObject([{ workSummary }]);
  });

  it('does not keep its ticket from being signed again', async () => {
    const { technician, ticket, imageKey } = await storeSignature();

    const signature = await createRecord(technician, 'signatures', { ticketId: ticket.id, imageKey });

    expect((await technician.get('tickets')).body.items).toMatchObject([{ signatureId: signature.id }]);
  });
});
