import { screen } from '@testing-library/react-native';
import { driveLegs } from '../../../../../dev/testing/openTravellingPhone';
import {
  buildCustomer,
  buildTimeEntry,
  buildVisit,
  CUSTOMER,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';
import { SITE_AND_HOME_LEGS } from '../../../../../dev/testing/trackFactories';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const VISIT_ID = '00000000-0000-4000-8000-0000000000aa';

/** Another customer's visit, with a time entry from 08:13 to 08:54. */
function buildEarlierJob() {
  const customer = buildCustomer({ name: 'Kiln Bakery' });
  const visit = buildVisit({ status: 'completed', customerId: customer.id });
  const timeEntry = buildTimeEntry({ visitId: visit.id, start: '2027-01-12T08:13:00.000Z', minutes: 41 });
  return { customers: [CUSTOMER, customer], visits: [visit], 'time-entries': [timeEntry] };
}

describe('the time of a step', () => {
  it('is when Complete is confirmed, not when its sheet was opened', async () => {
    const { app, pressButton } = await renderVisitDetail({ visitFields: { status: 'on_site' } });
    await pressButton('Complete');

    await app.advanceClock(25 * MINUTE_MS);
    expect(await screen.findByRole('button', { name: /^Finished, time.*9:25/ })).toBeOnTheScreen();
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 70 }]);
  });

  it('stays as chosen while the sheet is open', async () => {
    const { app, pressButton, pickTime } = await renderVisitDetail({ visitFields: { status: 'on_site' } });
    await pressButton('Complete');
    await pickTime('Finished', '08:45');

    await app.advanceClock(25 * MINUTE_MS);
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 30 }]);
  });

  it('is when Arrive is confirmed, not when its sheet was opened', async () => {
    const { app, pressButton, getServerVisit } = await renderVisitDetail({ visitFields: { status: 'travelling' } });
    await pressButton('Arrive');
    await screen.findByText('Arrive on site');

    await app.advanceClock(25 * MINUTE_MS);
    await pressButton('Confirm arrival');

    expect(getServerVisit().arrivedAt).toBe('2027-01-12T09:25:00.000Z');
  });

  it('is now for work from 23:40 to 01:21', async () => {
    const visitFields = { status: 'on_site', arrivedAt: '2027-01-12T23:40:00.000Z' };
    const { app, pressButton } = await renderVisitDetail({ visitFields });
    await app.skipTime(16 * HOUR_MS + 21 * MINUTE_MS);

    await pressButton('Complete');
    await pressButton('Complete visit');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ minutes: 101 }]);
  });
});

describe('Arrive on the morning after a visit and the drive home', () => {
  async function openArriveSheet() {
    const context = await renderVisitDetail();
    await context.startFirstTravel();
    await context.app.runAndSync(() => driveLegs(context.app, SITE_AND_HOME_LEGS));
    await context.app.skipTime(20 * HOUR_MS);
    await context.pressButton('Arrive');
    return context;
  }

  it('proposes the stop at the site', async () => {
    const { pressButton, getServerVisit } = await openArriveSheet();

    expect(await screen.findByRole('radio', { name: /After 6.0 km · stayed 1 h/ })).toBeChecked();
    await pressButton('Confirm arrival');

    expect(getServerVisit()).toMatchObject({ arrivedAt: '2027-01-12T09:10:00.000Z', mileageKm: 6 });
  });

  it('lets the technician choose another stop', async () => {
    const { app, pressButton, getServerVisit } = await openArriveSheet();

    await app.user.press(await screen.findByRole('radio', { name: /last stop/ }));
    await pressButton('Confirm arrival');

    expect(getServerVisit()).toMatchObject({ arrivedAt: '2027-01-12T10:25:00.000Z', mileageKm: 15 });
  });
});

