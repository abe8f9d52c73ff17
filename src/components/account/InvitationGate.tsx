import { useState, type ReactNode } from 'react';

import { LazyOverlay } from '@/components/shell/LazyOverlay';
import { useProfileQuery } from '@/hooks/useProfileQuery';
import { createLazyModule } from '@/lib/async/lazyModule';

const promptModule = createLazyModule(() => import('./InvitationPrompt'));

/** Asks the user about each open invitation. `children` render once none is left to answer. */
export function InvitationGate({ children }: { children: ReactNode }) {
  const { currentData: profile, isLoading } = useProfileQuery();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const invitation = profile?.invitations.find(({ id }) => !dismissedIds.includes(id));

  if (isLoading) return null;
  if (!invitation) return children;
  const dismissInvitation = () => setDismissedIds([...dismissedIds, invitation.id]);
  return (
    <LazyOverlay key={invitation.id} lazyModule={promptModule} onClose={dismissInvitation}>
      {({ default: InvitationPrompt }) => (
        <InvitationPrompt invitation={invitation} onClose={dismissInvitation} />
      )}
    </LazyOverlay>
  );
}
