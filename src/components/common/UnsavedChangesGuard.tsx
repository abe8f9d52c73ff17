import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

/** Asks before any navigation that removes the screen while `isDirty` is true. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardChangesDialog
      isOpen={blockedAction !== null}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