describe('time that is already logged for another customer', () => {
  it('is named when "Already on site" begins inside it, and can be skipped', async () => {
    const { pressButton, pickTime, getServerVisit } = await renderVisitDetail({ records: buildEarlierJob() });
    await pressButton('Already on site');

    await pickTime('Arrived', '08:20');
    expect(await screen.findByText(/^34 min at Kiln Bakery \(0?8:13.*8:54/)).toBeOnTheScreen();
    await pressButton(/^Use 0?8:54/);
    await pressButton('Confirm arrival');

    expect(getServerVisit().arrivedAt).toBe('2027-01-12T08:54:00.000Z');
  });

  it('is named on Complete', async () => {
    const { pressButton } = await renderVisitDetail({ visitFields: { status: 'on_site' }, records: buildEarlierJob() });

    await pressButton('Complete');

    expect(await screen.findByText(/^39 min at Kiln Bakery/)).toBeOnTheScreen();
  });
});

describe('Correct times', () => {
  function renderCompletedVisit({ minutes = 30, ...options } = {}) {
    const timeEntry = buildTimeEntry({ visitId: VISIT_ID, start: '2027-01-12T08:15:00.000Z', minutes });
    const visitFields = { id: VISIT_ID, status: 'completed' };
    return renderVisitDetail({ visitFields, records: { 'time-entries': [timeEntry] }, ...options });
  }

  it.each([TECHNICIAN, MANAGER])('moves the time entry with an arrival that the $role corrects', async (member) => {
    const { app, pressButton, pickTime } = await renderCompletedVisit({ member });
    await pressButton('Correct times');

    await pickTime('Arrived', '08:00');
    expect(await screen.findByText('The time entry changes from 30 min to 45 min.')).toBeOnTheScreen();
    await pressButton('Save times');

    expect(app.backend.listRecords('time-entries')).toMatchObject([{ start: '2027-01-12T08:00:00.000Z', minutes: 45 }]);
  });

  it('says that an entry which was edited by hand stays', async () => {
    const { pressButton, pickTime } = await renderCompletedVisit({ minutes: 20 });
    await pressButton('Correct times');

    await pickTime('Arrived', '08:00');

    expect(await screen.findByText('The time entry stays at 20 min, because it was edited by hand.')).toBeOnTheScreen();
  });

  it.each([
    ['Travel started', '08:20', "This can't be before travel started"],
    ['Finished', '08:10', "This can't be before the arrival"],
    ['Finished', '09:05', "That time hasn't happened yet"],
  ])('refuses "%s" at %s', async (label, time, expectedMessage) => {
    const { pressButton, pickTime } = await renderCompletedVisit();
    await pressButton('Correct times');

    await pickTime(label, time);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('adds no drive to a visit that began on site', async () => {
    const visitFields = { status: 'on_site', travelStartedAt: '2027-01-12T08:15:00.000Z' };
    const { pressButton, pickTime, getServerVisit } = await renderVisitDetail({ visitFields });
    await pressButton('Correct times');

    await pickTime('Arrived', '08:00');
    await pressButton('Save times');

    expect(getServerVisit().travelStartedAt).toBe('2027-01-12T08:00:00.000Z');
  });
});

it('undoes a mistaken Start travel', async () => {
  const { pressButton, pressInDialog } = await renderVisitDetail({ visitFields: { status: 'travelling' } });

  await pressButton('Undo start');
  await pressInDialog('Undo Start travel?', 'Undo Start travel');

  expect(await screen.findByRole('button', { name: 'Start travel' })).toBeOnTheScreen();
});

describe('a visit cancelled under way', () => {
  const CANCELLED_ON_SITE = {
    id: VISIT_ID,
    status: 'cancelled',
    travelStartedAt: '2027-01-12T07:00:00.000Z',
    arrivedAt: '2027-01-12T07:15:00.000Z',
    mileageKm: 12.3,
    mileageSource: 'gps',
  };

  function renderWithEntry(start) {
    const records = { 'time-entries': [buildTimeEntry({ visitId: VISIT_ID, start, minutes: 15 })] };
    return renderVisitDetail({ visitFields: CANCELLED_ON_SITE, records });
  }

  it('offers its 90 minutes on site although it has a separate entry', async () => {
    await renderWithEntry('2027-01-12T06:30:00.000Z');

    expect(await screen.findByText("1 h 30 min on site isn't logged")).toBeOnTheScreen();
  });

  it('leaves out the minutes that an entry covers', async () => {
    await renderWithEntry('2027-01-12T07:45:00.000Z');

    expect(await screen.findByText("1 h 15 min on site isn't logged")).toBeOnTheScreen();
  });

  it('says that the drive counts beyond the cancellation', async () => {
    const visitFields = { ...CANCELLED_ON_SITE, arrivedAt: null, stoppedAt: '2027-01-12T08:55:00.000Z' };

    await renderVisitDetail({ visitFields });

    expect(await screen.findByText('Cancelled during the drive')).toBeOnTheScreen();
    expect(screen.getByLabelText('Travel time: 1 h 55 min')).toBeOnTheScreen();
  });

  it('takes a return trip', async () => {
    const { pressButton, getServerVisit } = await renderVisitDetail({ visitFields: CANCELLED_ON_SITE });

    await pressButton('Add return trip');
    await pressButton('Save return trip');

    expect(getServerVisit().returnMileageKm).toBe(12.3);
  });
});
