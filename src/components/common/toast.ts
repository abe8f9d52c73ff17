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

let latestToast: { options: ToastOptions; expiresAt: number } | undefined;

/** Shows the latest toast for the rest of its duration. */
export function presentLatestToast(): void {
  const remainingMs = (latestToast?.expiresAt ?? 0) - Date.now();
  if (remainingMs > 0) {
    Toast.show({ type: 'message', props: latestToast?.options, visibilityTime: remainingMs });
  }
}

export function clearLatestToast(): void {
  latestToast = undefined;
}

export function showToast(options: ToastOptions): void {
  const isLong = options.action !== undefined || options.tone === 'negative';
  latestToast = {
    options,
    expiresAt: Date.now() + (isLong ? LONG_DURATION_MS : SHORT_DURATION_MS),
  };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({
    message,
    tone: 'neutral',
    action: { label: getI18n().t('common:actions.undo'), onPress: onUndo },
  });
}
