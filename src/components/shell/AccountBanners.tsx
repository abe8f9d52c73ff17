import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { DemoBanner } from '@/components/demo/DemoBanner';
import { EditQueueBanners } from '@/components/offline/EditQueueBanners';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount, useSync } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDateTime } from '@/lib/dates/format';
import { formatAge } from '@/lib/dates/formatAge';
import { navigate } from '@/navigation/navigate';

function OfflineBanner() {
  const { t } = useTranslation('states');
  const { server_time: serverTime } = useSync();
  const currentTime = useCurrentTime();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('offline.banner', {
        time: formatDateTime(serverTime),
        age: formatAge(serverTime, currentTime),
      })}
    />
  );
}

function RevokedStoreBanner() {
  const { t } = useTranslation('states');
  const route = use(NavigationRouteContext);
  const canReconnect = useCanEdit('owner');
  const revokedStore = useAccount().stores.find(({ status }) => status === 'revoked');

  if (!revokedStore || route?.name === 'ConnectStore' || route?.name === 'Stores') return null;
  if (!canReconnect) return <Banner message={t('revoked.staffBanner')} />;
  return (
    <Banner
      message={t('revoked.banner')}
      action={{
        label: t('revoked.action'),
        onPress: () => navigate('ConnectStore', { region: revokedStore.region }),
      }}
    />
  );
}

/** The banners that every screen shows above its content. */
export function AccountBanners() {
  const isOnline = useIsOnline();
  return (
    <>
      <DemoBanner />
      {!isOnline && <OfflineBanner />}
      <EditQueueBanners />
      <RevokedStoreBanner />
    </>
  );
}
