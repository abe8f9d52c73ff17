import { useGetProfileQuery } from '@/lib/api/generated';

import { useIsDemo } from './useAccess';

/** The user's organizations and invitations. The demo has no user, so there it stays empty. */
export function useProfileQuery() {
  return useGetProfileQuery(undefined, { skip: useIsDemo() });
}
