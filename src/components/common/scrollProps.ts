import { Platform } from 'react-native';

/** The keyboard behavior of a screen's scroll view. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // The number pads of iOS have no key that closes them.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;
