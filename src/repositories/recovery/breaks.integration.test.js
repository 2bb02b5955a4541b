import { readFailureCard } from '../../../dev/testing/failureTexts';
import { recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { addMinutes, createVisitOnSite, getPastInstant } from '../../../dev/testing/workSteps';
import { listEntries } from '../entryRepository';
import { correctVisitTimes } from '../visitCorrectionRepository';
import { arriveAtVisit, completeVisit } from '../visitProgressRepository';
import { listRefusedWork } from './refusedWork';

const fixture = setUpServerFixture();

function listServerEntries() {
  return fixture.office.api.listSortedRecords('time-entries', 'start');
}

describe('a visit that was completed offline with a 30-minute break', () => {
  async function completeOffline({ minutesOnSite = 120, breakMinutes = 30 } = {}) {
    const visit = await createVisitOnSite(fixture.technician, getPastInstant(2000));
    const phone = await fixture.openPhone({ isOnline: false });
    const occurredAt = addMinutes(visit.arrivedAt, minutesOnSite);
    await completeVisit(phone.workspace, visit.id, { occurredAt, breakMinutes });
    return { phone, visit };
  }

  async function completeAtOffice({ phone, visit }, breakMinutes = 0) {
    const completion = { occurredAt: addMinutes(visit.arrivedAt, 60), breakMinutes };
    await fixture.office.api.runVisitAction(visit.id, 'complete', completion);
    await phone.setOnline(true);
  }

  it('keeps the break through corrected times, on the phone and on the server', async () => {
    const { phone, visit } = await completeOffline();
    const completedVisit = await phone.workspace.records.getRecord('visits', visit.id);

    await correctVisitTimes(phone.workspace, completedVisit, { completedAt: addMinutes(visit.arrivedAt, 180) });
    const shownEntries = await listEntries(phone.workspace, 'time-entries', { visitId: visit.id });
    await phone.setOnline(true);

    expect(shownEntries).toMatchObject([{ minutes: 150, breakMinutes: 30 }]);
    expect(await listServerEntries()).toMatchObject([{ minutes: 150, breakMinutes: 30 }]);
  });

  it('counts the minutes less the break while it is refused', async () => {
    const context = await completeOffline();
    await completeAtOffice(context);

    expect((await readFailureCard(context.phone)).times).toMatchObject({ own: { minutes: 90 } });
    expect(await listRefusedWork(context.phone.workspace)).toMatchObject([{ minutes: 90 }]);
  });

  it.each([
    [30, 0, { minutes: 90, breakMinutes: 30 }],
    [0, 15, { minutes: 120, breakMinutes: 0 }],
  ])(
    'with "Use my time" has its break of %d in place of the office\'s %d',
    async (breakMinutes, officeBreak, entry) => {
      const context = await completeOffline({ breakMinutes });
      await completeAtOffice(context, officeBreak);

      await recoverFirstFailure(context.phone, 'sendOwnTimes');

      expect(await listServerEntries()).toMatchObject([entry]);
    },
  );

  it('with "Use my time" has the break once in work of more than a day', async () => {
    const context = await completeOffline({ minutesOnSite: 1600 });
    await completeAtOffice(context);

    await recoverFirstFailure(context.phone, 'sendOwnTimes');

    expect(await listServerEntries()).toMatchObject([
      { minutes: 1440, breakMinutes: 0 },
      { minutes: 130, breakMinutes: 30 },
    ]);
  });

  it('keeps the break when it is saved as a new visit', async () => {
    const { phone, visit } = await completeOffline();
    await fixture.office.api.runVisitAction(visit.id, 'cancel');
    await phone.setOnline(true);

    const visitId = await recoverFirstFailure(phone, 'saveAsNewVisit');

    expect(await listServerEntries()).toMatchObject([{ visitId, minutes: 90, breakMinutes: 30 }]);
  });
});

it('keeps the recorded break when "Use my time" only moves the arrival', async () => {
  const { api } = fixture.technician;
  const visit = await api.createVisit();
  const travelStartedAt = getPastInstant(300);
  await api.runVisitAction(visit.id, 'start-travel', { occurredAt: travelStartedAt });
  const phone = await fixture.openPhone({ isOnline: false });
  await arriveAtVisit(phone.workspace, visit.id, { occurredAt: addMinutes(travelStartedAt, 20) });
  await api.runVisitAction(visit.id, 'arrive', { occurredAt: addMinutes(travelStartedAt, 40) });
  await api.runVisitAction(visit.id, 'complete', { occurredAt: addMinutes(travelStartedAt, 140), breakMinutes: 15 });
  await phone.setOnline(true);

  await recoverFirstFailure(phone, 'sendOwnTimes');

  expect(await listServerEntries()).toMatchObject([{ minutes: 105, breakMinutes: 15 }]);
});
