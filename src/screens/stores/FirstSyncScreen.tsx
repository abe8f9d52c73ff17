import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { showToast } from '@/components/common/toast';
import { ScreenState } from '@/components/shell/ScreenState';
import { ConnectionSteps } from '@/components/stores/ConnectionSteps';
import { StoreProblemBanner } from '@/components/stores/StoreProblemBanner';
import { useGetStoreQuery, type StoreResponse } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';
import { refreshAccount } from '@/store/accountSync';
import { useAppDispatch } from '@/store/hooks';

const POLLING_INTERVAL_MS = 2000;

function FirstSyncProgress({ store }: { store: StoreResponse }) {
  const { t } = useTranslation('stores');
  const hasMarketplaces = store.marketplace_ids.length > 0;
  const stage = t(hasMarketplaces ? 'firstSync.waitingForOrders' : 'firstSync.findingMarketplaces');

  useAnnouncement(store.status === 'active' ? stage : t('firstSync.stoppedTitle'));

  if (store.status !== 'active') {
    return (
      <Card title={t('firstSync.stoppedTitle')}>
        <StoreProblemBanner store={store} />
        <Button label={t('firstSync.openStores')} onPress={() => navigate('Stores')} />
      </Card>
    );
  }
  return (
    <>
      <EmptyState
        icon="storefront-outline"
        badgeIcon="checkmark"
        tone="positive"
        title={t('firstSync.connectedTitle', { name: store.name ?? t('firstSync.unnamedStore') })}
        message={t('firstSync.message')}
      />
      <Card>
        <ConnectionSteps currentIndex={1} />
        <ProgressBar fraction={hasMarketplaces ? 2 / 3 : 1 / 3} label={stage} />
        <AppText variant="label" color="secondary" align="center" aria-live="polite">
          {stage}
        </AppText>
      </Card>
    </>
  );
}

export default function FirstSyncScreen() {
  const { t } = useTranslation('stores');
  const dispatch = useAppDispatch();
  const { storeId } = useRouteParams('FirstSync');
  const isFocused = useIsFocused();
  const query = useGetStoreQuery(
    { storeId },
    { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0, refetchOnMountOrArgChange: true },
  );
  const store = query.currentData;
  const isReady = store?.status === 'active' && store.backfill?.has_recent_orders === true;
  const isComplete = store?.backfill?.is_complete === true;

  useEffect(() => {
    if (!isReady || !isFocused) return;
    void dispatch(refreshAccount());
    navigate('Dashboard');
    showToast({ tone: 'positive', message: t(isComplete ? 'firstSync.done' : 'firstSync.recent') });
  }, [isReady, isComplete, isFocused, dispatch, t]);

  return (
    <Screen
      title={t('firstSync.title')}
      isNarrow
      footer={
        <Button
          variant="secondary"
          label={t('firstSync.skip')}
          onPress={() => navigate('Dashboard')}
        />
      }
    >
      <ScreenState query={query} skeleton={<SkeletonCard height={320} />}>
        {(loadedStore) => <FirstSyncProgress store={loadedStore} />}
      </ScreenState>
    </Screen>
  );
}
