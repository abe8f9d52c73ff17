import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DataTable } from '@/components/common/DataTable';
import { TextLink } from '@/components/common/TextLink';
import { useListFeedbackSendsQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { useSendListProps } from './useSendListProps';

const ROW_COUNT = 5;

/** The campaign's most recently sent requests. Renders nothing until there is one. */
export function LatestSends({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation(['feedback', 'common']);
  const filters = { campaignId, status: 'sent' } as const;
  const { currentData: page } = useListFeedbackSendsQuery({ ...filters, limit: ROW_COUNT });
  const sendListProps = useSendListProps();
  if (!page?.items.length) return null;

  return (
    <Card
      title={t('list.latest')}
      action={
        <TextLink
          hasChevron
          label={t('common:actions.seeAll')}
          onPress={() => navigate('FeedbackCampaign', filters)}
        />
      }
    >
      <DataTable items={page.items} {...sendListProps} />
    </Card>
  );
}
