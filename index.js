// uuid reads the global `crypto`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
// Inline requires would otherwise delay Expo's runtime set-up until after the services are built.
import 'expo';
import { createDeviceServices } from '@services/device/createDeviceServices';
import { logUncaughtErrors } from '@services/device/logUncaughtErrors';
import { registerApp } from './App';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
logUncaughtErrors(services.logger);
registerApp(services);
