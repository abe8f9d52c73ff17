import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Offers a retry when a refresh or a next page failed while earlier data is still on screen. */
export function RefreshErrorBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation('states');
  // Offline, the app-wide banner already says that the data may be old.
  const isOnline = useIsOnline();

  if (!isOnline || !query.error || query.isFetching || query.currentData === undefined) return null;
  return (
    <Banner
      message={t('error.refreshFailed')}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}
