import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Rejects on devices without a haptic engine; the feedback is optional.
  Promise.resolve(selectionAsync()).catch(() => undefined);
}

export function playOutcomeHaptic(isSuccess: boolean): void {
  const type = isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning;
  Promise.resolve(notificationAsync(type)).catch(() => undefined);
}
