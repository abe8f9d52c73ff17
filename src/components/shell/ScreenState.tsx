import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useAccessRefusal } from '@/hooks/useAccess';
import type { AccessRequirements } from '@/lib/account/access';
import { isApiError } from '@/lib/api/apiError';

import { ErrorState } from './ErrorState';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RefreshErrorBanner, type QueryState } from './RefreshErrorBanner';
import { RefusalState } from './RefusalState';

interface Props<Data> {
  /** The result of a generated query hook, or of usePagedList. */
  query: QueryState<Data>;
  /** Requirements beyond the route's own, for one part of a screen. */
  requires?: AccessRequirements;
  /** The loading state, in the shape of the content. */
  skeleton?: ReactNode;
  empty?: ComponentProps<typeof EmptyState>;
  isEmpty?: (data: Data) => boolean;
  /** Given only while a search or filter is active: empty data then means "no results". */
  onClearFilters?: () => void;
  /** The content has write controls, so viewers get a notice above it. */
  isEditable?: boolean;
  /** Omitted in a ListScreen's placeholder, which renders only when the list has no rows. */
  children?: (data: Data) => ReactNode;
}

/** Decides among a query's states: refused, loading, failed, no results, empty and content. */
export function ScreenState<Data>({
  query,
  requires,
  skeleton = <SkeletonList />,
  empty,
  isEmpty,
  onClearFilters,
  isEditable = false,
  children,
}: Props<Data>) {
  const { t } = useTranslation('states');
  const refusal = useAccessRefusal(requires);
  const { currentData: data, error, isFetching } = query;
  const isDeleted = isApiError(error) && error.status === 404;

  if (refusal) return <RefusalState refusal={refusal} />;
  if (error && !isFetching && (data === undefined || isDeleted)) {
    return <ErrorState error={error} onRetry={query.refetch} />;
  }
  if (data === undefined) return skeleton;

  if (children && !isEmpty?.(data)) {
    return (
      <>
        <RefreshErrorBanner query={query} />
        {isEditable && <ReadOnlyNotice />}
        {children(data)}
      </>
    );
  }
  if (onClearFilters) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('noResults.title')}
        message={t('noResults.message')}
        secondaryAction={{ label: t('noResults.action'), onPress: onClearFilters }}
      />
    );
  }
  return empty ? <EmptyState {...empty} /> : null;
}
