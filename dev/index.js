// uuid reads the global `crypto`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
// Inline requires would otherwise delay Expo's runtime set-up until after the services are built.
import 'expo';
import { Platform } from 'react-native';

// require() evaluates only this platform's modules, and does so synchronously, as the background task needs.
if (Platform.OS === 'web') {
  require('./startBrowserPreview').startBrowserPreview();
} else {
  require('./startPhoneApp').startPhoneApp();
}
