import { greatest } from 'd3-array';
import { LatestSends } from '@/components/feedback/LatestSends';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { Stack } from '@/components/common/Stack';
import { CampaignCard } from '@/components/feedback/CampaignCard';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { type FeedbackCampaignDetail, useListFeedbackCampaignsQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

const openNewCampaign = () => navigate('FeedbackEditor', {});

function SentTotal({ campaigns }: { campaigns: FeedbackCampaignDetail[] }) {
  const { t } = useTranslation('feedback');
  const sentCount = campaigns.reduce((total, { counts }) => total + counts.sent, 0);
  const activeCount = campaigns.filter((campaign) => campaign.is_active).length;
  return (
    <Stack gap="xs">
      <AppText variant="label" color="onHeaderSecondary">
        {t('list.sentTotal')}
      </AppText>
      <AppText variant="hero" color="onHeader">
        {formatInteger(sentCount)}
      </AppText>
      <AppText variant="caption" color="onHeaderSecondary">
        {t('list.period', { count: activeCount })}
      </AppText>
    </Stack>
  );
}

export default function FeedbackScreen() {
  const { t } = useTranslation('feedback');
  const canEdit = useCanEdit();
  const query = useListFeedbackCampaignsQuery();
  const campaigns = query.data?.items ?? [];
  const mainCampaign = greatest(
    campaigns.filter((campaign) => campaign.is_active),
    ({ counts }) => counts.sent,
  );

  return (
    <Screen
      level="section"
      title={t('title')}
      subtitle={t('subtitle')}
      hero={campaigns.length > 0 ? <SentTotal campaigns={campaigns} /> : undefined}
      actions={
        <IconButton
          variant="header"
          icon="add"
          label={t('list.add')}
          disabled={!canEdit}
          onPress={openNewCampaign}
        />
      }
      onRefresh={query.refetch}
    >
      <ScreenState
        query={query}
        isEditable
        isEmpty={({ items }) => items.length === 0}
        skeleton={
          <>
            <SkeletonCard height={110} />
            <SkeletonCard height={110} />
          </>
        }
        empty={{
          icon: 'chatbubbles-outline',
          badgeIcon: 'star',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: canEdit ? { label: t('list.emptyAction'), onPress: openNewCampaign } : undefined,
        }}
      >
        {({ items }) => (
          <Grid minItemWidth={420} maxColumns={2} gap="md">
            {items.map((campaign) => (
              <CampaignCard key={campaign.id} campaign={campaign} />
            ))}
          </Grid>
        )}
      </ScreenState>
      {mainCampaign && <LatestSends campaignId={mainCampaign.id} />}
    </Screen>
  );
}
