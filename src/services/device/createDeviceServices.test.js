import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createInMemoryServices } from '../../../dev/fakes/createInMemoryServices';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('./mapAssets', () => ({ MAP_ASSETS: {} }));

function listMembers(services) {
  // AsyncStorage and axios have more members than the app uses.
  const { keyValueStorage, apiTransport, ...adapters } = services;
  return Object.entries(adapters).flatMap(([name, service]) => [
    name,
    ...Object.keys(service).map((member) => `${name}.${member}`),
  ]);
}

it('defines the background location task before it returns', () => {
  createDeviceServices('https://desk.test');

  expect(TaskManager.defineTask).toHaveBeenCalledWith('waydesk-mileage', expect.any(Function));
});

it('drops a trailing slash from the API address', () => {
  expect(createDeviceServices('https://desk.test/').apiTransport.defaults.baseURL).toBe('https://desk.test');
});

it('sends the platform and the app version with each request', async () => {
  const adapter = jest.fn(async () => ({}));

  await createDeviceServices('https://desk.test').apiTransport.get('/me', { adapter });

  expect(adapter.mock.calls[0][0].headers).toMatchObject({ 'App-Platform': Platform.OS, 'App-Version': '1.2.3' });
});

it('has an in-memory stand-in for every member of every service', () => {
  const deviceMembers = listMembers(createDeviceServices('https://desk.test'));

  expect(listMembers(createInMemoryServices())).toEqual(expect.arrayContaining(deviceMembers));
});
