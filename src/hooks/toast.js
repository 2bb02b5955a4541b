import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS_BY_TYPE = { success: 2500, info: 5000, error: 6000 };

/**
 * Shows a toast in ToastHost, replacing the current one.
 * @param {{message: string, title?: string, type?: 'success' | 'info' | 'error', onPress?: Function}} toast
 */
export function showToast({ type = 'success', title, message, onPress }) {
  Toast.show({ type: 'message', visibilityTime: DURATION_MS_BY_TYPE[type], props: { type, title, message, onPress } });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function hideToast() {
  Toast.hide();
}
