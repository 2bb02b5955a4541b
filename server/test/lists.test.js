import { describe, expect, it, onTestFinished } from 'vitest';
import { invalidateCaches } from '../src/admin/desks.js';
import { listRecords } from './support/client.js';
import { runConcurrently, runSequentially } from './support/concurrency.js';
import { createRecord, createTicket, createVisit, getInstant, updateRecord } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function fetchPages(member, resource, { limit = 2000, updatedSince } = {}) {
  const query = new URLSearchParams({ limit, ...(updatedSince && { updatedSince }) });
  const { body: page } = await member.get(`${resource}?${query}`);
  if (!page.hasMore) return [page];
  return [page, ...(await fetchPages(member, resource, { limit, updatedSince: page.nextUpdatedSince }))];
}

it('returns an empty page for an empty desk', async () => {
  const { technician } = await createTeam(server);

  expect((await technician.get('customers')).body).toEqual({
    items: [],
    deletedIds: [],
    deletedParentIds: [],
    nextUpdatedSince: null,
    hasMore: false,
  });
});

it('lists a record exactly as its write returned it', async () => {
  const { technician } = await createTeam(server);
  const visit = await createVisit(technician, {
    status: 'completed',
    notes: '"Café" \\ %s $1 \u{1F527}\n',
    lat: 52.5,
    lng: -0.1,
  });

  expect(await listRecords(technician, 'visits')).toEqual([visit]);
});

it('pages through records that were written in the same millisecond', async () => {
  const { technician } = await createTeam(server);
  await runSequentially(4, (index) => createRecord(technician, 'customers', { name: `Customer ${index}` }));

  const pages = await fetchPages(technician, 'customers', { limit: 2 });

  expect(pages.map((page) => page.items.map((item) => item.name))).toEqual([
    ['Customer 0', 'Customer 1'],
    ['Customer 2', 'Customer 3'],
  ]);
});

it('keeps the cursor when nothing has changed', async () => {
  const { technician } = await createTeam(server);
  const { changedAt } = await createRecord(technician, 'customers');

  expect(await fetchPages(technician, 'customers', { updatedSince: changedAt })).toMatchObject([
    { items: [], nextUpdatedSince: changedAt },
  ]);
});

it('lists an edit that was made yesterday and uploaded today', async () => {
  const { technician } = await createTeam(server);
  const { id, changedAt } = await createRecord(technician, 'customers');

  await updateRecord(technician, 'customers', id, { notes: 'Ring twice', updatedAt: '2027-01-11T09:00:00Z' });

  expect(await fetchPages(technician, 'customers', { updatedSince: changedAt })).toMatchObject([
    { items: [{ notes: 'Ring twice' }] },
  ]);
});

it("keeps changedAt increasing when the server's clock goes back", async () => {
  const { technician } = await createTeam(server);
  const { changedAt } = await createRecord(technician, 'customers');
  server.clock.setTime(getInstant('11:00'));

  const { id } = await createRecord(technician, 'customers');

  expect(await fetchPages(technician, 'customers', { updatedSince: changedAt })).toMatchObject([{ items: [{ id }] }]);
});

it('lists deleted ids with their distinct parents', async () => {
  const { technician } = await createTeam(server);
  const ticket = await createTicket(technician);
  const visit = await createVisit(technician, { ticket });
  const parents = [{ ticketId: ticket.id }, { ticketId: ticket.id }, { visitId: visit.id }];
  const costs = await runSequentially(3, (index) => createRecord(technician, 'costs', parents[index]));
  await runSequentially(3, (index) => technician.delete(`costs/${costs[index].id}`));

  const { body } = await technician.get('costs');

  expect(body.items).toEqual([]);
  expect(body.deletedIds.toSorted()).toEqual(costs.map((cost) => cost.id).toSorted());
  expect(body.deletedParentIds.toSorted()).toEqual([ticket.id, visit.id].toSorted());
});

it('ends a page at about 2 MB', async () => {
  const { technician } = await createTeam(server);
  const { id: customerId } = await createRecord(technician, 'customers');
  await runSequentially(80, () => createTicket(technician, { customerId, description: '語'.repeat(10_000) }));

  const pages = await fetchPages(technician, 'tickets');

  expect(pages.map((page) => page.items.length)).toEqual([69, 11]);
});

it('closes the connection when the query fails after the start of a page was sent', async () => {
  const { desk, technician } = await createTeam(server);
  await runSequentially(40, () => createRecord(technician, 'customers', { notes: 'x'.repeat(5000) }));
  const { id } = await createRecord(technician, 'customers', { name: 'Unreadable' });
  // The view stands in for the table, and divides by zero in the last row.
  await server.pool.query(`
    ALTER TABLE customers RENAME TO stored_customers;
    CREATE VIEW customers AS SELECT id, desk_id, name, address, phone, created_at, updated_at, changed_at, deleted_at,
      left(notes, 5000 / (id <> '${id}')::int) AS notes
    FROM stored_customers`);
  onTestFinished(() => server.pool.query('DROP VIEW customers; ALTER TABLE stored_customers RENAME TO customers'));

  const response = await fetch(`${server.url}/desks/${desk.id}/customers`, {
    headers: { Authorization: `Bearer ${technician.sessionToken}`, 'Accept-Encoding': 'identity' },
  });

  expect(response.status).toBe(200);
  await expect(response.text()).rejects.toThrow('terminated');
});

it('misses no record while others are being written', async () => {
  const { technician, colleague } = await createTeam(server);
  const writes = runConcurrently(30, () => createRecord(colleague, 'customers'));
  const pages = [];
  async function downloadChanges() {
    pages.push(
      ...(await fetchPages(technician, 'customers', { limit: 3, updatedSince: pages.at(-1)?.nextUpdatedSince })),
    );
  }

  await Promise.all([writes, runSequentially(10, downloadChanges)]);
  await downloadChanges();

  expect(pages.flatMap((page) => page.items)).toHaveLength(30);
});

it.for(['gzip', 'br'])('compresses a page with %s', async (encoding) => {
  const { technician } = await createTeam(server);
  await createRecord(technician, 'customers', { notes: 'x'.repeat(2000) });

  const response = await technician.send('get', 'customers', { headers: { 'Accept-Encoding': encoding } });

  expect(response.headers['content-encoding']).toBe(encoding);
});

describe('change-cursors', () => {
  it("reaches a deletion, and equals the last page's cursor", async () => {
    const { technician } = await createTeam(server);
    const { id, changedAt } = await createRecord(technician, 'customers');
    await technician.delete(`customers/${id}`);

    const { cursors } = (await technician.get('change-cursors')).body;

    expect(await fetchPages(technician, 'customers', { updatedSince: changedAt })).toMatchObject([
      { deletedIds: [id], nextUpdatedSince: cursors.customers },
    ]);
  });

  it('has a cacheVersion that phones have not seen after a restore and invalidate-caches', async () => {
    const { desk, technician } = await createTeam(server);
    const {
      rows: [backup],
    } = await server.pool.query('SELECT cache_version, last_changed_at FROM desks WHERE id = $1', [desk.id]);
    const seenVersions = [backup.cache_version];
    await invalidateCaches(server);
    seenVersions.push((await technician.get('change-cursors')).body.cacheVersion);
    await server.pool.query('UPDATE desks SET cache_version = $2, last_changed_at = $3 WHERE id = $1', [
      desk.id,
      ...Object.values(backup),
    ]);

    await invalidateCaches(server);

    expect(seenVersions).not.toContain((await technician.get('change-cursors')).body.cacheVersion);
  });
});
