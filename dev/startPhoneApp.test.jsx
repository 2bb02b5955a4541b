import { createDeviceServices } from '@services/device/createDeviceServices';
import { startPhoneApp } from './startPhoneApp';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('@services/device/createDeviceServices', () => ({ createDeviceServices: jest.fn() }));
jest.mock('../App', () => ({ registerApp: jest.fn() }));

it('points the real adapters at the API port of the host that served the bundle', () => {
  startPhoneApp();

  expect(createDeviceServices).toHaveBeenCalledWith('http://192.168.1.20:3000');
});
