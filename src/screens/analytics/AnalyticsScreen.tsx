import { AnalyticsOverview } from '@/components/analytics/AnalyticsOverview';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { RankingView } from '@/components/analytics/RankingView';
import { RefundsView } from '@/components/analytics/RefundsView';
import type { ScreenProps } from '@/components/common/screenTypes';
import { Tabs } from '@/components/common/Tabs';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { useIsDemo } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';
import { useAppDispatch } from '@/store/hooks';
import { salesFiltersChanged } from '@/store/salesFiltersSlice';

const TABS = ['product', 'brand', 'supplier', 'customer', 'refunds'] as const;

export default function AnalyticsScreen() {
  const { t } = useTranslation('analytics');
  const params = useRouteParams('Analytics');
  const { label } = useMarketplaceScope();
  const isDemo = useIsDemo();
  const tab = TABS.find((name) => name === params?.tab) ?? 'product';

  // A link from an attention item opens the period and channels that the item describes.
  const dispatch = useAppDispatch();
  const preset = params?.preset;
  useEffect(() => {
    if (preset === '30d') dispatch(salesFiltersChanged({ period: { preset }, channel: 'all' }));
  }, [dispatch, preset]);

  const screenProps: ScreenProps = {
    level: 'section',
    title: t('title'),
    subtitle: label,
    headerContent: <SalesHeaderControls isCustomDisabled={isDemo} />,
    toolbar: (
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigationRef.setParams({ tab: value })}
      />
    ),
  };

  return (
    <CurrencyScope
      level="section"
      title={t('title')}
      currency={params?.currency}
      renderOverview={(reports) => (
        <AnalyticsOverview tab={tab} reports={reports} screenProps={screenProps} />
      )}
    >
      {(report) =>
        tab === 'refunds' ? (
          <RefundsView report={report} screenProps={screenProps} />
        ) : (
          <RankingView dimension={tab} report={report} screenProps={screenProps} />
        )
      }
    </CurrencyScope>
  );
}
