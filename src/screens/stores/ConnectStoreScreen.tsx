import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { useSignOut } from '@/components/offline/useSignOut';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { ConnectionSteps } from '@/components/stores/ConnectionSteps';
import { RegionPicker } from '@/components/stores/RegionPicker';
import { StoreConfirmation } from '@/components/stores/StoreConfirmation';
import { UploadReportsRow } from '@/components/stores/UploadReportsRow';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoreAuthorization } from '@/hooks/useStoreAuthorization';
import { useListMarketplacesQuery, useListStoresQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const RETURN_ERRORS = ['denied', 'expired', 'wrong_region', 'amazon_unavailable'] as const;

function ReturnErrorBanner({ error }: { error: string }) {
  const { t } = useTranslation('stores');
  const name = RETURN_ERRORS.find((knownError) => knownError === error) ?? 'amazon_unavailable';

  return (
    <Banner title={t(`returnErrors.${name}.title`)} message={t(`returnErrors.${name}.message`)} />
  );
}

export default function ConnectStoreScreen() {
  const { t } = useTranslation(['stores', 'states']);
  const { requestSignOut, signOutDialog } = useSignOut();
  const params = useRouteParams('ConnectStore');
  const { user, stores, marketplaces: ownMarketplaces } = useAccount();
  const canEdit = useCanEdit('owner');
  const isOnline = useIsOnline();
  const marketplacesQuery = useListMarketplacesQuery();
  const canConnect = useListStoresQuery().data?.can_connect ?? true;
  const { startAuthorization, isWaiting, error, isRenewal } = useStoreAuthorization();
  const [selectedId, setSelectedId] = useState(params?.marketplaceId);

  const candidates = (marketplacesQuery.data ?? []).filter(({ id, region }) =>
    selectedId ? id === selectedId : region === (params?.region ?? stores[0]?.region ?? 'na'),
  );
  const selected =
    candidates.find(({ id }) => ownMarketplaces.some((own) => own.id === id)) ??
    candidates[0] ??
    marketplacesQuery.data?.[0];
  const isReconnection = stores.some(
    ({ region, status }) => region === selected?.region && status !== 'uploaded',
  );

  if (params?.code) {
    const restart = () => navigate('ConnectStore', { marketplaceId: params.marketplaceId });
    return (
      <Screen title={t('connect.title')} isNarrow>
        <StoreConfirmation code={params.code} onRestart={restart} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t(isReconnection ? 'connect.reconnectTitle' : 'connect.title')}
      subtitle={t('connect.subtitle')}
      isNarrow
      actions={
        <IconButton
          variant="header"
          icon="person-outline"
          label={t('connect.account')}
          onPress={() => navigate('Account')}
        />
      }
      footer={
        canConnect && (
          <Button
            label={t('connect.continue')}
            icon="open-outline"
            isLoading={isWaiting}
            disabled={!selected || !canEdit || !isOnline}
            onPress={() => selected && startAuthorization(selected)}
          />
        )
      }
    >
      <ErrorBanner error={error} />
      {params?.error && !isWaiting && !error && <ReturnErrorBanner error={params.error} />}
      {isRenewal && <Banner tone="info" message={t('connect.renewal')} />}
      {canConnect ? (
        <>
          <ScreenState query={marketplacesQuery} skeleton={<SkeletonCard height={300} />}>
            {(marketplaces) =>
              selected && (
                <RegionPicker
                  marketplaces={marketplaces}
                  selected={selected}
                  onSelect={setSelectedId}
                />
              )
            }
          </ScreenState>
          <Card>
            {!isReconnection && <ConnectionSteps currentIndex={0} />}
            <AppText variant="caption" color="secondary" align="center">
              {t(isReconnection ? 'connect.reconnectNote' : 'connect.note')}
            </AppText>
          </Card>
          <RowGroup>
            <UploadReportsRow />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="storefront-outline"
          badgeIcon="cloud-upload"
          title={t('connect.unavailableTitle')}
          message={t('errorCodes.amazon_not_configured')}
          action={{ label: t('upload.title'), onPress: () => navigate('ReportUpload') }}
        />
      )}
      {stores.length === 0 && (
        <RowGroup>
          <SettingsRow
            icon="log-out-outline"
            tone="neutral"
            title={t('states:signOut')}
            subtitle={user.email}
            hasChevron={false}
            onPress={requestSignOut}
          />
        </RowGroup>
      )}
      {signOutDialog}
    </Screen>
  );
}
