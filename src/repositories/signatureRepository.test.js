import { createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildComment,
  buildCost,
  buildDeskSettings,
  buildSite,
  buildTask,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  MANAGER,
} from '../../dev/testing/recordFactories';
import { IMAGE_BASE64 } from '../../dev/testing/testImages';
import { createCost, deleteCost } from './costRepository';
import { readImageBase64 } from './mediaRepository';
import {
  findOutdatedSignature,
  getSignOffDraft,
  listSignatures,
  signOffTicket,
  startSignOff,
} from './signatureRepository';
import { updateTicket } from './ticketRepository';

const TICKET = buildTicket({ status: 'in_progress' });
const ticketId = TICKET.id;
const SIGNATURE = { signerName: 'Jordan Ellis', imageBase64: IMAGE_BASE64 };

function openPhone({ records, ...options } = {}) {
  return openTestPhone({ records: { tickets: [TICKET], ...records }, ...options });
}

async function readSummary(records) {
  const { workspace } = await openPhone({ records });
  return (await getSignOffDraft(workspace, ticketId)).workSummary;
}

async function takeSignOff(phone, signerName = SIGNATURE.signerName) {
  const draft = await startSignOff(phone.workspace, ticketId);
  const signatureId = await signOffTicket(phone.workspace, draft, { ...SIGNATURE, signerName });
  await phone.waitUntilIdle();
  return signatureId;
}

describe('getSignOffDraft', () => {
  it('lists only done tasks', async () => {
    const tasks = [buildTask({ ticketId, text: 'Test print', done: true }), buildTask({ ticketId })];

    expect((await readSummary({ tasks })).tasks).toEqual([{ text: 'Test print' }]);
  });

  it('lists only public comments, with their photos', async () => {
    const photoKeys = ['f0000000-0000-4000-8000-000000000001'];
    const publicComment = buildComment({ ticketId, authorId: MANAGER.id, body: 'Fixed.', internal: false, photoKeys });

    expect((await readSummary({ comments: [publicComment, buildComment({ ticketId })] })).comments).toEqual([
      { authorName: 'Maya Reyes', body: 'Fixed.', createdAt: '2027-01-11T09:00:00.000Z', photoKeys },
    ]);
  });

  it("has the desk's letterhead, and none of its other settings", async () => {
    const settings = buildDeskSettings({
      phone: '2916 0100',
      email: 'desk@example.com',
      timeZone: 'America/Montevideo',
    });

    const { letterhead } = await readSummary({ 'desk-settings': [settings] });

    expect(letterhead).toEqual({ phone: '2916 0100', email: 'desk@example.com', address: null, logoKey: null });
  });

  it("names a visit's site, without its access notes", async () => {
    const site = buildSite({ name: 'Annex', address: 'Rimac 1542', accessNotes: 'Gate code 4471' });
    const visits = [buildVisit({ ticketId, status: 'completed', siteId: site.id, address: site.address })];

    const summary = await readSummary({ sites: [site], visits });

    expect(summary).toMatchObject({ siteNames: ['Annex'], siteAddresses: ['Rimac 1542'] });
    expect(JSON.stringify(summary)).not.toContain('Gate code');
  });

  it("omits a time entry's note and billable flag", async () => {
    const timeEntry = buildTimeEntry({ ticketId, note: 'Waited for the customer', billable: false });

    expect((await readSummary({ 'time-entries': [timeEntry] })).timeEntries).toEqual([
      { memberName: 'Sam Okoro', start: '2027-01-11T09:00:00.000Z', minutes: 30 },
    ]);
  });

  it('counts each entry of the ticket and its visits once, and no other', async () => {
    const [visit, otherVisit] = [buildVisit({ ticketId }), buildVisit()];
    const parents = [{ ticketId }, { ticketId, visitId: visit.id }, { visitId: otherVisit.id }];

    const summary = await readSummary({
      visits: [visit, otherVisit],
      'time-entries': parents.map((parent) => buildTimeEntry({ ...parent, minutes: 20 })),
      costs: parents.map((parent) => buildCost({ ...parent, quantity: '0.5', unitPrice: '2.01' })),
    });

    expect(summary).toMatchObject({ totalMinutes: 40, costTotal: '2.02' });
  });

  it("totals the costs as their lines show them, in the currency's unit", async () => {
    const costs = [1, 2].map(() => buildCost({ ticketId, quantity: '2.5', unitPrice: '1999' }));
    const { workspace } = await openPhone({ records: { costs }, desk: { currency: 'CLP' } });

    const { workSummary } = await getSignOffDraft(workspace, ticketId);

    expect(workSummary).toMatchObject({ costs: [{ total: '4998.00' }, { total: '4998.00' }], costTotal: '9996.00' });
  });
});

