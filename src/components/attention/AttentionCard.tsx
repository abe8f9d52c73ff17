import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { TextLink } from '@/components/common/TextLink';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useListAttentionItemsQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { navigate } from '@/navigation/navigate';

import { AttentionPreview, PREVIEW_ITEM_COUNT } from './AttentionPreview';

export function AttentionCard({ currency }: { currency: string }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'attention' });
  const { marketplaceId } = useMarketplaceScope();
  const query = useListAttentionItemsQuery({ currency, marketplaceId, limit: PREVIEW_ITEM_COUNT });
  const { open_count: openCount = 0, snoozed_count: snoozedCount = 0 } = query.currentData ?? {};

  return (
    <Card
      style={{ flexGrow: 1 }}
      title={t('title')}
      action={
        (openCount > PREVIEW_ITEM_COUNT || snoozedCount > 0) && (
          <TextLink
            label={openCount > 0 ? t('seeAll', { value: formatInteger(openCount) }) : t('snoozed')}
            onPress={() => navigate('Attention', { currency, tab: openCount ? 'open' : 'snoozed' })}
          />
        )
      }
    >
      <AttentionPreview query={query} tab="open" />
    </Card>
  );
}
