import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { ScreenState } from '@/components/shell/ScreenState';
import { StoreCard } from '@/components/stores/StoreCard';
import { UploadReportsRow } from '@/components/stores/UploadReportsRow';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useListStoresQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

const POLLING_INTERVAL_MS = 5000;
const REGIONS = ['na', 'eu', 'fe'] as const;

export default function StoresScreen() {
  const { t } = useTranslation('stores');
  const { role } = useAccount();
  const canEdit = useCanEdit('owner');
  const isFocused = useIsFocused();
  const query = useListStoresQuery(undefined, {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
  });
  const unusedRegion = REGIONS.find(
    (region) => !query.data?.stores.some((store) => store.region === region),
  );

  return (
    <Screen level="section" title={t('title')} isNarrow onRefresh={query.refetch}>
      <ScreenState query={query} skeleton={<SkeletonCard height={240} />}>
        {({ stores, can_connect: canConnect }) => (
          <>
            {role !== 'owner' && <Banner tone="neutral" message={t('ownerOnly')} />}
            {stores.map((store) => (
              <StoreCard key={store.id} store={store} canConnect={canConnect} />
            ))}
            <RowGroup>
              {canConnect && unusedRegion && (
                <SettingsRow
                  icon="add-outline"
                  title={t('addRegion.title')}
                  subtitle={t('addRegion.subtitle')}
                  disabled={!canEdit}
                  onPress={() => navigate('ConnectStore', { region: unusedRegion })}
                />
              )}
              <UploadReportsRow disabled={!canEdit} />
            </RowGroup>
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
