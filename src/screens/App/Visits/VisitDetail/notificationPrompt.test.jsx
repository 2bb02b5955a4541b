import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

it('asks for the notification permission before GPS starts on the first drive', async () => {
  const { app, startFirstTravel } = await renderVisitDetail();
  const { locationService } = app.services;
  const trackingStatesAtPrompt = [];
  jest.spyOn(locationService, 'requestNotificationPermission').mockImplementation(async () => {
    trackingStatesAtPrompt.push(locationService.isTracking());
  });

  await startFirstTravel();

  expect(trackingStatesAtPrompt).toEqual([false]);
  expect(locationService.isTracking()).toBe(true);
});

it('does not ask for the notification permission when location is denied', async () => {
  const { app, startFirstTravel } = await renderVisitDetail({ scenario: 'denied' });

  await startFirstTravel();

  expect(app.services.locationService.getNotificationPromptCount()).toBe(0);
});
