import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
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

/** Renders the screen `children` once the campaign is loaded. */
export function CampaignLoader({ campaignId, children }: Props) {
  const { t } = useTranslation('feedback');
  const query = useListFeedbackCampaignsQuery();
  const campaign = query.data?.items.find(({ id }) => id === campaignId);
  if (query.data && (campaign || campaignId === undefined)) return children(query.data, campaign);
  return <MissingRecordScreen title={t('campaign.title')} query={query} />;
}
