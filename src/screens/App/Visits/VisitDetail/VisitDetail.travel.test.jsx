import { screen, waitFor } from '@testing-library/react-native';
import { buildVisit, MANAGER, TECHNICIAN } from '../../../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

const MINUTE_MS = 60_000;

describe('Start travel', () => {
  it('does nothing, and asks for no permission, when the battery warning is declined', async () => {
    const { app, pressButton, pressInDialog, getServerVisit } = await renderVisitDetail();

    await pressButton('Start travel');
    await pressInDialog('GPS uses more battery', 'Cancel');

    expect(getServerVisit().status).toBe('scheduled');
    expect(app.services.locationService.getShownPrompts()).toEqual([]);
  });

  it.each([
    ['shows the battery warning to a second person on the phone', MANAGER, 'GPS uses more battery'],
    ['does not repeat the battery warning for the same person', TECHNICIAN, 'Keep measuring in the background'],
  ])('%s', async (_, warnedMember, expectedDialog) => {
    const preferences = JSON.stringify({ batteryWarningUserIds: [warnedMember.id] });
    const prepare = ({ services }) => services.keyValueStorage.setItem('preferences', preferences);
    const { pressButton } = await renderVisitDetail({ prepare });

    await pressButton('Start travel');

    expect(await screen.findByRole('heading', { name: expectedDialog })).toBeOnTheScreen();
  });

  it('asks for the "always" permission after the foreground one, with GPS already running', async () => {
    const { app, pressButton, pressInDialog } = await renderVisitDetail();
    const { locationService } = app.services;

    await pressButton('Start travel');
    await pressInDialog('GPS uses more battery', 'Continue');
    expect(locationService.isTracking()).toBe(true);
    await pressInDialog('Keep measuring in the background', 'Continue');

    expect(locationService.getShownPrompts()).toEqual(['foreground', 'background']);
  });

  it('does not ask for the "always" permission when the foreground one is denied', async () => {
    const { startFirstTravel } = await renderVisitDetail({ scenario: 'denied' });

    await startFirstTravel();

    expect(await screen.findByRole('button', { name: 'Arrive' })).toBeOnTheScreen();
    expect(screen.queryByText('Keep measuring in the background')).toBeNull();
  });

  it('explains which visit is active and opens it', async () => {
    const { pressButton, pressInDialog } = await renderVisitDetail({
      records: { visits: [buildVisit({ status: 'on_site' })] },
    });

    await pressButton('Start travel');
    expect(await screen.findByText(/You're on site at Harbor Dental/)).toBeOnTheScreen();
    await pressInDialog('Another visit is in progress', 'Open that visit');

    expect(await screen.findByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  });
});

describe('while travelling', () => {
  it('shows the live mileage', async () => {
    const { startFirstTravel, driveRoute } = await renderVisitDetail();
    await startFirstTravel();

    await driveRoute({ toFraction: 0.4 });

    expect(await screen.findByRole('button', { name: 'Mileage: 4.9 km' })).toBeOnTheScreen();
  });

  it.each([
    ['denied', /isn't allowed to use your location/],
    ['approximate', /Turn on precise location/],
    ['servicesOff', /Location is turned off/],
  ])('explains manual mileage in location scenario %s', async (scenario, expectedText) => {
    const { startFirstTravel } = await renderVisitDetail({ scenario });

    await startFirstTravel();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that mileage is manual after the permission is withdrawn in the settings', async () => {
    const { app, startFirstTravel } = await renderVisitDetail();
    await startFirstTravel();

    await app.runAndSync(() => app.services.appLifecycle.setActive(false));
    app.services.locationService.setScenario('denied');
    await app.runAndSync(() => app.services.appLifecycle.setActive(true));

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reports a lost signal after 2 minutes without a fix', async () => {
    const { app, startFirstTravel } = await renderVisitDetail();
    await startFirstTravel();

    await app.advanceClock(3 * MINUTE_MS);

    expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
  });
});

describe('Arrive', () => {
  it('asks for manual mileage when every fix has 65 m accuracy', async () => {
    const { app, startFirstTravel, driveRoute, pressButton, getServerVisit } = await renderVisitDetail();
    await startFirstTravel();
    await driveRoute({ accuracyM: 65 });

    await pressButton('Arrive');
    expect(await screen.findByText("GPS didn't measure this drive. Enter the mileage yourself.")).toBeOnTheScreen();
    await app.user.type(screen.getByLabelText('Mileage (optional)'), '12,5');
    await pressButton('Confirm arrival');

    expect(getServerVisit()).toMatchObject({ status: 'on_site', mileageKm: 12.5, mileageSource: 'manual' });
  });

  it('keeps asking on site when GPS missed the start of the drive', async () => {
    const { app, startFirstTravel, driveRoute, pressButton } = await renderVisitDetail();
    await startFirstTravel();
    await app.advanceClock(5 * MINUTE_MS);
    await driveRoute({ fromFraction: 0.9 });

    await pressButton('Arrive');
    await pressButton('Confirm arrival');

    expect(await screen.findByRole('button', { name: 'Complete' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Check mileage' })).toBeOnTheScreen();
  });

  it('keeps the mark of a missed part after Complete, until the figure is confirmed', async () => {
    const { app, startFirstTravel, driveRoute, pressButton, getServerVisit } = await renderVisitDetail();
    await startFirstTravel();
    await app.advanceClock(5 * MINUTE_MS);
    await driveRoute({ fromFraction: 0.9 });
    for (const name of ['Arrive', 'Confirm arrival', 'Complete', 'Complete visit']) await pressButton(name);

    await pressButton('Check mileage');
    await pressButton('Save mileage');

    expect(getServerVisit()).toMatchObject({ status: 'completed', mileageKm: 1.2, mileageSource: 'manual' });
    await waitFor(() => expect(screen.queryByText('GPS missed part of the drive')).toBeNull());
  });

  it('shows the mark of a missed part to a manager', async () => {
    const visitFields = { status: 'completed', mileageKm: 1.2, mileageSource: 'gps_incomplete' };

    await renderVisitDetail({ visitFields, member: MANAGER });

    expect(await screen.findByText('GPS missed part of the drive')).toBeOnTheScreen();
  });

  it('offers the time of parking as the arrival time', async () => {
    const { app, startFirstTravel, pressButton, getServerVisit } = await renderVisitDetail();
    await startFirstTravel();
    const parkedPoints = ['09:01', '09:03', '09:05'].map((time) => ({
      lat: 1,
      lng: 1,
      accuracyM: 8,
      ts: `2027-01-12T${time}:00.000Z`,
    }));
    await app.advanceClock(5 * MINUTE_MS);
    await app.runAndSync(() => app.services.locationService.emitPoints(parkedPoints));

    await pressButton('Arrive');
    await pressButton(/^Use \d/);
    await pressButton('Confirm arrival');

    expect(getServerVisit().arrivedAt).toBe('2027-01-12T09:01:00.000Z');
  });

  it('shows 35 minutes of travel and no work time', async () => {
    const visitFields = { status: 'travelling', travelStartedAt: '2027-01-12T08:25:00.000Z' };
    const { pressButton } = await renderVisitDetail({ visitFields });

    await pressButton('Arrive');
    await pressButton('Confirm arrival');

    expect(await screen.findByLabelText('Travel time: 35 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work time: 0 min')).toBeOnTheScreen();
  });

  it('puts a scheduled visit on site through "Already on site"', async () => {
    const { pressButton, getServerVisit } = await renderVisitDetail();

    await pressButton('Already on site');
    await pressButton('Confirm arrival');

    expect(getServerVisit()).toMatchObject({ status: 'on_site', arrivedAt: '2027-01-12T09:00:00.000Z' });
  });
});
