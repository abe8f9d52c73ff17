import { useTranslation } from 'react-i18next';

import { AdReport } from '@/components/ads/AdReport';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function AdCampaignScreen() {
  const { t } = useTranslation('ads');
  return (
    <AdReport
      {...useRouteParams('AdCampaign')}
      getScreenProps={(subject) => ({
        title: subject?.campaign_name ?? t('levels.campaign.column'),
        subtitle:
          subject && t(subject.is_automatic ? 'automaticCampaign' : 'levels.campaign.column'),
      })}
    />
  );
}