describe('leaving out', () => {
  const photoKeys = [1, 2].map((number) => `f0000000-0000-4000-8000-00000000000${number}`);
  const comments = [
    buildComment({ ticketId, body: 'New fan.', internal: false, photoKeys }),
    buildComment({ ticketId, body: 'They never pay on time.', internal: false }),
  ];
  const excludedIds = [photoKeys[0], comments[1].id];

  it('takes the snapshot without the excluded comment and photo', async () => {
    const { workspace } = await openPhone({ records: { comments } });

    const { workSummary } = await startSignOff(workspace, ticketId, { excludedIds });

    expect(workSummary.comments).toMatchObject([{ body: 'New fan.', photoKeys: [photoKeys[1]] }]);
  });

  it('finds what the latest signature left out', async () => {
    const { workspace } = await openPhone({ records: { comments }, isOnline: false });
    await signOffTicket(workspace, await startSignOff(workspace, ticketId, { excludedIds }), SIGNATURE);

    const { earlierExcludedIds } = await getSignOffDraft(workspace, ticketId);

    expect(new Set(earlierExcludedIds)).toEqual(new Set(excludedIds));
  });
});

describe('findOutdatedSignature', () => {
  async function openPhoneWithSignature() {
    const cost = buildCost({ ticketId });
    const phone = await openPhone({ records: { costs: [cost] } });
    await takeSignOff(phone);
    return { phone, cost };
  }

  it('finds nothing while the costs are not downloaded', async () => {
    const { phone } = await openPhoneWithSignature();
    phone.network.failRequests('GET /costs');
    await phone.workspace.sync.downloadAgain();

    expect(await findOutdatedSignature(phone.workspace, ticketId)).toBeNull();
  });

  it('finds nothing once the ticket is reopened', async () => {
    const { phone, cost } = await openPhoneWithSignature();
    await deleteCost(phone.workspace, cost);
    await updateTicket(phone.workspace, phone.backend.findRecord('tickets', ticketId), { status: 'open' });

    expect(await findOutdatedSignature(phone.workspace, ticketId)).toBeNull();
  });

  it("finds a cost that was added to one of the ticket's visits", async () => {
    const visit = buildVisit({ ticketId, status: 'completed' });
    const phone = await openPhone({ records: { visits: [visit] } });
    await takeSignOff(phone);

    await createCost(phone.workspace, { visitId: visit.id }, { description: 'Cable', quantity: '1', unitPrice: '10' });

    const { changes } = await findOutdatedSignature(phone.workspace, ticketId);
    expect(changes).toMatchObject([{ kind: 'cost', current: { description: 'Cable' } }]);
  });
});

