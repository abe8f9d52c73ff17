import { type ComponentRef, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Whether the focus is in a text field or a dialog that is on screen. */
function isFocusInUse(): boolean {
  const element = document.activeElement?.closest('input, textarea, [aria-modal]');
  return Boolean(element?.getClientRects().length);
}

/**
 * Returns the props of a screen's title, which takes the browser's focus when the screen opens.
 * Otherwise the focus would stay in the sidebar, or be lost with the previous screen.
 */
export function useTitleFocus() {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (Platform.OS !== 'web' || !isScreenFocused || isFocusInUse()) return;
    // After a page load, the first Tab must reach the skip link and the sidebar.
    if (navigator.userActivation?.hasBeenActive === false) return;
    (ref.current as HTMLElement | null)?.focus({ preventScroll: true });
  }, [isScreenFocused]);

  return Platform.OS === 'web' ? { ref, tabIndex: -1 as const } : {};
}
