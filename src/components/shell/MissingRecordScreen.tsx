import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import type { QueryState } from './RefreshErrorBanner';

type Props = { title: string; query: QueryState<unknown> };

/** Replaces a detail screen whose record is absent from the list that `query` loads. */
export function MissingRecordScreen({ title, query }: Props) {
  function renderState() {
    // A record that was just created appears with the refetch.
    if (query.isFetching) return <SkeletonCard height={200} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <NotFoundState />;
  }

  return (
    <Screen title={title} isNarrow>
      {renderState()}
    </Screen>
  );
}
