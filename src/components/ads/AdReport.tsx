import { useSalesFilters } from '@/hooks/useSalesFilters';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SortChip } from '@/components/analytics/SortChip';
import { useListSort } from '@/components/analytics/useListSort';
import { EmptyState } from '@/components/common/EmptyState';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { ExportButton } from '@/components/exports/ExportButton';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAdFilters } from '@/hooks/useAdFilters';
import { useIsWide } from '@/hooks/useIsWide';
import { usePagedList } from '@/hooks/usePagedList';
import { formatAdMetric, MAIN_AD_METRICS } from '@/lib/ads/adMetrics';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { type AdLevel, type AdSubject, api, useGetAdSummaryQuery } from '@/lib/api/generated';

import { AdChange } from './AdChange';
import { getAdListProps } from './adListProps';
import { AdOverview } from './AdOverview';
import { AdPeriodPicker } from './AdPeriodPicker';
import { AdRowsFooter, AdRowsPlaceholder } from './AdRowsState';
import { AdSpendHero } from './AdSpendHero';
import { WastedSpendCard } from './WastedSpendCard';

type Props = {
  currency?: string;
  campaignId?: string;
  keywordId?: string;
  getScreenProps: (subject: AdSubject | undefined) => ScreenProps;
  /** Precedes the figures, which then do not overlap the header. */
  notice?: ReactNode;
};

function getListLevel(subject: AdSubject | undefined): AdLevel {
  if (!subject) return 'campaign';
  return subject.is_automatic || subject.keyword_text !== null ? 'search_term' : 'keyword';
}

/** The figures of all ads, a campaign or a keyword, above the list of the next level. */
export function AdReport({ campaignId, keywordId, getScreenProps, notice, ...props }: Props) {
  const { t } = useTranslation('ads');
  const isWide = useIsWide();
  const { currency, rangeArguments, comparisonArguments } = useAdFilters(props.currency);
  const { sort, sortArguments, selectKey, onSortChange } = useListSort(MAIN_AD_METRICS);
  const { period: selectedPeriod, updateFilters } = useSalesFilters();
  const filters = { ...rangeArguments, campaignId, keywordId };
  const summaryQuery = useGetAdSummaryQuery({ ...filters, ...comparisonArguments });
  const summary = summaryQuery.currentData;
  const hasActivity = Object.values(summary?.period?.totals ?? {}).some((value) => value !== 0);
  const period = hasActivity ? summary?.period : undefined;
  const subject = summaryQuery.data?.subject ?? undefined;
  const level = getListLevel(subject);
  const rowFilters = { ...filters, level, ...sortArguments };
  const list = usePagedList(
    api.endpoints.listAdRows,
    campaignId && !subject ? skipToken : rowFilters,
  );
  const screenProps = getScreenProps(subject);
  // A phone's header has no room for a third action beside the marketplace's name.
  const exportButton = (
    <ExportButton
      path="/exports/ads"
      params={convertToQueryParameters(rowFilters)}
      fileName={`ads-${level}.csv`}
      isInHeader={isWide}
    />
  );

  return (
    <ListScreen
      {...screenProps}
      {...list.listProps}
      {...getAdListProps({ level, currency, breakEvenAcos: summary?.break_even_acos ?? null })}
      items={period ? list.currentData?.items : undefined}
      sort={sort}
      onSortChange={onSortChange}
      onRefresh={() => Promise.all([summaryQuery.refetch(), period && list.refetch()])}
      headerContent={<AdPeriodPicker />}
      actions={
        <>
          {period && isWide && exportButton}
          {screenProps.actions}
        </>
      }
      hero={
        period &&
        !isWide && (
          <AdSpendHero
            label={t('adSpend')}
            value={formatAdMetric('spend', period.totals, currency)}
          >
            <AdChange
              metric="spend"
              comparison={summary?.comparison ?? null}
              currency={currency}
              variant="header"
            />
          </AdSpendHero>
        )
      }
      hasOverlap={Boolean(period) && !notice}
      placeholder={
        period && (
          <AdRowsPlaceholder
            list={list}
            empty={{
              icon: 'megaphone-outline',
              title: t('empty.title'),
              message: t('empty.message'),
            }}
          />
        )
      }
      listFooter={period && <AdRowsFooter list={list} />}
    >
      {notice}
      <ScreenState query={summaryQuery} skeleton={<SkeletonCard height={320} />}>
        {(loaded) =>
          period ? (
            <AdOverview
              summary={loaded}
              period={period}
              currency={currency}
              hasOverlap={!notice}
              aside={
                !campaignId &&
                loaded.wasted_spend && (
                  <WastedSpendCard wasted={loaded.wasted_spend} currency={currency} />
                )
              }
            />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t(loaded.period ? 'empty.title' : 'period.unreportedTitle')}
              message={t(loaded.period ? 'empty.message' : 'period.unreportedMessage')}
              action={
                selectedPeriod.preset === '30d'
                  ? undefined
                  : {
                      label: t('empty.action'),
                      onPress: () => updateFilters({ period: { preset: '30d' } }),
                    }
              }
            />
          )
        }
      </ScreenState>
      {period && (
        <SectionHeader
          title={t(`levels.${level}.title`)}
          action={
            !isWide && (
              <Row>
                <SortChip
                  options={MAIN_AD_METRICS.map((value) => ({
                    value,
                    label: t(`metrics.${value}`),
                  }))}
                  value={sort.key}
                  onChange={selectKey}
                />
                {exportButton}
              </Row>
            )
          }
        />
      )}
    </ListScreen>
  );
}
