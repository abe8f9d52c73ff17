import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { CurrencyGroups } from '@/components/analytics/CurrencyGroups';
import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import {
  AttentionPreview,
  type AttentionTab,
  EMPTY_ICONS,
  PREVIEW_ITEM_COUNT,
} from '@/components/attention/AttentionPreview';
import { AttentionRow } from '@/components/attention/AttentionRow';
import { AttentionSheet } from '@/components/attention/AttentionSheet';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListScreen } from '@/components/common/ListScreen';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { Tabs } from '@/components/common/Tabs';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type AttentionItem, useListAttentionItemsQuery } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const TABS = ['open', 'snoozed'] as const;

type GroupProps = { currency: string; tab: AttentionTab };

export default function AttentionScreen() {
  const { t } = useTranslation(['analytics', 'common']);
  const params = useRouteParams('Attention');
  const { label } = useMarketplaceScope();
  const refreshAccount = useRefreshAccount();
  const tab = params?.tab === 'snoozed' ? 'snoozed' : 'open';

  const screenProps: ScreenProps = {
    isNarrow: true,
    title: t('attention.title'),
    subtitle: label,
    actions: <MarketplaceButton />,
    toolbar: (
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`attention.${value}`) }))}
        value={tab}
        onChange={(value) => navigationRef.setParams({ tab: value })}
      />
    ),
  };

  const renderOverview = (reports: SalesReport[]) => (
    <Screen {...screenProps} onRefresh={refreshAccount}>
      <CurrencyChips hasOverview value={null} />
      <CurrencyGroups reports={reports} linkLabel={t('common:actions.seeAll')}>
        {({ currency }) => <GroupPreview currency={currency} tab={tab} />}
      </CurrencyGroups>
    </Screen>
  );

  return (
    <CurrencyScope
      title={screenProps.title}
      currency={params?.currency}
      renderOverview={renderOverview}
    >
      {({ currency }) => <AttentionList currency={currency} tab={tab} screenProps={screenProps} />}
    </CurrencyScope>
  );
}

function GroupPreview({ currency, tab }: GroupProps) {
  const query = useListAttentionItemsQuery({
    currency,
    isSnoozed: tab === 'snoozed',
    limit: PREVIEW_ITEM_COUNT,
  });
  return (
    <Card>
      <AttentionPreview query={query} tab={tab} />
    </Card>
  );
}

function AttentionList({ currency, tab, screenProps }: GroupProps & { screenProps: ScreenProps }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const { marketplaceId } = useMarketplaceScope();
  const [selected, setSelected] = useState<AttentionItem | null>(null);
  const list = usePagedList(api.endpoints.listAttentionItems, {
    currency,
    marketplaceId,
    isSnoozed: tab === 'snoozed',
  });

  return (
    <ListScreen
      {...screenProps}
      {...list.listProps}
      items={list.currentData?.items}
      getKey={(item) => item.key}
      renderRow={(item) => <AttentionRow item={item} />}
      onPressRow={setSelected}
      placeholder={
        <ScreenState
          query={list}
          empty={{
            icon: EMPTY_ICONS[tab],
            title: t(`empty.${tab}.title`),
            message: t(`empty.${tab}.message`),
          }}
        />
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      <CurrencyChips hasOverview value={currency} />
      <AppText variant="caption" color="secondary">
        {t('order')}
      </AppText>
      {selected && <AttentionSheet item={selected} onClose={() => setSelected(null)} />}
    </ListScreen>
  );
}
