import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SkeletonTiles } from '@/components/common/SkeletonTiles';
import { useSignOut } from '@/components/offline/useSignOut';

import { ErrorState } from './ErrorState';
import type { QueryState } from './RefreshErrorBanner';

/** Shown until the first sync of a session has succeeded. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation(['states', 'navigation']);
  const { requestSignOut, signOutDialog } = useSignOut();
  const hasFailed = Boolean(query.error) && !query.isFetching;

  return (
    <Screen level="tab" title={t('navigation:appName')} isNarrow={hasFailed} isCentered={hasFailed}>
      {hasFailed ? (
        <>
          <ErrorState error={query.error} onRetry={query.refetch} />
          <Button variant="ghost" label={t('signOut')} onPress={requestSignOut} />
          {signOutDialog}
        </>
      ) : (
        <>
          <SkeletonCard height={220} />
          <SkeletonTiles />
        </>
      )}
    </Screen>
  );
}
