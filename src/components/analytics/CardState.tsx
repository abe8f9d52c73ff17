import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Skeleton } from '@/components/common/Skeleton';
import type { QueryState } from '@/components/shell/RefreshErrorBanner';
import { getErrorMessage } from '@/lib/api/errorMessage';

type Props<Data> = {
  query: QueryState<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
};

/** The loading and failed states of a Dashboard card, which must not displace the other cards. */
export function CardState<Data>({ query, skeletonHeight = 200, children }: Props<Data>) {
  const { t } = useTranslation('common');
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error || query.isFetching) return <Skeleton height={skeletonHeight} />;
  return (
    <Banner
      tone="neutral"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}