describe('startSignOff', () => {
  it.each([
    ['new', 'in_progress'],
    ['open', 'in_progress'],
    ['on_hold', 'on_hold'],
  ])('leaves a ticket of status %s with status %s', async (status, expectedStatus) => {
    const { phone, ticket } = await openPhoneWithTicket({ ticket: { status } });

    await startSignOff(phone.workspace, ticket.id);
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('tickets', ticket.id).status).toBe(expectedStatus);
  });

  it.each([
    ['resolved', 'invalid_ticket_transition'],
    ['closed', 'ticket_closed'],
  ])('rejects a ticket of status %s with %s', async (status, code) => {
    const { phone, ticket } = await openPhoneWithTicket({ ticket: { status } });

    await expect(startSignOff(phone.workspace, ticket.id)).rejects.toMatchObject({ code });
  });

  it('rejects while the costs are not downloaded', async () => {
    const phone = await openPhone({ records: { costs: [buildCost({ ticketId })] } });
    phone.network.failRequests('GET /costs');
    await phone.workspace.sync.downloadAgain();

    await expect(startSignOff(phone.workspace, ticketId)).rejects.toMatchObject({ code: 'download_incomplete' });
  });

  it('rejects a summary that exceeds the request limit', async () => {
    const comments = Array.from({ length: 110 }, () =>
      buildComment({ ticketId, internal: false, body: 'ñ'.repeat(5000) }),
    );
    const phone = await openPhone({ records: { comments } });

    await expect(startSignOff(phone.workspace, ticketId)).rejects.toMatchObject({ code: 'summary_too_large' });
  });
});

describe('signOffTicket', () => {
  it('resolves the ticket with its signature', async () => {
    const phone = await openPhone();

    const signatureId = await takeSignOff(phone);

    expect(phone.backend.findRecord('tickets', ticketId)).toMatchObject({ status: 'resolved', signatureId });
  });

  it('delivers a summary with a comment that release 1.0 stored in the year 1899', async () => {
    const comments = [buildComment({ ticketId, internal: false, createdAt: '1899-12-31T23:00:00.000Z' })];
    const phone = await openPhone({ records: { comments } });

    await takeSignOff(phone);

    expect(phone.backend.listRecords('signatures')).toMatchObject([
      { workSummary: { comments: [{ body: 'Checked the cabling.' }] } },
    ]);
  });

  it('keeps an offline signature and its image across a restart', async () => {
    const phone = await openPhone({ isOnline: false });
    await takeSignOff(phone);

    const { workspace } = await phone.restart();

    const [signature] = await listSignatures(workspace, ticketId);
    expect(signature).toMatchObject({ signerName: 'Jordan Ellis', syncState: 'pending' });
    expect(await readImageBase64(workspace, signature.imageKey, 'signature')).toBe(IMAGE_BASE64);
  });

  it('leaves the ticket unchanged when the operation cannot be stored', async () => {
    const keyValueStorage = createInterruptibleStorage();
    const phone = await openPhone({ services: { keyValueStorage } });
    keyValueStorage.failWrites();

    await expect(takeSignOff(phone)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(await phone.workspace.records.getRecord('tickets', ticketId)).toMatchObject({ status: 'in_progress' });
  });

  it('keeps a signature whose ticket another member signed off meanwhile', async () => {
    const phone = await openPhone();
    const draft = await startSignOff(phone.workspace, ticketId);
    await takeSignOff(await openTestPhone({ backend: phone.backend, member: MANAGER }), 'Ana Silva');
    await phone.syncNow();
    await phone.services.clock.advance(1000);

    await signOffTicket(phone.workspace, draft, SIGNATURE);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('signatures')).toMatchObject([{ signerName: 'Ana Silva' }]);
    expect(await listSignatures(phone.workspace, ticketId)).toMatchObject([
      { signerName: 'Jordan Ellis', syncState: 'failed' },
      { signerName: 'Ana Silva' },
    ]);
  });

  it('replaces signatureId and keeps the earlier signature after a reopen', async () => {
    const phone = await openPhone();
    await takeSignOff(phone, 'Ana Silva');
    await phone.services.clock.advance(1000);
    await updateTicket(phone.workspace, phone.backend.findRecord('tickets', ticketId), { status: 'open' });

    const signatureId = await takeSignOff(phone);

    expect(phone.backend.findRecord('tickets', ticketId)).toMatchObject({ status: 'resolved', signatureId });
    expect(await listSignatures(phone.workspace, ticketId)).toMatchObject([
      { signerName: 'Jordan Ellis' },
      { signerName: 'Ana Silva' },
    ]);
  });
});
