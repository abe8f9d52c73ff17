import {
  type NavigationAction,
  NavigationContext,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before any navigation that removes the screen while `isDirty` is true. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(isDirty);

  // The dialog is detached from its screen, which may be covered by another when it is removed.
  return (
    <NavigationContext value={undefined}>
      <DiscardChangesDialog
        isOpen={blockedAction !== null}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    </NavigationContext>
  );
}
