import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '@/i18n/i18n';

const VISIBLE_MS = { success: 2500, error: 6000 };

export function showToastMessage(
  type: keyof typeof VISIBLE_MS,
  message: string,
) {
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showWriteError() {
  showToastMessage('error', i18n.t('errors.write'));
}
