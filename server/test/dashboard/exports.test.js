import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { updateDeskSettings } from '../../src/desk-settings/rules.js';
import { createRecord, createTicket, createVisit, updateRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer, startLimitedInstance } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

const TYPED_MILEAGE = { mileageKm: 12.3, mileageSource: 'manual', updatedAt: '2027-01-12T11:00:00.000Z' };

function buildPath(query) {
  return `/exports?${new URLSearchParams({ firstDay: '2027-01-11', lastDay: '2027-01-17', ...query })}`;
}

async function getPage(manager, query, options) {
  return (await openDashboard(server, manager, options)).get(buildPath(query));
}

async function downloadRows(manager, query) {
  const { text } = await getPage(manager, { ...query, format: 'csv' });
  return Papa.parse(text, { header: true }).data;
}

async function logTime(member, fields) {
  const ticketId = fields?.ticketId ?? (await createTicket(member)).id;
  return createRecord(member, 'time-entries', { ...fields, ticketId });
}

function saveSettings(desk, values) {
  return updateDeskSettings(server, { deskId: desk.id }, values);
}

describe('the file', () => {
  it('is the same when it is built in a worker thread', async ({ manager }) => {
    await logTime(manager);
    const { url } = await startLimitedInstance(server, { exportSize: { maxInlineRecordCount: 0 } });
    const browser = await openDashboard({ ...server, url }, manager);

    const response = await browser.get(buildPath({ format: 'csv' }));

    expect(response.text).toBe((await getPage(manager, { format: 'csv' })).text);
  });

  it('has a row for each trip, time entry and cost', async ({ desk, manager, technician }) => {
    await saveSettings(desk, { hourlyRate: '60.00', mileageRate: { amount: '0.50', unit: 'km' } });
    const visit = await createVisit(technician, { status: 'completed', ticket: await createTicket(manager) });
    await updateRecord(technician, 'visits', visit.id, TYPED_MILEAGE);
    await createRecord(technician, 'costs', { visitId: visit.id, createdAt: '2027-01-12T09:30:00.000Z' });

    const response = await getPage(manager, { format: 'csv' });

    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename=Work-log_Whole-team_2027-01-11_2027-01-17.csv',
    });
    expect(response.text.split('\r\n').slice(1)).toEqual([
      '2027-01-12,Dana Ruiz,Harbor Dental,1,Trip to site: 12 Pier Road,,,,,12.3,2027-01-12 08:30,2027-01-12 09:00,30,,,6.15,,,,',
      '2027-01-12,Dana Ruiz,Harbor Dental,1,Printer offline,Yes,45,,,,2027-01-12 09:00,2027-01-12 09:45,,,,,45.00,,,',
      '2027-01-12,Dana Ruiz,Harbor Dental,1,Toner,,,,37.50,,,,,3,12.50,,,,,',
    ]);
  });

  it("follows the desk's time zone", async ({ desk, manager }) => {
    await saveSettings(desk, { timeZone: 'America/Montevideo' });
    await logTime(manager, { start: '2027-01-11T02:30:00.000Z', minutes: 10 });
    await logTime(manager, { start: '2027-01-12T02:30:00.000Z', minutes: 60 });

    expect(await downloadRows(manager)).toMatchObject([
      { Date: '2027-01-11', Start: '2027-01-11 23:30', End: '2027-01-12 00:30' },
    ]);
  });

  it.for([
    ['UY', ';', '7,6'],
    ['MX', ',', '7.6'],
  ])(
    "follows the desk's language and unit, and the separators of %s",
    async ([countryCode, delimiter, distance], { desk, manager }) => {
      await saveSettings(desk, { language: 'es', distanceUnit: 'mi', countryCode });
      const visit = await createVisit(manager, { status: 'on_site' });
      await updateRecord(manager, 'visits', visit.id, TYPED_MILEAGE);

      const { text } = await getPage(manager, { format: 'csv' }, { language: 'en' });

      expect(Papa.parse(text, { header: true, delimiter }).data).toMatchObject([{ 'Distancia (mi)': distance }]);
    },
  );

  it('keeps to the chosen person and customer', async ({ manager, technician, colleague }) => {
    const ticket = await createTicket(manager);
    await logTime(technician, { ticketId: ticket.id, note: 'Chosen' });
    await logTime(colleague, { ticketId: ticket.id });
    await logTime(technician);

    const rows = await downloadRows(manager, { userId: technician.userId, customerId: ticket.customerId });

    expect(rows).toMatchObject([{ Description: 'Chosen' }]);
  });

  it("counts a colleague's earlier visit against the included hours", async ({ manager, technician, colleague }) => {
    const ticket = await createTicket(manager);
    await createRecord(manager, 'contracts', { customerId: ticket.customerId, includedHours: 2, hourlyRate: '90.00' });
    const visit = await createVisit(colleague, { customerId: ticket.customerId });
    await createRecord(colleague, 'time-entries', {
      visitId: visit.id,
      start: '2027-01-01T00:00:00.000Z',
      minutes: 100,
    });
    await updateRecord(colleague, 'visits', visit.id, { ticketId: ticket.id });
    await logTime(technician, { ticketId: ticket.id, minutes: 60 });

    expect(await downloadRows(manager, { userId: technician.userId })).toMatchObject([
      { 'Included minutes': '20', 'Labour amount (USD)': '60.00' },
    ]);
  });

  it('finds an overlap with an entry that began before the first day', async ({ manager }) => {
    await logTime(manager, { start: '2027-01-10T23:00:00.000Z', minutes: 60, breakMinutes: 45 });
    await logTime(manager, { start: '2027-01-11T00:30:00.000Z', minutes: 60 });

    expect(await downloadRows(manager)).toMatchObject([{ 'Overlap minutes': '15' }]);
  });

  it('keeps the amount of earlier work when the rate changes', async ({ desk, manager }) => {
    await saveSettings(desk, { hourlyRate: '60.00' });
    await logTime(manager, { start: '2027-01-12T09:00:00.000Z', minutes: 60 });
    await saveSettings(desk, { hourlyRate: '75.00' });
    await logTime(manager, { start: '2027-01-12T13:00:00.000Z', minutes: 60 });

    expect((await downloadRows(manager)).map((row) => row['Labour amount (USD)'])).toEqual(['60.00', '75.00']);
  });

  it("leaves out deleted work and another desk's", async ({ manager }) => {
    await logTime(manager, { note: 'Kept' });
    const deletedEntry = await logTime(manager);
    await manager.delete(`time-entries/${deletedEntry.id}`);
    await logTime((await createTeam(server)).manager);

    expect(await downloadRows(manager)).toMatchObject([{ Description: 'Kept' }]);
  });

  it('is replaced by the page when it would be empty', async ({ manager }) => {
    const response = await getPage(manager, { format: 'csv' });

    expect(response.pageText).toContain('Nothing logged');
  });
});

