import { writePreferences } from '@services/storage/preferenceStorage';
import { renderVisitDetail } from '../../../../../dev/testing/renderVisitDetail';

it('asks for the notification permission before GPS starts on the first drive', async () => {
  const { app, startFirstTravel } = await renderVisitDetail();
  const { localNotifications, locationService } = app.services;
  const trackingStatesAtPrompt = [];
  jest.spyOn(localNotifications, 'requestPermission').mockImplementation(async () => {
    trackingStatesAtPrompt.push(locationService.isTracking());
  });

  await startFirstTravel();

  expect(trackingStatesAtPrompt).toEqual([false]);
  expect(locationService.isTracking()).toBe(true);
});

it('asks on a phone that drove with release 1.0, which never showed the prompt on iOS', async () => {
  const { app, startFirstTravel } = await renderVisitDetail({
    prepare: ({ services }) => writePreferences(services.keyValueStorage, { hasSeenNotificationPrompt: true }),
  });
  const requestPermission = jest.spyOn(app.services.localNotifications, 'requestPermission');

  await startFirstTravel();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('starts travel when the request for the notification permission fails', async () => {
  const { app, startFirstTravel } = await renderVisitDetail();
  jest.spyOn(app.services.localNotifications, 'requestPermission').mockRejectedValue(new Error('no activity'));

  await startFirstTravel();

  expect(app.services.locationService.isTracking()).toBe(true);
});
