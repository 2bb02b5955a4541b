import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTicket, buildTimeEntry, buildVisit, MANAGER } from '../../dev/testing/recordFactories';
import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from './timeEntryRepository';

const VALUES = { start: '2027-01-12T08:00:00.000Z', minutes: 45, billable: true, note: '' };

describe('createTimeEntry', () => {
  it('rejects a closed ticket', async () => {
    const ticket = buildTicket({ status: 'closed' });
    const phone = await openTestPhone({ records: { tickets: [ticket] } });

    await expect(createTimeEntry(phone.workspace, { ticketId: ticket.id }, VALUES)).rejects.toMatchObject({
      code: 'ticket_closed',
    });
  });

  it('accepts a visit whose ticket is closed', async () => {
    const ticket = buildTicket({ status: 'closed' });
    const visit = buildVisit({ ticketId: ticket.id });
    const phone = await openTestPhone({ records: { tickets: [ticket], visits: [visit] } });

    await createTimeEntry(phone.workspace, { visitId: visit.id }, VALUES);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('time-entries')).toMatchObject([{ ticketId: ticket.id, minutes: 45 }]);
  });
});

describe('updateTimeEntry', () => {
  it("rejects a technician's change to another member's entry", async () => {
    const ticket = buildTicket();
    const timeEntry = buildTimeEntry({ ticketId: ticket.id, userId: MANAGER.id });
    const phone = await openTestPhone({ records: { tickets: [ticket], 'time-entries': [timeEntry] } });

    await expect(updateTimeEntry(phone.workspace, timeEntry, VALUES)).rejects.toMatchObject({ code: 'not_own_record' });
  });

  it('changes the note of an entry above the manual limit of 1440 minutes', async () => {
    const visit = buildVisit({ status: 'completed' });
    const timeEntry = buildTimeEntry({ visitId: visit.id, minutes: 1500 });
    const phone = await openTestPhone({ records: { visits: [visit], 'time-entries': [timeEntry] } });

    await updateTimeEntry(phone.workspace, timeEntry, { minutes: 1500, note: 'Overnight' });
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('time-entries', timeEntry.id).note).toBe('Overnight');
  });
});

describe('deleteTimeEntry', () => {
  it("lets a manager delete a technician's entry", async () => {
    const ticket = buildTicket();
    const timeEntry = buildTimeEntry({ ticketId: ticket.id });
    const phone = await openTestPhone({ member: MANAGER, records: { tickets: [ticket], 'time-entries': [timeEntry] } });

    await deleteTimeEntry(phone.workspace, timeEntry);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('time-entries')).toEqual([]);
  });
});
