import { findFirstFailure, listOfferedActions, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { addTime, getPastInstant, queueUncheckedValues } from '../../../dev/testing/workSteps';
import { listEntries } from '../entryRepository';
import { updateTimeEntry } from '../timeEntryRepository';
import { updateVisit } from '../visitRepository';
import { readFailureDetails } from './failureDetails';

const FUTURE_START = '2999-01-01T09:00:00.000Z';
const PAST_START = getPastInstant(60);

let ticket;
let visit;
const fixture = setUpServerFixture(async ({ office, technician }) => {
  ticket = await office.api.createTicket();
  visit = await technician.api.createVisit();
});

async function queueFutureTimeEntry() {
  const phone = await fixture.openPhone({ isOnline: false });
  await addTime(phone, { ticketId: ticket.id });
  await queueUncheckedValues(phone, { start: FUTURE_START });
  return phone;
}

async function editTimeEntry(phone, values) {
  const [timeEntry] = await listEntries(phone.workspace, 'time-entries', { ticketId: ticket.id });
  await updateTimeEntry(phone.workspace, timeEntry, values);
  await phone.waitUntilIdle();
}

describe('a queued time entry that starts in the future', () => {
  it('is delivered with its later edit once the start is corrected on its card', async () => {
    const phone = await queueFutureTimeEntry();
    await editTimeEntry(phone, { note: 'Replaced the fan' });
    await phone.setOnline(true);
    expect(await listOfferedActions(phone)).toEqual(['correct']);

    await recoverFirstFailure(phone, 'correct', { values: { start: PAST_START } });

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([
      { start: PAST_START, minutes: 45, note: 'Replaced the fan' },
    ]);
  });

  it('is delivered once the refused entry is edited', async () => {
    const phone = await queueFutureTimeEntry();
    await phone.setOnline(true);

    await editTimeEntry(phone, { start: PAST_START });

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ start: PAST_START }]);
  });

  it('is delivered with the start that a queued edit has already corrected', async () => {
    const phone = await queueFutureTimeEntry();
    await editTimeEntry(phone, { start: PAST_START });
    await phone.setOnline(true);

    await recoverFirstFailure(phone, 'cleanAndSend');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ start: PAST_START }]);
  });
});

it("offers to correct both planned times of a visit whose start is before the server's range", async () => {
  const phone = await fixture.openPhone({ isOnline: false });
  await updateVisit(phone.workspace, visit, { plannedStart: '0001-01-12T09:00:00.000Z' });
  await phone.setOnline(true);

  const failure = await readFailureDetails(phone.workspace, findFirstFailure(phone).id);

  expect(failure).toMatchObject({ actions: ['correct'], correctableFields: ['plannedStart', 'plannedEnd'] });
});
