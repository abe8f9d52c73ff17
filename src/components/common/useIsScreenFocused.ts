import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but true outside any screen, where that hook throws. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const subscriptions = [
      navigation?.addListener('focus', onChange),
      navigation?.addListener('blur', onChange),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