describe('the page', () => {
  it('opens on the current month', async ({ manager }) => {
    const { text } = await (await openDashboard(server, manager)).get('/exports');

    expect(text.match(/(?<=type="date"[^>]*value=")[^"]*/g)).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('totals each person and the team, with overlapping time once', async ({ manager, technician, colleague }) => {
    await createVisit(technician, { status: 'completed' });
    await logTime(technician, { start: '2027-01-12T09:35:00.000Z', minutes: 30 });
    await logTime(colleague, { minutes: 20 });

    const { pageText } = await getPage(manager);

    expect(pageText).toContain('Dana Ruiz 1 h 15 min 30 min −10 min 1 h 35 min');
    expect(pageText).toContain('Dana Ruiz 0.0 km — $0.00 —');
    expect(pageText).toContain('Whole team 1 h 35 min 30 min −10 min 1 h 55 min');
    expect(pageText).toContain('10 min is logged twice for the same person.');
  });

  it('says that a desk without a time zone uses UTC', async ({ manager }) => {
    expect((await getPage(manager)).pageText).toContain('days and times are in UTC');
  });

  it.for([
    [{ firstDay: '' }, 'Enter a full date.'],
    [{ firstDay: '2027-02-30' }, 'Enter a full date.'],
    [{ lastDay: '0027-01-17' }, 'Enter a full date.'],
    [{ lastDay: '2027-01-10' }, "The last day can't be before the first."],
    [{ userId: 'nobody' }, "That person isn't in this desk."],
  ])('names the fault of %j', async ([query, expectedMessage], { manager }) => {
    const response = await getPage(manager, { ...query, format: 'csv' });

    expect(response).toMatchObject({ status: 422, pageText: expect.stringContaining(expectedMessage) });
  });

  it("refuses another desk's customer", async ({ manager }) => {
    const { customerId } = await createTicket((await createTeam(server)).manager);

    const response = await getPage(manager, { customerId });

    expect(response).toMatchObject({ status: 422, pageText: expect.not.stringContaining('Harbor Dental') });
  });

  it.for([{ maxRecordCount: 5 }, { maxInlineRecordCount: 0, timeoutMs: 1 }])(
    'asks for fewer days beyond the limit %j',
    async (exportSize, { manager }) => {
      await logTime(manager);
      const { url } = await startLimitedInstance(server, { exportSize });
      const browser = await openDashboard({ ...server, url }, manager);

      const response = await browser.get(buildPath());

      expect(response).toMatchObject({ status: 422, pageText: expect.stringContaining('Choose fewer days.') });
    },
  );
});
