import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListScreen } from '@/components/common/ListScreen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerSort } from '@/hooks/useServerSort';
import { api, type RunOutRow, type RunOutTimeline } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatCompactNumber } from '@/lib/format/numbers';
import { formatCount, getCountValues, getStockKey } from '@/lib/inventory/format';

import { Headline } from './Headline';
import { openForecast } from './openForecast';
import { RestockLink } from './RestockLink';
import { RunOutLegend } from './RunOutBar';
import { RUN_OUT_SORTS, RunOutListRow, useRunOutColumns } from './RunOutRows';
import type { FilteredViewProps } from './viewTypes';
import { REAL_SALES_PERCENT, WhatIfControl } from './WhatIfControl';

const GROUPS = ['now', 'week', 'month', 'later'] as const;

function getGroup({ run_out_days: dayCount }: RunOutRow): (typeof GROUPS)[number] {
  if (dayCount === 0) return 'now';
  if (dayCount <= 7) return 'week';
  return dayCount <= 30 ? 'month' : 'later';
}

function RunOutSummary({ timeline }: { timeline: RunOutTimeline }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'timeline' });
  const { horizon_days: days, late_count: lateCount, weeks } = timeline;
  const skus = formatCount('skus', timeline.run_out_count);
  const readouts = weeks.map(({ start_date, count }) =>
    t('readout', { date: formatDate(start_date), skus: formatCount('skus', count) }),
  );
  return (
    <>
      <Headline
        label={t('lead', { days })}
        value={skus}
        detail={lateCount > 0 ? t('late', getCountValues(lateCount)) : t('byWeek')}
      />
      <BarChart
        height={150}
        bars={weeks.map(({ start_date, count }) => ({
          key: start_date,
          label: formatDate(start_date),
          value: count,
          tone: 'accent',
        }))}
        formatY={formatCompactNumber}
        formatReadout={(index) => readouts[index] ?? ''}
        summary={t('summary', { skus, days })}
      />
      <Divider />
    </>
  );
}

export function TimelineView({ frame, criteria, filterBar, onClearFilters }: FilteredViewProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'timeline' });
  const [salesPercent, setSalesPercent] = useState(REAL_SALES_PERCENT);
  const { sortArguments, sortProps } = useServerSort(RUN_OUT_SORTS, {
    sort: 'run_out_date',
    direction: 'asc',
  });
  const list = usePagedList(api.endpoints.listRunOuts, {
    ...criteria,
    ...sortArguments,
    salesPercent,
  });
  const horizonDays = list.data?.horizon_days ?? 1;
  const columns = useRunOutColumns(horizonDays);
  const [firstRow] = list.listProps.items;
  const hasRows = firstRow !== undefined;

  const isGrouped = sortArguments?.sort === 'run_out_date' && sortArguments.direction === 'asc';
  const groups = GROUPS.map((group) => ({
    key: group,
    title: t(`groups.${group}`),
    action: hasRows && group === getGroup(firstRow) && <RestockLink />,
    items: list.listProps.items.filter((row) => getGroup(row) === group),
  }));
  const ungroupedSection = {
    key: 'all',
    title: formatCount('skus', list.data?.run_out_count ?? 0),
    action: <RestockLink />,
    items: list.listProps.items,
  };

  return (
    <ListScreen
      {...frame}
      {...list.listProps}
      {...sortProps}
      sections={isGrouped ? groups : [ungroupedSection]}
      getKey={getStockKey}
      renderRow={(row) => <RunOutListRow row={row} horizonDays={horizonDays} />}
      onPressRow={openForecast}
      columns={columns}
      listFooter={
        hasRows && (
          <>
            <RefreshErrorBanner query={list} />
            <AppText variant="caption" color="secondary">
              {t('note', { days: horizonDays })}
            </AppText>
          </>
        )
      }
      placeholder={
        <ScreenState
          query={list}
          skeleton={<SkeletonCard height={280} />}
          onClearFilters={onClearFilters}
          empty={{
            icon: 'checkmark-circle-outline',
            tone: 'positive',
            title: t('empty.title'),
            message: t('empty.message'),
          }}
        />
      }
    >
      {filterBar}
      {(list.data || salesPercent !== REAL_SALES_PERCENT) && (
        <Card>
          {list.data && hasRows && <RunOutSummary timeline={list.data} />}
          <WhatIfControl salesPercent={salesPercent} onChange={setSalesPercent} />
        </Card>
      )}
      {hasRows && <RunOutLegend />}
    </ListScreen>
  );
}
