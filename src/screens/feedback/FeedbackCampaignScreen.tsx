import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListScreen } from '@/components/common/ListScreen';
import { RowTile } from '@/components/common/RowTile';
import { StatTile } from '@/components/common/StatTile';
import { CampaignLoader } from '@/components/feedback/CampaignLoader';
import { CampaignSwitch } from '@/components/feedback/CampaignSwitch';
import { DeleteCampaignButton } from '@/components/feedback/DeleteCampaignButton';
import { OfflineSwitchNote } from '@/components/feedback/OfflineSwitchNote';
import { METHOD_STYLES, STATUS_STYLES, STATUSES } from '@/components/feedback/statusStyles';
import { useSendListProps } from '@/components/feedback/useSendListProps';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerSort } from '@/hooks/useServerSort';
import { api, type FeedbackCampaignDetail, type FeedbackStatus } from '@/lib/api/generated';
import { describeCampaign } from '@/lib/feedback/feedbackText';
import { formatInteger } from '@/lib/format/numbers';
import { navigate, navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

/** A larger count does not fit beside its icon on a 320-point screen. */
const MAX_INLINE_COUNT = 9_999;
const SORT_KEYS = ['date', 'order', 'result'] as const;

export default function FeedbackCampaignScreen() {
  const { campaignId, status } = useRouteParams('FeedbackCampaign');
  const requestedStatus = STATUSES.find((candidate) => candidate === status);
  return (
    <CampaignLoader campaignId={campaignId}>
      {(_, campaign) =>
        campaign && (
          <CampaignSends
            campaign={campaign}
            status={requestedStatus ?? (campaign.counts.failed > 0 ? 'failed' : 'sent')}
          />
        )
      }
    </CampaignLoader>
  );
}

type Props = { campaign: FeedbackCampaignDetail; status: FeedbackStatus };

function CampaignSends({ campaign, status }: Props) {
  const { t } = useTranslation('feedback');
  const canEdit = useCanEdit();
  const campaignId = campaign.id;
  const { sortArguments, sortProps } = useServerSort(SORT_KEYS, {
    sort: 'date',
    direction: 'desc',
  });
  const list = usePagedList(api.endpoints.listFeedbackSends, {
    campaignId,
    status,
    ...sortArguments,
  });
  const sendListProps = useSendListProps();
  const hasLargeCount = Object.values(campaign.counts).some((count) => count > MAX_INLINE_COUNT);
  const refundRule = t(
    `campaign.${campaign.skips_refunded ? 'skipsRefunded' : 'includesRefunded'}`,
  );

  return (
    <ListScreen
      title={campaign.name}
      subtitle={t('campaign.title')}
      actions={
        <>
          <IconButton
            variant="header"
            icon={canEdit ? 'create-outline' : 'eye-outline'}
            label={t(canEdit ? 'campaign.edit' : 'campaign.view')}
            onPress={() => navigate('FeedbackEditor', { campaignId })}
          />
          <DeleteCampaignButton campaign={campaign} />
        </>
      }
      {...list.listProps}
      {...sendListProps}
      {...sortProps}
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        <ScreenState
          query={list}
          empty={{
            ...STATUS_STYLES[status],
            title: t(`sends.empty.${status}.title`),
            message: t(`sends.empty.${status}.message`),
          }}
        />
      }
    >
      <ReadOnlyNotice />
      <Card>
        <ListRow
          leading={
            <RowTile>
              <IconTile {...METHOD_STYLES[campaign.method]} size={44} />
            </RowTile>
          }
          title={t(campaign.is_active ? 'campaign.isOn' : 'campaign.isOff')}
          subtitle={`${describeCampaign(campaign)}\n${refundRule}`}
          control={<CampaignSwitch campaign={campaign} />}
        />
        <OfflineSwitchNote />
      </Card>
      <Grid minItemWidth={140} maxColumns={4}>
        {STATUSES.map((tileStatus) => (
          <StatTile
            key={tileStatus}
            layout={hasLargeCount ? 'stacked' : 'inline'}
            {...STATUS_STYLES[tileStatus]}
            label={t(`statuses.${tileStatus}`)}
            value={formatInteger(campaign.counts[tileStatus])}
            isSelected={tileStatus === status}
            onPress={() => navigationRef.setParams({ status: tileStatus })}
          />
        ))}
      </Grid>
    </ListScreen>
  );
}
