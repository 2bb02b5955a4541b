import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: on iOS a native modal would cover the sheets, dialogs and toasts.
export const FORM_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
