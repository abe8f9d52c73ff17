import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Rejects on devices without a haptic engine; the feedback is optional.
  Promise.resolve(selectionAsync()).catch(() => undefined);
}
