import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Stack } from '@/components/common/Stack';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type FeedbackCampaignDetail, useGetFeedbackCoverageQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';

type Props = {
  campaign: FeedbackCampaignDetail;
  isSaving: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Allows `onConfirm` only while it shows a current count of the covered orders. */
export function ActivationDialog({ campaign, isSaving, onConfirm, onCancel }: Props) {
  const { t } = useTranslation(['feedback', 'common']);
  const { data, error, isFetching, refetch } = useGetFeedbackCoverageQuery(
    { campaignId: campaign.id },
    { refetchOnMountOrArgChange: true },
  );
  // Offline, `data` is a stored count that may be out of date.
  const hasFailed = !useIsOnline() || error !== undefined;
  const coverage = hasFailed ? undefined : data;
  const message = coverage
    ? t('activation.due', {
        count: coverage.due_count,
        formatted: formatInteger(coverage.due_count),
      })
    : t(hasFailed ? 'activation.countFailed' : 'activation.counting');

  return (
    <ConfirmDialog
      isOpen
      title={t('activation.title', { name: campaign.name })}
      message={message}
      confirmLabel={t(hasFailed ? 'common:actions.retry' : 'activation.confirm')}
      isLoading={isFetching || isSaving}
      onConfirm={coverage ? onConfirm : () => void refetch()}
      onCancel={onCancel}
    >
      {coverage && (
        <Stack>
          <KeyValueRow label={t('activation.dueLabel')} value={formatInteger(coverage.due_count)} />
          <KeyValueRow
            label={t('activation.upcomingLabel')}
            value={formatInteger(coverage.upcoming_count)}
          />
          {coverage.preceding_campaign_name && (
            <Banner
              message={t('activation.preceded', { name: coverage.preceding_campaign_name })}
            />
          )}
          <AppText variant="caption" color="secondary">
            {t('activation.note')}
          </AppText>
        </Stack>
      )}
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
