import { useTranslation } from 'react-i18next';
import type { ComponentProps } from 'react';

import { AppText } from '@/components/common/AppText';
import type { EmptyState } from '@/components/common/EmptyState';
import { type QueryState, RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import type { AdRowPage } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';

type Props = { list: QueryState<AdRowPage> };

export function AdRowsPlaceholder({
  list,
  empty,
}: Props & { empty: ComponentProps<typeof EmptyState> }) {
  const { t } = useTranslation('ads');
  const importing = {
    icon: 'hourglass-outline',
    title: t('importing.rowsTitle'),
    message: t('importing.message'),
  } as const;
  return (
    <ScreenState query={list} empty={list.currentData?.covered_start_date ? empty : importing} />
  );
}

export function AdRowsFooter({ list }: Props) {
  const { t } = useTranslation('ads');
  const { range } = useSalesFilters();
  const startDate = list.currentData?.covered_start_date;
  return (
    <>
      <RefreshErrorBanner query={list} />
      {startDate && startDate > range.start && (
        <AppText variant="caption" color="secondary" align="center">
          {t('period.listStart', { date: formatDate(startDate, 'medium') })}
        </AppText>
      )}
    </>
  );
}
