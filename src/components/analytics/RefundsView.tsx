import { useCanEdit } from '@/hooks/useAccess';
import { navigate } from '@/navigation/navigate';
import { CurrencyChips } from './CurrencyChips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/common/ListScreen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { ExportButton } from '@/components/exports/ExportButton';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { api, type RefundFigures } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';

import { FilterBar } from './FilterBar';
import { getRefundListProps } from './refundListProps';
import { RefundSheet } from './RefundSheet';
import { RefundSummary } from './RefundSummary';
import { SortChip } from './SortChip';
import { useListSort } from './useListSort';

const SORT_KEYS = ['units', 'rate', 'amount'] as const;

type Props = { report: SalesReport; screenProps: ScreenProps };

export function RefundsView({ report, screenProps }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'refunds' });
  const { sort, sortArguments, selectKey, onSortChange } = useListSort(SORT_KEYS);
  const [explained, setExplained] = useState<RefundFigures | null>(null);
  const periodArguments = usePeriodArguments(report);
  const list = usePagedList(api.endpoints.listRefundRates, {
    ...periodArguments,
    ...sortArguments,
  });
  const canConnect = useCanEdit('owner');
  const page = list.currentData;
  const { currency } = report;
  const emptyKey = report.isUploadOnly ? 'uploadOnly' : 'empty';

  return (
    <ListScreen
      {...screenProps}
      {...list.listProps}
      {...getRefundListProps(currency)}
      items={page?.items}
      onPressRow={setExplained}
      sort={sort}
      onSortChange={onSortChange}
      actions={
        <>
          <ExportButton
            path="/exports/refunds"
            params={convertToQueryParameters(periodArguments)}
            fileName="refunds.csv"
          />
          <MarketplaceButton />
        </>
      }
      placeholder={
        <ScreenState
          query={list}
          empty={{
            icon: 'return-down-back-outline',
            title: t(`${emptyKey}.title`),
            message: t(`${emptyKey}.message`),
            action:
              report.isUploadOnly && canConnect
                ? { label: t('uploadOnly.action'), onPress: () => navigate('ConnectStore') }
                : undefined,
          }}
        />
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      <FilterBar
        report={report}
        currencyChips={<CurrencyChips hasOverview value={report.currency} />}
      >
        <SortChip
          options={SORT_KEYS.map((value) => ({ value, label: t(value) }))}
          value={sort.key}
          onChange={selectKey}
        />
      </FilterBar>
      {page && page.items.length > 0 && (
        <RefundSummary
          page={page}
          currency={currency}
          onExplain={() => setExplained(page.totals)}
        />
      )}
      {explained && (
        <RefundSheet figures={explained} currency={currency} onClose={() => setExplained(null)} />
      )}
    </ListScreen>
  );
}
