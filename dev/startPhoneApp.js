import Constants from 'expo-constants';
import { createDeviceServices } from '@services/device/createDeviceServices';
import { registerApp } from '../App';
import { API_PORT } from './devPorts';

/** Runs the app on the real adapters, against the API on the computer that served the bundle. */
export function startPhoneApp() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  registerApp(createDeviceServices(`http://${hostname}:${API_PORT}`));
}
