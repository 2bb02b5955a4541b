import { readFailureCard } from '../../../dev/testing/failureTexts';
import { listOfferedActions, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { addMinutes, createVisitOnSite, getPastInstant } from '../../../dev/testing/workSteps';
import { listEntries } from '../entryRepository';
import { updateTimeEntry } from '../timeEntryRepository';
import { arriveAtVisit, completeVisit, startTravel } from '../visitProgressRepository';

const fixture = setUpServerFixture();

describe('a visit that the office completed at 10 minutes, and the offline technician later', () => {
  async function completeTwice({ ownMinutes = 120, beforeReconnect } = {}) {
    const visit = await createVisitOnSite(fixture.technician, getPastInstant(2000));
    const phone = await fixture.openPhone({ isOnline: false });
    await fixture.office.api.runVisitAction(visit.id, 'complete', { occurredAt: addMinutes(visit.arrivedAt, 10) });
    await completeVisit(phone.workspace, visit.id, { occurredAt: addMinutes(visit.arrivedAt, ownMinutes) });
    await beforeReconnect?.({ phone, visit });
    await phone.setOnline(true);
    return { phone, visit };
  }

  it('has a card with both figures and who completed it', async () => {
    const { phone } = await completeTwice();

    expect(await readFailureCard(phone)).toMatchObject({
      message: 'This visit was already completed by Maya Reyes. Your work is safe on this phone.',
      times: { own: { minutes: 120 }, recorded: { minutes: 10 } },
    });
  });

  it('takes the two hours in place of the ten minutes', async () => {
    const { phone, visit } = await completeTwice();

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 120 }]);
    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { completedAt: addMinutes(visit.arrivedAt, 120) },
    ]);
  });

  it('keeps the note that the technician added to the unsent entry', async () => {
    const { phone } = await completeTwice({
      async beforeReconnect({ phone: { workspace }, visit }) {
        const [entry] = await listEntries(workspace, 'time-entries', { visitId: visit.id });
        await updateTimeEntry(workspace, entry, { note: 'Replaced the fan' });
      },
    });

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([
      { minutes: 120, note: 'Replaced the fan' },
    ]);
  });

  it('takes the duration that the technician typed into an unsent entry of 0 minutes', async () => {
    const { phone } = await completeTwice({
      ownMinutes: 0,
      async beforeReconnect({ phone: { workspace }, visit }) {
        const [entry] = await listEntries(workspace, 'time-entries', { visitId: visit.id });
        await updateTimeEntry(workspace, entry, { minutes: 90 });
      },
    });

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 90 }]);
  });

  it('replaces an entry whose start the office has moved', async () => {
    const { phone } = await completeTwice({
      async beforeReconnect({ visit }) {
        const [entry] = await fixture.office.api.listRecords('time-entries');
        await fixture.office.api.updateRecord('time-entries', entry.id, { start: addMinutes(visit.arrivedAt, 5) });
      },
    });

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 120 }]);
  });

  it('adds an entry if the office has deleted its own', async () => {
    const { phone } = await completeTwice({
      async beforeReconnect() {
        const [entry] = await fixture.office.api.listRecords('time-entries');
        await fixture.office.api.deleteRecord('time-entries', entry.id);
      },
    });

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 120 }]);
  });

  it('splits more than a day over two entries', async () => {
    const { phone } = await completeTwice({ ownMinutes: 1500 });

    await recoverFirstFailure(phone, 'sendOwnTimes');

    expect(await fixture.office.api.listSortedRecords('time-entries', 'start')).toMatchObject([
      { minutes: 1440 },
      { minutes: 60 },
    ]);
  });
});

describe("one user's two phones", () => {
  it("delivers the first phone's completed visit after the second has started travel later", async () => {
    const visit = await fixture.technician.api.createVisit();
    const [firstPhone, secondPhone] = [await fixture.openPhone({ isOnline: false }), await fixture.openPhone()];
    const arrivedAt = getPastInstant(90);
    await arriveAtVisit(firstPhone.workspace, visit.id, { occurredAt: arrivedAt, manualMileageKm: 7.5 });
    await completeVisit(firstPhone.workspace, visit.id, { occurredAt: addMinutes(arrivedAt, 45) });
    await startTravel(secondPhone.workspace, visit.id);
    await secondPhone.waitUntilIdle();
    await firstPhone.setOnline(true);

    await recoverFirstFailure(firstPhone, 'sendOwnTimes');

    expect(await fixture.office.api.listRecords('visits')).toMatchObject([
      { status: 'completed', travelStartedAt: arrivedAt, arrivedAt, mileageKm: 7.5 },
    ]);
    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ start: arrivedAt, minutes: 45 }]);
  });

  it('offers nothing for a start that is after the arrival which the other phone recorded', async () => {
    const visit = await fixture.technician.api.createVisit();
    const [firstPhone, secondPhone] = [await fixture.openPhone(), await fixture.openPhone({ isOnline: false })];
    await arriveAtVisit(firstPhone.workspace, visit.id, { occurredAt: getPastInstant(90) });
    await firstPhone.waitUntilIdle();
    await startTravel(secondPhone.workspace, visit.id);

    await secondPhone.setOnline(true);

    expect(await listOfferedActions(secondPhone)).toEqual([]);
  });
});
