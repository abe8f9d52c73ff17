import { useTranslation } from 'react-i18next';

import { AdReport } from '@/components/ads/AdReport';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function AdKeywordScreen() {
  const { t } = useTranslation('ads');
  return (
    <AdReport
      {...useRouteParams('AdKeyword')}
      getScreenProps={(subject) => ({
        title: subject?.keyword_text || t('levels.keyword.column'),
        subtitle: subject?.match_type
          ? `${t(`matchTypes.${subject.match_type}`)} · ${subject.campaign_name}`
          : undefined,
      })}
    />
  );
}
