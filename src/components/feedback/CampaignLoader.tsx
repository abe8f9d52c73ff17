import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { ScreenState } from '@/components/shell/ScreenState';
import {
  type FeedbackCampaignDetail,
  type FeedbackCampaignList,
  useListFeedbackCampaignsQuery,
} from '@/lib/api/generated';

type Props = {
  /** Undefined for a campaign that does not exist yet. */
  campaignId?: string;
  children: (list: FeedbackCampaignList, campaign?: FeedbackCampaignDetail) => ReactNode;
};

/** Renders the screen `children` once the campaign is loaded, and a screen with its state until then. */
export function CampaignLoader({ campaignId, children }: Props) {
  const { t } = useTranslation('feedback');
  const query = useListFeedbackCampaignsQuery();
  const campaign = query.data?.items.find(({ id }) => id === campaignId);
  const skeleton = <SkeletonCard height={240} />;

  if (query.data && (campaign || campaignId === undefined)) return children(query.data, campaign);
  return (
    <Screen title={t('campaign.title')} isNarrow>
      {query.isFetching ? (
        skeleton
      ) : (
        <ScreenState
          query={query}
          skeleton={skeleton}
          empty={{
            icon: 'chatbubbles-outline',
            title: t('campaign.missingTitle'),
            message: t('campaign.missingMessage'),
          }}
        />
      )}
    </Screen>
  );
}
