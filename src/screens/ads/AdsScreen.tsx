import { navigate } from '@/navigation/navigate';
import { useTranslation } from 'react-i18next';

import { AdConnectionBanner } from '@/components/ads/AdConnectionBanner';
import { AdConnectionButton } from '@/components/ads/AdConnectionButton';
import { AdCurrencyOverview } from '@/components/ads/AdCurrencyOverview';
import { AdReport } from '@/components/ads/AdReport';
import { AdsConfirmation } from '@/components/ads/AdsConfirmation';
import { ConnectAdsPrompt } from '@/components/ads/ConnectAdsPrompt';
import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAdFilters } from '@/hooks/useAdFilters';
import { useAdsAuthorization } from '@/hooks/useAdsAuthorization';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useListAdConnectionsQuery } from '@/lib/api/generated';
import { useRouteParams } from '@/navigation/useRouteParams';

function isConnectionBroken({ status }: { status: string | null }): boolean {
  return status === 'revoked' || status === 'error';
}

export default function AdsScreen() {
  const { t } = useTranslation('ads');
  const params = useRouteParams('Ads');
  const { label, marketplaces, currencies } = useMarketplaceScope();
  const { currency } = useAdFilters(params?.currency);
  const authorization = useAdsAuthorization(currency);
  const query = useListAdConnectionsQuery();

  const shownMarketplaces = marketplaces.filter((entry) => entry.currency === currency);
  const connections = query.data?.connections ?? [];
  const connection = connections.find((entry) =>
    shownMarketplaces.some(({ store_id: storeId }) => storeId === entry.store_id),
  );
  const hasProfile = shownMarketplaces.some(({ id }) => connection?.marketplace_ids.includes(id));
  const isBroken = connection !== undefined && isConnectionBroken(connection);
  // The overview has no banner, so a problem is shown with its currency's report instead.
  const hasProblem = params?.error !== undefined || connections.some(isConnectionBroken);
  const hasOverview =
    currencies.length > 1 && !hasProblem && connections.some((entry) => entry.last_sync_at);
  const hasNotice = isBroken || params?.error || authorization.error || currencies.length > 1;
  const notice = hasNotice ? (
    <>
      <AdConnectionBanner
        connection={connection}
        authorization={authorization}
        returnError={params?.error}
      />
      <CurrencyChips hasOverview={hasOverview} value={currency} />
    </>
  ) : undefined;
  const screenProps: ScreenProps = {
    level: 'section',
    title: t('title'),
    subtitle: label,
    actions: (
      <>
        {connection?.status && (
          <AdConnectionButton connection={connection} authorization={authorization} />
        )}
        <MarketplaceButton />
      </>
    ),
  };

  if (params?.code) {
    return (
      <Screen {...screenProps} isNarrow>
        <AdsConfirmation code={params.code} />
      </Screen>
    );
  }
  if (hasOverview && !params?.currency) {
    return <AdCurrencyOverview screenProps={{ ...screenProps, actions: <MarketplaceButton /> }} />;
  }
  if (connection?.last_sync_at && hasProfile) {
    return <AdReport currency={currency} notice={notice} getScreenProps={() => screenProps} />;
  }

  const waitingState = connection?.last_sync_at ? 'noProfile' : 'importing';
  return (
    <Screen
      {...screenProps}
      isNarrow
      onRefresh={query.refetch}
      footer={
        connection?.status === null &&
        query.data?.can_connect && (
          <Button
            label={t('connect.action')}
            icon="open-outline"
            isLoading={authorization.isWaiting}
            disabled={!authorization.isAllowed}
            onPress={() => authorization.startAuthorization(connection.store_id)}
          />
        )
      }
    >
      {notice}
      <ScreenState query={query} skeleton={<SkeletonCard height={320} />}>
        {({ can_connect: canConnect }) => {
          if (!connection) {
            return (
              <EmptyState
                icon="storefront-outline"
                title={t('noStore.title')}
                message={t('noStore.message')}
                action={{ label: t('noStore.action'), onPress: () => navigate('Stores') }}
              />
            );
          }
          if (connection.status === null) {
            return <ConnectAdsPrompt canConnect={canConnect} isOwner={authorization.isOwner} />;
          }
          if (isBroken) return null;
          return (
            <EmptyState
              icon={waitingState === 'importing' ? 'hourglass-outline' : 'megaphone-outline'}
              title={t(`${waitingState}.title`)}
              message={t(`${waitingState}.message`)}
            />
          );
        }}
      </ScreenState>
    </Screen>
  );
}
