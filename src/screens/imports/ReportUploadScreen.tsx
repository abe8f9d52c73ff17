import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { Stack } from '@/components/common/Stack';
import { ImportRow } from '@/components/imports/ImportRow';
import { MarketplaceQuestionRow } from '@/components/imports/MarketplaceQuestionRow';
import { ReportGuide } from '@/components/imports/ReportGuide';
import { TransferRow } from '@/components/imports/TransferRow';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReportUploads } from '@/hooks/useReportUploads';
import { api, useListMarketplacesQuery, useListReportImportsQuery } from '@/lib/api/generated';
import { isImportUnfinished } from '@/lib/imports/importSummary';
import { navigate } from '@/navigation/navigate';
import { refreshAccount } from '@/store/accountSync';
import { useAppDispatch } from '@/store/hooks';

const POLLING_INTERVAL_MS = 1000;

/** The latest imports. It polls while one is unfinished, and syncs the account after each. */
function useReportImports() {
  const dispatch = useAppDispatch();
  const { data: records = [] } = api.endpoints.listReportImports.useQueryState();
  const latestSucceededId = records.find(({ status }) => status === 'succeeded')?.id;

  useEffect(() => {
    if (latestSucceededId) void dispatch(refreshAccount());
  }, [latestSucceededId, dispatch]);

  return useListReportImportsQuery(undefined, {
    pollingInterval: records.some(isImportUnfinished) ? POLLING_INTERVAL_MS : 0,
  });
}

export default function ReportUploadScreen() {
  const { t } = useTranslation('imports');
  const canEdit = useCanEdit('owner');
  const isOnline = useIsOnline();
  const query = useReportImports();
  // Loaded ahead, so that a question about the marketplace can be answered at once.
  useListMarketplacesQuery();
  const { transfers, filesByImportId, chooseFiles, removeTransfer, retryTransfer, resendFile } =
    useReportUploads();

  const allRecords = query.data ?? [];
  // A file that was sent again with its marketplace has a newer row.
  const records = allRecords.filter(
    ({ error, file_name: fileName }, index) =>
      error?.code !== 'marketplace_required' ||
      !(
        transfers.some(({ file }) => file.name === fileName) ||
        allRecords.slice(0, index).some((newer) => newer.file_name === fileName)
      ),
  );
  const hasImportedOrders = records.some(
    ({ status, kind }) => status === 'succeeded' && kind === 'orders',
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      isNarrow
      onRefresh={query.refetch}
      footer={
        <Stack gap="sm">
          {hasImportedOrders && (
            <Button label={t('openDashboard')} onPress={() => navigate('Dashboard')} />
          )}
          <Button
            variant={hasImportedOrders ? 'secondary' : 'primary'}
            icon="folder-open-outline"
            label={t(hasImportedOrders ? 'chooseMoreFiles' : 'chooseFiles')}
            disabled={!canEdit || !isOnline}
            onPress={() => void chooseFiles()}
          />
        </Stack>
      }
    >
      <ScreenState query={query} skeleton={<SkeletonCard height={200} />}>
        {() =>
          transfers.length + records.length === 0 ? (
            <EmptyState
              icon="documents-outline"
              badgeIcon="arrow-up"
              title={t('intro.title')}
              message={t('intro.message')}
            />
          ) : (
            <RowGroup title={t('uploads')}>
              {transfers.map((transfer) => (
                <TransferRow
                  key={transfer.id}
                  transfer={transfer}
                  onRemove={() => removeTransfer(transfer)}
                  onRetry={() => retryTransfer(transfer)}
                />
              ))}
              {records.map((record) =>
                record.error?.code === 'marketplace_required' && filesByImportId[record.id] ? (
                  <MarketplaceQuestionRow
                    key={record.id}
                    fileName={record.file_name}
                    onAnswer={(marketplaceId) => resendFile(record.id, marketplaceId)}
                  />
                ) : (
                  <ImportRow key={record.id} record={record} />
                ),
              )}
            </RowGroup>
          )
        }
      </ScreenState>
      <ReportGuide />
    </Screen>
  );
}
