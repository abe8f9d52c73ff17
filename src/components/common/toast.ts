import { getI18n } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Action } from './controlTypes';

export type ToastOptions = {
  message: string;
  tone?: 'positive' | 'negative' | 'neutral';
  action?: Action;
};

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function showToast(options: ToastOptions): void {
  const isLong = options.action !== undefined || options.tone === 'negative';
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({
    message,
    tone: 'neutral',
    action: { label: getI18n().t('common:actions.undo'), onPress: onUndo },
  });
}
