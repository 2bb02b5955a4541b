import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import { createRecord, createVisit, getInstant, postVisitAction, updateRecord } from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { setUpTestServer } from './support/testServer.js';

const it = createTeamTest(setUpTestServer());

describe('a visit that was on site from 09:00 to 09:45', () => {
  async function completeVisit(technician, fields) {
    const visit = await createVisit(technician, { status: 'on_site' });
    return (await postVisitAction(technician, visit, 'complete', fields)).body;
  }

  it.for([
    [{}, { minutes: 45, breakMinutes: 0 }],
    [{ breakMinutes: 15 }, { minutes: 30, breakMinutes: 15 }],
    [{ breakMinutes: 60 }, { minutes: 0, breakMinutes: 45 }],
  ])('completed with %j has the entry %j', async ([fields, expectedEntry], { technician }) => {
    await completeVisit(technician, fields);

    expect(await listRecords(technician, 'time-entries')).toMatchObject([expectedEntry]);
  });

  it.for([-1, 1.5, 1441])('is not completed with breakMinutes %d', async (breakMinutes, { technician }) => {
    expect(await completeVisit(technician, { breakMinutes })).toMatchObject({ code: 'validation_failed' });
  });

  it.for([
    ['10:30', { minutes: 75, breakMinutes: 15 }],
    ['09:10', { minutes: 0, breakMinutes: 10 }],
  ])(
    'with a 15-minute break, corrected to end at %s, has the entry %j',
    async ([time, expectedEntry], { technician }) => {
      const visit = await completeVisit(technician, { breakMinutes: 15 });

      await updateRecord(technician, 'visits', visit.id, { completedAt: getInstant(time) });

      expect(await listRecords(technician, 'time-entries')).toMatchObject([expectedEntry]);
    },
  );

  it('moves an entry whose break was added after the completion', async ({ technician }) => {
    const visit = await completeVisit(technician);
    const [timeEntry] = await listRecords(technician, 'time-entries');
    await updateRecord(technician, 'time-entries', timeEntry.id, { minutes: 35, breakMinutes: 10 });

    await updateRecord(technician, 'visits', visit.id, { completedAt: getInstant('10:00') });

    expect(await listRecords(technician, 'time-entries')).toMatchObject([{ minutes: 50, breakMinutes: 10 }]);
  });
});

it('gives a time entry without breakMinutes a break of 0', async ({ technician }) => {
  const visit = await createVisit(technician);

  expect(await createRecord(technician, 'time-entries', { visitId: visit.id })).toMatchObject({ breakMinutes: 0 });
});
