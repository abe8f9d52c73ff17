import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { AttentionRow } from '@/components/attention/AttentionRow';
import { AttentionSheet } from '@/components/attention/AttentionSheet';
import { AppText } from '@/components/common/AppText';
import { ListScreen } from '@/components/common/ListScreen';
import { Tabs } from '@/components/common/Tabs';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type AttentionItem } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const TABS = ['open', 'snoozed'] as const;

export default function AttentionScreen() {
  const { t } = useTranslation('analytics');
  const params = useRouteParams('Attention');
  const tab = params?.tab === 'snoozed' ? 'snoozed' : 'open';
  return (
    <CurrencyScope title={t('attention.title')} currency={params?.currency}>
      {({ currency }) => <AttentionList currency={currency} tab={tab} />}
    </CurrencyScope>
  );
}

function AttentionList({ currency, tab }: { currency: string; tab: (typeof TABS)[number] }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const { marketplaceId, label } = useMarketplaceScope();
  const [selected, setSelected] = useState<AttentionItem | null>(null);
  const list = usePagedList(api.endpoints.listAttentionItems, {
    currency,
    marketplaceId,
    isSnoozed: tab === 'snoozed',
  });

  return (
    <ListScreen
      {...list.listProps}
      isNarrow
      title={t('title')}
      subtitle={label}
      actions={<MarketplaceButton />}
      toolbar={
        <Tabs
          options={TABS.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={(value) => navigationRef.setParams({ tab: value })}
        />
      }
      items={list.currentData?.items}
      getKey={(item) => item.key}
      renderRow={(item) => <AttentionRow item={item} />}
      onPressRow={setSelected}
      placeholder={
        <ScreenState
          query={list}
          empty={{
            icon: tab === 'open' ? 'checkmark-circle-outline' : 'alarm-outline',
            title: t(`empty.${tab}.title`),
            message: t(`empty.${tab}.message`),
          }}
        />
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      <CurrencyChips value={currency} />
      <AppText variant="caption" color="secondary">
        {t('order')}
      </AppText>
      {selected && <AttentionSheet item={selected} onClose={() => setSelected(null)} />}
    </ListScreen>
  );
}
