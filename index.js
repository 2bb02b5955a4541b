// uuid reads the global `crypto`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createDeviceServices } from '@services/device/createDeviceServices';
import { logUncaughtErrors } from '@services/device/logUncaughtErrors';
import { App } from './App';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
logUncaughtErrors(services.logger);

registerRootComponent(function Root() {
  return <App services={services} />;
});
