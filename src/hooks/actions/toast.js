import { AccessibilityInfo } from 'react-native';
import { createEmitter } from '@services/emitter';

const toastEmitter = createEmitter();

export const subscribeToToasts = toastEmitter.subscribe;

/**
 * Shows a toast, replacing the current one.
 * @param {{message: string, title?: string, type?: 'success' | 'info' | 'error', onPress?: Function}} toast
 */
export function showToast({ type = 'success', title, message, onPress }) {
  toastEmitter.emit({ type, title, message, onPress });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function hideToast() {
  toastEmitter.emit(null);
}
