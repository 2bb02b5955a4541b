import { openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildComment,
  buildCustomer,
  buildSite,
  buildTask,
  buildTicket,
  buildTimeEntry,
  buildVisit,
} from '../../dev/testing/recordFactories';
import { findLastVisitAtSite } from './lastVisitRepository';

const SITE = buildSite();
const OTHER_SITE = buildSite({ name: 'Annex' });
const OTHER_CUSTOMER = buildCustomer({ name: 'Kiln Bakery' });

/** A visit that was on site from 10:00 to 11:00 on `date`. */
function buildCompletedVisit(date, fields) {
  const times = { arrivedAt: `${date}T10:00:00.000Z`, completedAt: `${date}T11:00:00.000Z` };
  return buildVisit({ status: 'completed', travelStartedAt: times.arrivedAt, ...times, ...fields });
}

async function findLastVisit(visitFields, records) {
  const visit = buildVisit(visitFields);
  const { workspace } = await openTestPhone({
    records: { customers: [OTHER_CUSTOMER], sites: [SITE, OTHER_SITE], ...records, visits: [visit, ...records.visits] },
  });
  return findLastVisitAtSite(workspace, visit);
}

describe('the visit', () => {
  it('is the one that was completed last', async () => {
    const visits = ['2026-10-01', '2026-12-01', '2026-11-01'].map((date) => buildCompletedVisit(date));

    expect((await findLastVisit({}, { visits })).visit.completedAt).toBe('2026-12-01T11:00:00.000Z');
  });

  it.each([
    [
      'the site, after its address changed',
      { siteId: SITE.id, address: 'Rimac 1' },
      { siteId: SITE.id, address: 'Rimac 2' },
    ],
    ['the address, from before the site was saved', { siteId: SITE.id, address: 'Rímac 1' }, { address: 'rimac  1.' }],
    ["the customer's address, which a visit leaves empty", {}, { address: '' }],
  ])('matches by %s', async (description, visitFields, lastFields) => {
    const lastVisit = buildCompletedVisit('2026-12-01', lastFields);

    expect((await findLastVisit(visitFields, { visits: [lastVisit] })).visit.id).toBe(lastVisit.id);
  });

  it.each([
    ['at another address', {}, { address: 'Rimac 1542' }],
    ['at another site with the same address', { siteId: SITE.id }, { siteId: OTHER_SITE.id }],
    ['to another customer at the same address', {}, { customerId: OTHER_CUSTOMER.id }],
    ['that was cancelled', {}, { status: 'cancelled', completedAt: null }],
    ['that ended after this one arrived', { status: 'on_site', arrivedAt: '2026-12-01T10:30:00.000Z' }, {}],
  ])('is not one %s', async (description, visitFields, lastFields) => {
    expect(await findLastVisit(visitFields, { visits: [buildCompletedVisit('2026-12-01', lastFields)] })).toBeNull();
  });
});

describe('the summary', () => {
  const ticket = buildTicket({ title: 'Printer offline' });
  const visit = buildCompletedVisit('2026-12-01', { ticketId: ticket.id });
  const parent = { ticketId: ticket.id, visitId: visit.id };
  const photo = buildComment({
    ...parent,
    body: 'Photo: Printer',
    photoKeys: ['f0000000-0000-4000-8000-000000000001'],
    createdAt: '2026-12-01T10:50:00.000Z',
  });
  const timeEntry = buildTimeEntry({ ...parent, note: 'Firmware update' });

  function buildTicketComment(body, createdAt) {
    return buildComment({ ticketId: ticket.id, body, createdAt });
  }

  function buildDoneTask(text, doneAt) {
    return buildTask({ ticketId: ticket.id, text, done: true, doneAt, createdAt: doneAt });
  }

  it.each([
    [
      'the last comment without photos',
      {
        comments: [
          buildComment({ ...parent, body: 'Cleaned the filter', createdAt: '2026-12-01T10:40:00.000Z' }),
          buildTicketComment('Arrived', '2026-12-01T10:05:00.000Z'),
          photo,
        ],
        'time-entries': [timeEntry],
      },
      'Cleaned the filter',
    ],
    [
      "a comment on the ticket from the visit's time",
      {
        comments: [
          buildTicketComment('New fuser', '2026-12-01T10:30:00.000Z'),
          buildTicketComment('Invoiced', '2026-12-03T10:00:00.000Z'),
        ],
      },
      'New fuser',
    ],
    ["the time entry's note", { comments: [photo], 'time-entries': [timeEntry] }, 'Firmware update'],
    [
      'the tasks that were done during the visit',
      {
        comments: [photo],
        tasks: [
          buildDoneTask('Order toner', '2026-11-30T10:00:00.000Z'),
          buildDoneTask('Clean', '2026-12-01T10:10:00.000Z'),
          buildDoneTask('Print', '2026-12-01T10:20:00.000Z'),
        ],
      },
      'Clean; Print',
    ],
    ["a photo's caption", { comments: [photo] }, 'Photo: Printer'],
    ["the ticket's title", {}, 'Printer offline'],
  ])('is %s', async (description, records, expectedSummary) => {
    expect((await findLastVisit({}, { visits: [visit], tickets: [ticket], ...records })).summary).toBe(expectedSummary);
  });
});
