import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useProfileQuery } from '@/hooks/useProfileQuery';

const InvitationPrompt = lazy(() => import('./InvitationPrompt'));

/** Asks the user about each open invitation. `children` render once none is left to answer. */
export function InvitationGate({ children }: { children: ReactNode }) {
  const { currentData: profile, isLoading } = useProfileQuery();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const invitation = profile?.invitations.find(({ id }) => !dismissedIds.includes(id));

  if (isLoading) return null;
  if (!invitation) return children;
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <InvitationPrompt
          key={invitation.id}
          invitation={invitation}
          onClose={() => setDismissedIds([...dismissedIds, invitation.id])}
        />
      </Suspense>
    </ErrorBoundary>
  );
}
